import {
  ApiError,
  createAnonymousSessionEndpoint,
  deleteAccountEndpoint,
  getAccountEndpoint,
  getConfigEndpoint,
  type Session,
  signOutEndpoint,
  type User,
} from '@crochet/contracts';

import { ApiClient } from '../api/ApiClient';
import { AuthSession } from '../api/AuthSession';
import { REMOTE_CONFIG } from '../api/remoteConfig';
import { Emitter } from '../services/Emitter';
import type { Services } from '../services/Services';
import { DeviceStorage } from '../storage/DeviceStorage';
import type { StorageServices } from '../storage/openStores';
import type { StorageErrorHandler } from '../storage/StorageError';
import { ACCOUNT_DELETION } from './accountDeletion';
import { deleteExpiredFiles } from './deleteExpiredFiles';
import { RetryingTask } from './RetryingTask';
import { CLEANUP_DELAY_MS, SyncClient } from './SyncClient';

export type AccountServices = StorageServices & Pick<Services, 'network' | 'appLifecycle'>;

/** Keeps the stores and the sync client in step with the session, the network and the app's lifecycle. */
export class AccountManager {
  readonly authSession: AuthSession;
  readonly api: ApiClient;
  private readonly deviceStorage: DeviceStorage;
  private readonly refreshTask: RetryingTask;
  private readonly instanceChanges = new Emitter();
  private syncClient: SyncClient;
  private accessToken: string | null;
  private anonymousSignIn: Promise<void> | undefined;
  private isStarted = false;

  constructor(
    private readonly services: AccountServices,
    onStorageError: StorageErrorHandler,
  ) {
    this.deviceStorage = new DeviceStorage(services, onStorageError);
    this.authSession = new AuthSession(this.deviceStorage);
    this.accessToken = this.authSession.getAccessToken();
    this.api = new ApiClient(services, {
      getAccessToken: this.authSession.getAccessToken,
      onTokenRejected: (accessToken, error) => this.handleRejectedToken(accessToken, error),
    });
    this.refreshTask = new RetryingTask(services.clock, (signal) => this.refreshServerState(signal));
    this.deviceStorage.selectAccount(this.getAccountId());
    this.syncClient = new SyncClient(services, this.api, this.deviceStorage.getStores());
    // The first listener, so that the stores have changed before any screen learns of another account.
    this.authSession.onAuthStateChange(() => this.applyAuthState());
  }

  /** Fires when the stores are replaced: at sign-out, deletion and a change of account, but not at sign-in. */
  readonly subscribe = this.instanceChanges.subscribe;

  readonly getSyncClient = (): SyncClient => this.syncClient;

