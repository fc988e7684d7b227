import { selectProjectsToPause, type Tier, type TypedRecord } from '@crochet/contracts';
import { z } from 'zod';

import { REMOTE_CONFIG } from '../../api/remoteConfig';
import type { Stores } from '../../storage/openStores';
import type { RecordStore } from '../../storage/RecordStore';
import type { ValueKey } from '../../storage/ValueStore';
import { getLastUseTime } from '../projects/sortByLastUse';

/** The `updatedAt` with which the limit paused each project, by project id. */
const PAUSED_PROJECT_VERSIONS: ValueKey<Record<string, string>> = {
  name: 'pausedProjectVersions',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

export const IS_PAUSE_NOTICE_VISIBLE: ValueKey<boolean> = {
  name: 'isPauseNoticeVisible',
  schema: z.boolean(),
  defaultValue: false,
};

export function listActiveProjects(recordStore: RecordStore): TypedRecord<'project'>[] {
  return recordStore.listRecords('project').filter(({ data }) => data.status === 'active');
}

/** Pauses the least recently used projects past the limit. Nothing else about them changes. */
export function pauseExcessProjects({ recordStore, accountValueStore, deviceValueStore }: Stores, tier: Tier): void {
  const activeProjects = listActiveProjects(recordStore).map((project) => ({
    ...project,
    lastUsedAt: new Date(getLastUseTime(recordStore, project)).toISOString(),
  }));
  const { freeLimits } = deviceValueStore.getValue(REMOTE_CONFIG);
  for (const { id, data } of selectProjectsToPause(activeProjects, tier, freeLimits)) {
    const { updatedAt } = recordStore.saveRecord('project', id, { ...data, status: 'paused' });
    const versions = accountValueStore.getValue(PAUSED_PROJECT_VERSIONS);
    accountValueStore.setValue(PAUSED_PROJECT_VERSIONS, { ...versions, [id]: updatedAt });
    accountValueStore.setValue(IS_PAUSE_NOTICE_VISIBLE, true);
  }
}

/** Reverts `pauseExcessProjects` for each project that has not been edited since. */
export function resumeExcessProjects({ recordStore, accountValueStore }: Stores): void {
  for (const [id, updatedAt] of Object.entries(accountValueStore.getValue(PAUSED_PROJECT_VERSIONS))) {
    if (recordStore.getRecord('project', id)?.updatedAt === updatedAt) {
      recordStore.updateRecord('project', id, { status: 'active' });
    }
  }
  accountValueStore.setValue(PAUSED_PROJECT_VERSIONS, {});
  accountValueStore.setValue(IS_PAUSE_NOTICE_VISIBLE, false);
}
