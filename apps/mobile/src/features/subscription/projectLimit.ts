import { selectProjectsToPause, type Tier, type TypedRecord } from '@crochet/contracts';
import { z } from 'zod';

import { REMOTE_CONFIG } from '../../api/remoteConfig';
import type { Stores } from '../../storage/openStores';
import type { RecordStore } from '../../storage/RecordStore';
import type { ValueKey } from '../../storage/ValueStore';
import { isActiveProject } from '../projects/isActiveProject';
import { getLastUseTime } from '../projects/sortByLastUse';

/** The projects that the limit has paused on this device. */
export const PAUSED_PROJECT_IDS: ValueKey<string[]> = {
  name: 'pausedProjectIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

export const IS_PAUSE_NOTICE_VISIBLE: ValueKey<boolean> = {
  name: 'isPauseNoticeVisible',
  schema: z.boolean(),
  defaultValue: false,
};

export function listActiveProjects(recordStore: RecordStore): TypedRecord<'project'>[] {
  return recordStore.listRecords('project').filter(isActiveProject);
}

/** Pauses the least recently used projects past the limit. Nothing else about them changes. */
export function pauseExcessProjects({ recordStore, accountValueStore, deviceValueStore }: Stores, tier: Tier): void {
  const activeProjects = listActiveProjects(recordStore).map((project) => ({
    ...project,
    lastUsedAt: new Date(getLastUseTime(recordStore, project)).toISOString(),
  }));
  const { freeLimits } = deviceValueStore.getValue(REMOTE_CONFIG);
  const projectIds = selectProjectsToPause(activeProjects, tier, freeLimits).map(({ id }) => id);
  if (projectIds.length > 0) {
    projectIds.forEach((id) => recordStore.applyAutomaticUpdate('project', id, { status: 'paused' }));
    accountValueStore.setValue(PAUSED_PROJECT_IDS, [...accountValueStore.getValue(PAUSED_PROJECT_IDS), ...projectIds]);
    accountValueStore.setValue(IS_PAUSE_NOTICE_VISIBLE, true);
  }
}

/** Reverts `pauseExcessProjects` for each project that is still paused. */
export function resumeExcessProjects({ recordStore, accountValueStore }: Stores): void {
  for (const projectId of accountValueStore.getValue(PAUSED_PROJECT_IDS)) {
    if (recordStore.getRecord('project', projectId)?.data.status === 'paused') {
      recordStore.applyAutomaticUpdate('project', projectId, { status: 'active' });
    }
  }
  accountValueStore.setValue(PAUSED_PROJECT_IDS, []);
  accountValueStore.setValue(IS_PAUSE_NOTICE_VISIBLE, false);
}
