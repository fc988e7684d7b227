import { z } from 'zod';

import { TEMPORARY_DIRECTORY } from '../services/FileSystem';
import { moveDeviceOnlyData } from './moveDeviceOnlyData';
import { type DeviceContext, flushStores, openStores, type StorageServices, type Stores } from './openStores';
import { type StorageErrorHandler, tryWrite } from './StorageError';
import { type ValueKey, ValueStore } from './ValueStore';

const DEVICE_ID: ValueKey<string | null> = { name: 'deviceId', schema: z.uuid(), defaultValue: null };

const registrySchema = z.object({
  /** The instance that the app shows. */
  instanceId: z.string(),
  /** Its owner; `null` without an account. */
  accountId: z.string().nullable(),
  /** Instances to erase. If `accountId` is set, the data that exists only on this device is first retained for it. */
  closedInstances: z.array(z.object({ instanceId: z.string(), accountId: z.string().nullable() })),
  retainedAccountIds: z.array(z.string()),
});
type Registry = z.infer<typeof registrySchema>;

const REGISTRY: ValueKey<Registry> = {
  name: 'storageRegistry',
  schema: registrySchema,
  defaultValue: { instanceId: 'account-local', accountId: null, closedInstances: [], retainedAccountIds: [] },
};

/**
 * Gives each account its own key-value instance and directory.
 *
 * Signing in makes the account the owner of the local instance. That is one write, so it cannot stop half-way, and
 * open screens keep their stores. Every other change is recorded in the registry first and then carried out by
 * idempotent steps, which also run at launch.
 */
export class DeviceStorage {
  readonly deviceValueStore: ValueStore;
  readonly secureValueStore: ValueStore;
  private readonly context: DeviceContext;
  /** Closed since the launch. A pending request can still write to them, so the next launch erases them again. */
  private readonly closedStoresById = new Map<string, Stores>();
  private stores: Stores;

  constructor(services: StorageServices, onError: StorageErrorHandler) {
    this.deviceValueStore = new ValueStore(services.storage.openStorage('device'), onError);
    this.secureValueStore = new ValueStore(services.secureStorage, onError);
    let deviceId = this.secureValueStore.getValue(DEVICE_ID);
    if (deviceId === null) {
      deviceId = services.createId();
      this.secureValueStore.setValue(DEVICE_ID, deviceId);
    }
    this.context = { services, onError, deviceId, deviceValueStore: this.deviceValueStore };
    this.stores = openStores(this.context, this.getRegistry().instanceId);
  }

  getStores(): Stores {
    return this.stores;
  }

  /** Makes `getStores` return the data of `accountId`, including any local data. `null` selects local data. */
  selectAccount(accountId: string | null): void {
    const previousAccountId = this.getRegistry().accountId;
    if (accountId !== previousAccountId) {
      if (previousAccountId !== null) {
        this.closeInstance(previousAccountId);
      }
      this.updateRegistry({ accountId });
    }
  }

  /** Makes the current instance local, so that the next `selectAccount` takes it over. */
  releaseInstance(): void {
    this.updateRegistry({ accountId: null });
  }

  /** Replaces the current instance with an empty local one, and retains nothing. */
  eraseInstance(): void {
    this.closeInstance(null);
  }

  /** Also erases the data that is retained for signed-out accounts. */
  eraseAllInstances(): void {
    this.eraseInstance();
    const { closedInstances, retainedAccountIds } = this.getRegistry();
    const instanceIds = [
      ...closedInstances.map(({ instanceId }) => instanceId),
      ...retainedAccountIds.map(getRetainedInstanceId),
    ];
    this.updateRegistry({
      closedInstances: instanceIds.map((instanceId) => ({ instanceId, accountId: null })),
      retainedAccountIds: [],
    });
  }

  /** Retries failed writes, and carries out the recorded changes. Call it when no screen uses a closed instance. */
  completeChanges(): void {
    flushStores(this.stores);
    const applyRegistry = (): void => {
      this.eraseClosedInstances();
      this.restoreRetainedData();
    };
    tryWrite(REGISTRY.name, applyRegistry, this.context.onError);
  }

  deleteTemporaryFiles(): void {
    const { services, onError } = this.context;
    tryWrite(TEMPORARY_DIRECTORY, () => services.files.deleteDirectory(TEMPORARY_DIRECTORY), onError);
  }

  private closeInstance(retainingAccountId: string | null): void {
    const { instanceId, closedInstances } = this.getRegistry();
    this.closedStoresById.set(instanceId, this.stores);
    this.stores = openStores(this.context, `account-${this.context.services.createId()}`);
    this.updateRegistry({
      instanceId: this.stores.instanceId,
      accountId: null,
      closedInstances: [...closedInstances, { instanceId, accountId: retainingAccountId }],
    });
  }

  private eraseClosedInstances(): void {
    for (const { instanceId, accountId } of this.getRegistry().closedInstances) {
      if (accountId !== null) {
        this.updateRegistry({ retainedAccountIds: [...new Set(this.getRegistry().retainedAccountIds).add(accountId)] });
        const closedStores = this.closedStoresById.get(instanceId) ?? openStores(this.context, instanceId);
        this.moveData(closedStores, this.openRetainedStores(accountId));
      }
      this.clearInstance(instanceId);
      const requeuedInstances = this.closedStoresById.has(instanceId) ? [{ instanceId, accountId: null }] : [];
      this.updateRegistry({ closedInstances: [...this.getRegistry().closedInstances.slice(1), ...requeuedInstances] });
    }
  }

  private restoreRetainedData(): void {
    const { accountId, retainedAccountIds } = this.getRegistry();
    if (accountId !== null && retainedAccountIds.includes(accountId)) {
      const retainedStores = this.openRetainedStores(accountId);
      this.moveData(retainedStores, this.stores);
      this.clearInstance(retainedStores.instanceId);
      this.updateRegistry({ retainedAccountIds: retainedAccountIds.filter((id) => id !== accountId) });
    }
  }

  /** Throws if a write fails, so that the source is not erased. */
  private moveData(source: Stores, target: Stores): void {
    assertFlushed(source);
    assertFlushed(target);
    moveDeviceOnlyData(this.context.services, source, target);
    assertFlushed(target);
  }

  private openRetainedStores(accountId: string): Stores {
    return openStores(this.context, getRetainedInstanceId(accountId));
  }

  private clearInstance(instanceId: string): void {
    const { storage, files } = this.context.services;
    storage.openStorage(instanceId).clearAll();
    files.deleteDirectory(instanceId);
  }

  private getRegistry(): Registry {
    return this.deviceValueStore.getValue(REGISTRY);
  }

  private updateRegistry(changes: Partial<Registry>): void {
    this.deviceValueStore.setValue(REGISTRY, { ...this.getRegistry(), ...changes });
  }
}

function assertFlushed(stores: Stores): void {
  if (!flushStores(stores)) {
    throw new Error(`Instance ${stores.instanceId} has writes that did not reach storage`);
  }
}

function getRetainedInstanceId(accountId: string): string {
  return `retained-${accountId}`;
}
