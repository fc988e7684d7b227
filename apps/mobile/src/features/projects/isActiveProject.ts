import type { TypedRecord } from '@crochet/contracts';

export function isActiveProject({ data }: TypedRecord<'project'>): boolean {
  return data.status === 'active';
}
