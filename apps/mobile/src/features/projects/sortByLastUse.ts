import type { TypedRecord } from '@crochet/contracts';

import type { RecordStore } from '../../storage/RecordStore';
import { sortNewestFirst } from '../../storage/sortByTime';

/** Returns `projects` with the one that was counted or created last at the front. */
export function sortByLastUse(
  recordStore: RecordStore,
  projects: readonly TypedRecord<'project'>[],
): TypedRecord<'project'>[] {
  return sortNewestFirst(projects, (project) => getLastUseTime(recordStore, project));
}

export function getLastUseTime(recordStore: RecordStore, project: TypedRecord<'project'>): number {
  const positions = recordStore.listRecords('projectPosition', project.id);
  return Math.max(Date.parse(project.data.createdAt), ...positions.map(({ data }) => Date.parse(data.countedAt)));
}
