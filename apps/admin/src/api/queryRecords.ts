import { createSearchMatcher, foldSearchText } from '@crochet/contracts';
import type { GetListParams, RaRecord } from 'react-admin';

const collator = new Intl.Collator('en', { numeric: true });

/** Applies a list's filter, sort order and page. The filter `q` searches titles; the others compare a field. */
export function queryRecords(
  records: readonly RaRecord[],
  { filter, sort, pagination }: GetListParams,
): { data: RaRecord[]; total: number } {
  const { q: query = '', ...fieldFilters } = (filter ?? {}) as Record<string, unknown> & { q?: string };
  const matchesQuery = createSearchMatcher(query);
  const matches = records.filter(
    (record) =>
      Object.entries(fieldFilters).every(([field, value]) => record[field] === value) &&
      matchesQuery(foldSearchText(String(record.title))),
  );
  if (sort) {
    const direction = sort.order === 'ASC' ? 1 : -1;
    const getSortKey = (record: RaRecord): string => String(record[sort.field]);
    matches.sort((first, second) => direction * collator.compare(getSortKey(first), getSortKey(second)));
  }
  const { page, perPage } = pagination ?? { page: 1, perPage: matches.length };
  return { data: matches.slice((page - 1) * perPage, page * perPage), total: matches.length };
}