  /** Starts the background work, and returns the function that stops it. */
  start(): () => void {
    const { network, appLifecycle, clock } = this.services;
    const subscriptions = [
      // The user leaves the app to free space on a full disk.
      appLifecycle.subscribe(() => this.deviceStorage.completeChanges()),
      appLifecycle.subscribe(() => this.restartTasks()),
      network.subscribe(() => this.restartTasks()),
    ];
    const cleanupTimerId = clock.setTimeout(() => this.deleteExpiredLocalFiles(), CLEANUP_DELAY_MS);
    this.isStarted = true;
    this.restartTasks();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clock.clearTimeout(cleanupTimerId);
      this.isStarted = false;
      this.restartTasks();
    };
  }

  /** Call at launch, and once the screens of replaced stores have made their last write. */
  cleanUpStorage(): void {
    this.deviceStorage.deleteTemporaryFiles();
    this.deviceStorage.completeChanges();
  }

  /** Resolves once requests carry a token. Without an account, it creates an anonymous session. */
  async ensureSession(): Promise<void> {
    if (this.authSession.getState().status === 'expired') {
      throw new ApiError('unauthenticated', "The account's session has expired");
    }
    if (this.accessToken === null) {
      this.anonymousSignIn ??= this.signInAnonymously().finally(() => (this.anonymousSignIn = undefined));
      await this.anonymousSignIn;
    }
  }

  /** Fetches the session's user, and adopts its entitlement. */
  async refreshUser(signal?: AbortSignal): Promise<User> {
    const previousState = this.authSession.getState();
    const { user } = await this.api.request(getAccountEndpoint, { signal });
    // A purchase that completed meanwhile has brought a later entitlement.
    if (this.authSession.getState() === previousState) {
      this.authSession.updateUser(user);
    }
    return user;
  }

  /** Local data becomes the account's. The data of a previous account does not. */
  signIn(session: Session): void {
    this.leaveExpiredAccount(session.user);
    this.revokeToken();
    this.authSession.startSession(session);
  }

  /** Works offline. Data that exists only on this device is retained for the account's next sign-in. */
  signOut(): void {
    this.leaveExpiredAccount(null);
    this.revokeToken();
    this.authSession.endSession();
  }

  async deleteAccount(): Promise<void> {
    const accountId = this.getAccountId();
    const response = await this.api.request(deleteAccountEndpoint);
    // The long poll can receive `account_deleted` first.
    if (this.getAccountId() === accountId) {
      this.eraseAccount();
    }
    this.syncClient.stores.accountValueStore.setValue(ACCOUNT_DELETION, response);
  }

  /** For a user without an account. An anonymous session stays, since it holds a purchase. */
  eraseLocalData(): void {
    this.deviceStorage.eraseAllInstances();
    this.applyAuthState();
  }

  private getAccountId(): string | null {
    const { status, user } = this.authSession.getState();
    return status === 'local' ? null : user.id;
  }

  /**
   * A session also expires when the server's database is restored from a backup. This device can then have the only
   * copy of acknowledged records, so all of them count as unsent. If the backup predates the account, signing in with
   * its email creates another account, which takes them over.
   */
  private leaveExpiredAccount(nextUser: User | null): void {
    const { status, user } = this.authSession.getState();
    if (status !== 'expired' || user.id === nextUser?.id) {
      return;
    }
    this.syncClient.recordSync.resetProgress();
    if (user.email !== null && user.email === nextUser?.email) {
      this.deviceStorage.releaseInstance();
    }
  }

  private applyAuthState(): void {
    const previousToken = this.accessToken;
    this.accessToken = this.authSession.getAccessToken();
    this.deviceStorage.selectAccount(this.getAccountId());
    if (this.deviceStorage.getStores() === this.syncClient.stores) {
      this.deviceStorage.completeChanges();
    } else {
      this.syncClient.stop();
      this.syncClient = new SyncClient(this.services, this.api, this.deviceStorage.getStores());
      this.instanceChanges.emit();
    }
    if (this.accessToken !== previousToken) {
      this.restartTasks();
    }
  }

  private restartTasks(): void {
    const canConnect = this.isStarted && this.services.network.isOnline();
    if (canConnect && this.authSession.getState().status === 'signedIn') {
      this.syncClient.restart();
    } else {
      this.syncClient.stop();
    }
    if (canConnect && this.services.appLifecycle.isForeground()) {
      this.refreshTask.restart();
    } else {
      this.refreshTask.stop();
    }
  }

  private async refreshServerState(signal: AbortSignal): Promise<void> {
    this.deviceStorage.deviceValueStore.setValue(REMOTE_CONFIG, await this.api.request(getConfigEndpoint, { signal }));
    if (this.accessToken !== null) {
      await this.refreshUser(signal);
    }
  }

  private async signInAnonymously(): Promise<void> {
    const session = await this.api.request(createAnonymousSessionEndpoint);
    if (this.getAccountId() === null) {
      this.authSession.startSession(session);
    }
  }

  /** If the request fails, the discarded token expires on the server. */
  private revokeToken(): void {
    if (this.authSession.getState().status === 'signedIn') {
      this.api.request(signOutEndpoint).catch(() => undefined);
    }
  }

  private handleRejectedToken(accessToken: string, { code }: ApiError): void {
    if (accessToken !== this.accessToken) {
      return;
    }
    if (code === 'account_deleted' && this.getAccountId() !== null) {
      this.eraseAccount();
    } else {
      this.authSession.expireSession();
    }
  }

  private eraseAccount(): void {
    this.deviceStorage.eraseInstance();
    this.authSession.endSession();
    this.syncClient.stores.accountValueStore.setValue(ACCOUNT_DELETION, { needsManualAppleRevocation: false });
  }

  private deleteExpiredLocalFiles(): void {
    if (this.getAccountId() === null) {
      void deleteExpiredFiles(this.services, this.syncClient.stores);
    }
  }
}
