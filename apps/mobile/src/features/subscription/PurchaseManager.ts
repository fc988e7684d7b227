import { getCachedTier, hasProAccess, submitPurchaseEndpoint, type Tier, type User } from '@crochet/contracts';

import { ConnectionError, hasErrorCode, isRetryableError } from '../../api/ConnectionError';
import type { Plan, StorePurchase } from '../../services/Billing';
import type { Services } from '../../services/Services';
import type { AccountManager } from '../../sync/AccountManager';
import { RetryingTask } from '../../sync/RetryingTask';

/** `pending` waits for the store. `unconfirmed` is paid, and waits for the server to become reachable. */
export type PurchaseOutcome = 'entitled' | 'pending' | 'unconfirmed' | 'cancelled' | 'notFound';

/** Takes the store's purchases to the server. A transaction is finished only after the server has recorded it. */
export class PurchaseManager {
  private readonly recoveryTask: RetryingTask;

  constructor(
    private readonly services: Pick<Services, 'appLifecycle' | 'billing' | 'clock' | 'network'>,
    private readonly accountManager: AccountManager,
  ) {
    this.recoveryTask = new RetryingTask(services.clock, () => this.recoverPurchases());
  }

  /** Submits interrupted and newly approved purchases in the background. Returns the function that stops it. */
  start(): () => void {
    const { appLifecycle, billing, network } = this.services;
    const subscriptions = [appLifecycle, billing, network].map(({ subscribe }) =>
      subscribe(() => this.recoveryTask.restart()),
    );
    this.recoveryTask.restart();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.recoveryTask.stop();
    };
  }

  getTier(): Tier {
    const { user } = this.accountManager.authSession.getState();
    return user ? getCachedTier(user, this.services.clock.getTime()) : 'free';
  }

  /** The store is asked to charge only once the server has answered and no existing subscription applies. */
  async purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
    const user = await this.refreshUser();
    await this.submitPurchases(await this.services.billing.listPurchases());
    if (hasProAccess(this.getTier())) {
      return 'entitled';
    }
    const result = await this.services.billing.requestPurchase(plan, user.id);
    if (result.status !== 'purchased') {
      return result.status === 'alreadyOwned' ? this.restorePurchases() : result.status;
    }
    try {
      await this.submitPurchase(result.purchase);
    } catch (error) {
      if (!isRetryableError(error)) {
        throw error;
      }
      return 'unconfirmed';
    }
    return this.getOutcome();
  }

  async restorePurchases(): Promise<PurchaseOutcome> {
    // Offline, an empty list of purchases does not show that there is no subscription.
    if (!this.services.network.isOnline()) {
      throw new ConnectionError('offline');
    }
    if (!(await this.services.billing.reloadPurchases())) {
      return 'cancelled';
    }
    await this.refreshEntitlement();
    return this.getOutcome();
  }

  /** Brings the cached entitlement up to date with the server and with this device's store. */
  async refreshEntitlement(): Promise<void> {
    if (this.accountManager.authSession.getAccessToken() !== null) {
      await this.refreshUser();
    }
    await this.submitPurchases(await this.services.billing.listPurchases());
  }

  private getOutcome(): PurchaseOutcome {
    return hasProAccess(this.getTier()) ? 'entitled' : 'notFound';
  }

  /** Rejects only with an error that a retry can resolve. The user sees the others when they buy or restore. */
  private async recoverPurchases(): Promise<void> {
    const { appLifecycle, billing, network } = this.services;
    try {
      const purchases = network.isOnline() && appLifecycle.isForeground() ? await billing.listPurchases() : [];
      if (purchases.length > 0) {
        await this.refreshUser();
        await this.submitPurchases(purchases);
      }
    } catch (error) {
      if (isRetryableError(error)) {
        throw error;
      }
    }
  }

  private async refreshUser(): Promise<User> {
    await this.accountManager.ensureSession();
    return this.accountManager.refreshUser();
  }

  /** A finished purchase matters only to a user without Pro, such as after a reinstall. */
  private async submitPurchases(purchases: readonly StorePurchase[]): Promise<void> {
    for (const purchase of purchases) {
      if (!purchase.isFinished || !hasProAccess(this.getTier())) {
        await this.submitPurchase(purchase);
      }
    }
  }

  private async submitPurchase({ purchaseToken, isFinished, finishTransaction }: StorePurchase): Promise<void> {
    const { api, authSession } = this.accountManager;
    await this.accountManager.ensureSession();
    try {
      const body = { store: this.services.billing.store, purchaseToken };
      authSession.updateUser((await api.request(submitPurchaseEndpoint, { body })).user);
    } catch (error) {
      // The server has confirmed that this subscription has ended, so nothing is left to deliver.
      if (!hasErrorCode(error, 'purchase_inactive')) {
        throw error;
      }
    }
    if (!isFinished) {
      // After a failure the store lists the purchase as unfinished, and the next recovery finishes it.
      await finishTransaction().catch(() => undefined);
    }
  }
}
