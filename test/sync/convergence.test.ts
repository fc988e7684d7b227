import { ConnectionError } from '@crochet/mobile/src/api/ConnectionError';
import { toEnvelope } from '@crochet/mobile/src/storage/storedRecord';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createDevices, dropReply, dropRequest, setUpSyncServer, syncDevices } from './TestDevice';

const server = setUpSyncServer();

const DEVICE_COUNT = 3;
const COUNTER_ID = '5a0c8e74-1b3d-4f29-9d66-c84e2f7b1a05';
const REQUESTS = { pull: 'GET /sync/pull', push: 'POST /sync/push' };

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constant('editNote') },
    { weight: 6, arbitrary: fc.constantFrom('pull', 'push') },
    { weight: 4, arbitrary: fc.constantFrom('addNote', 'deleteNote', 'setCounter', 'skewClock', 'restart', 'deliver') },
  ),
  noteIndex: fc.nat(1),
  fault: fc.constantFrom('none', 'none', 'dropRequest', 'dropReply', 'delayReply', 'delayRequest'),
  skewMs: fc.constantFrom(-86_400_000, -60_000, -1500, 1500, 60_000, 86_400_000),
});

/** Applies steps to three devices, and tracks each text that no user has seen and then replaced or deleted. */
class Simulation {
  expectedTexts = new Set();
  /** Replies that have left the server, and requests that reach it after their sender has given up. */
  delayedMessages = [];
  textCount = 0;

  constructor(readonly devices) {}

  async applyStep({ deviceIndex, action, noteIndex, fault, skewMs }) {
    const device = this.devices[deviceIndex];
    const note = device.recordStore.listRecords('rowNote')[noteIndex];
    this.devices.forEach(({ services }) => services.clock.advanceTime(7));
    if (action === 'pull' || action === 'push') {
      await this.sendRequest(device, action, fault);
    } else if (action === 'deliver') {
      await this.deliverMessages((message) => message.device === device);
    } else if (action === 'restart') {
      this.delayedMessages = this.delayedMessages.filter((message) => message.device !== device || !message.replyTo);
      device.restart();
    } else if (action === 'skewClock') {
      device.services.clock.advanceTime(skewMs);
    } else if (action === 'setCounter') {
      device.recordStore.saveRecord('counter', COUNTER_ID, { label: 'Rows', step: 1, value: ++this.textCount });
    } else if (action === 'addNote' || !note) {
      device.addNote(this.createText());
    } else if (action === 'editNote') {
      this.expectedTexts.delete(note.data.text);
      device.editNote(note.id, this.createText());
    } else {
      this.expectedTexts.delete(note.data.text);
      device.recordStore.deleteRecord('rowNote', note.id);
    }
  }

  createText() {
    const text = `Text ${++this.textCount}`;
    this.expectedTexts.add(text);
    return text;
  }

  async sendRequest(device, action, fault) {
    // A client has at most one pull and one push in flight.
    await this.deliverMessages((message) => message.device === device && message.replyTo === action);
    await new Promise((resolve, reject) => {
      const handlers = {
        none: (sendRequest) => sendRequest(),
        dropRequest,
        dropReply,
        delayRequest: (sendRequest) => {
          this.delayedMessages.push({ device, deliver: async () => (await sendRequest()).text() });
          return dropRequest();
        },
        delayReply: async (sendRequest) => {
          const response = await sendRequest();
          return new Promise((resolveResponse) => {
            const deliver = () => {
              resolveResponse(response);
              return completion;
            };
            this.delayedMessages.push({ device, replyTo: action, deliver });
            resolve();
          });
        },
      };
      device.services.network.interceptOnce(REQUESTS[action], handlers[fault]);
      const completion = (action === 'pull' ? device.pullChanges() : device.pushChanges()).catch(ignoreConnectionError);
      completion.then(resolve, reject);
    });
    device.services.network.interceptOnce(REQUESTS[action], (sendRequest) => sendRequest());
  }

  async deliverMessages(isSelected) {
    const messages = this.delayedMessages.filter(isSelected);
    this.delayedMessages = this.delayedMessages.filter((message) => !isSelected(message));
    for (const { deliver } of messages) {
      await deliver();
    }
  }
}

function ignoreConnectionError(error) {
  if (!(error instanceof ConnectionError)) {
    throw error;
  }
}

function listEnvelopes({ stores }) {
  return stores.envelopeStore
    .listAllEnvelopes()
    .map(toEnvelope)
    .sort((first, second) => first.id.localeCompare(second.id));
}

it('converges and loses no note on three devices with an unreliable network', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
    const devices = await createDevices(server, DEVICE_COUNT);
    const simulation = new Simulation(devices);
    devices[0].addNote(simulation.createText());
    await syncDevices(...devices);

    for (const step of steps) {
      await simulation.applyStep(step);
    }
    await simulation.deliverMessages(() => true);
    await syncDevices(...devices, ...devices);
    devices.forEach((device) => device.restart());

    expect(devices.map(({ stores }) => stores.envelopeStore.countUnsent())).toEqual([0, 0, 0]);
    expect(listEnvelopes(devices[1])).toEqual(listEnvelopes(devices[0]));
    expect(listEnvelopes(devices[2])).toEqual(listEnvelopes(devices[0]));
    expect(devices[0].listNoteTexts()).toEqual(expect.arrayContaining([...simulation.expectedTexts]));
  });

  await fc.assert(property, {
    seed: Number(process.env.SYNC_SEED ?? 1),
    numRuns: Number(process.env.SYNC_RUN_COUNT ?? 40),
  });
});
