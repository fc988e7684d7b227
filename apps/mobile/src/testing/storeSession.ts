import { openTestAccountManager } from './openTestStores';

/** Signs the device in before a launch. */
export function storeSession(services, session) {
  openTestAccountManager(services).signIn(session);
}
