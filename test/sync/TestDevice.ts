import { createNote, listNoteTexts } from '@crochet/mobile/src/storage/testing/builders';
import { AccountManager } from '@crochet/mobile/src/sync/AccountManager';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';

import { createAccountServices } from '../support/createDeviceServices';
import { HostedServer } from '../support/HostedServer';

/** The app without its screens. It syncs only when told to, until `start` is called. */
export class TestDevice {
  storageErrorCodes = [];

  constructor(readonly services) {
    this.restart();
  }

  get syncClient() {
    return this.manager.getSyncClient();
  }

  get stores() {
    return this.syncClient.stores;
  }

  get recordStore() {
    return this.stores.recordStore;
  }

  /** Discards everything that is only in memory. */
  restart() {
    this.manager = new AccountManager(this.services, ({ code }) => this.storageErrorCodes.push(code));
    this.manager.cleanUpStorage();
  }

  start() {
    onTestFinished(this.manager.start());
  }

  async startAndWaitForSync() {
    this.start();
    await expect.poll(() => this.syncClient.getStatus().connection).toBe('current');
  }

  pullChanges() {
    return this.syncClient.recordSync.pullChanges();
  }

  pushChanges() {
    return this.syncClient.recordSync.pushChanges();
  }

  addNote(text, overrides) {
    return this.recordStore.createRecord('rowNote', createNote(text, overrides)).id;
  }

  editNote(id, text) {
    this.recordStore.updateRecord('rowNote', id, { text });
  }

  listNoteTexts() {
    return listNoteTexts(this.stores);
  }

  countRequests(request) {
    return this.services.network.sentRequests.filter((sent) => sent === request).length;
  }
}

export function dropRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

export function dropReply(sendRequest) {
  return sendRequest()
    .then((response) => response.text())
    .then(dropRequest);
}

/** Pulls and pushes on each device in turn. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.pullChanges();
    await device.pushChanges();
  }
}

export async function createDevices(server, deviceCount = 2) {
  return (await createAccountServices(server, deviceCount)).map((services) => new TestDevice(services));
}

/** The Vitest counterpart of `setUpServer`. */
export function setUpSyncServer(environment) {
  const server = new HostedServer();
  beforeAll(() => server.start(environment));
  afterAll(() => server.stop());
  return server;
}
