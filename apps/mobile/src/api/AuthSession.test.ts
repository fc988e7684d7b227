import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { expect, it } from 'vitest';

import { openTestAccountManager } from '../testing/openTestStores';

function createSession(overrides = {}) {
  const user = {
    id: crypto.randomUUID(),
    email: 'ada@example.com',
    isAnonymous: false,
    isEditor: false,
    tier: 'free',
    proExpiresAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  return { accessToken: 'secret-token', user: { ...user, ...overrides } };
}

function openAuthSession(services = createFakeServices()) {
  return openTestAccountManager(services).authSession;
}

function createServicesWithSession(overrides) {
  const services = createFakeServices();
  openAuthSession(services).startSession(createSession(overrides));
  return services;
}

it('notifies listeners of each state', () => {
  const authSession = openAuthSession();
  const statuses = [];
  authSession.onAuthStateChange(({ status }) => statuses.push(status));

  authSession.startSession(createSession());
  authSession.expireSession();
  authSession.endSession();

  expect(statuses).toEqual(['signedIn', 'expired', 'local']);
});

it('asks for sign-in on a new phone that was restored without the keychain', () => {
  const { storage } = createServicesWithSession();

  expect(openAuthSession({ ...createFakeServices(), storage }).getState().status).toBe('expired');
});

it('ignores a token that outlived an uninstall', () => {
  const { secureStorage } = createServicesWithSession();

  expect(openAuthSession({ ...createFakeServices(), secureStorage }).getAccessToken()).toBeNull();
});

it('discards an expired anonymous session', () => {
  const authSession = openAuthSession(createServicesWithSession({ isAnonymous: true }));

  authSession.expireSession();

  expect(authSession.getState()).toEqual({ status: 'local', user: null });
});
