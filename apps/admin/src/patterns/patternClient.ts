import {
  createPatternEndpoint,
  type EditablePattern,
  getEditablePatternEndpoint,
  listEditablePatternsEndpoint,
  type PatternListItem,
  updatePatternEndpoint,
} from '@crochet/contracts';
import type { RaRecord } from 'react-admin';

import type { ResourceClient } from '../api/ResourceClient';
import { sendRequest } from '../api/sendRequest';
import { type PatternFormValues, toFormValues, toPatternInput } from './formValues';
import { getPublicationStatus, type PublicationStatus } from './publicationStatus';

export type PatternRecord = PatternListItem & { status: PublicationStatus };

function toFormRecord({ id, title, revision, ...input }: EditablePattern): RaRecord {
  return { id, title, revision, ...toFormValues(input, new Date()) };
}

export const patternClient: ResourceClient<PatternFormValues> = {
  async listRecords(): Promise<PatternRecord[]> {
    const patterns = await sendRequest(listEditablePatternsEndpoint);
    return patterns.map((pattern) => ({ ...pattern, status: getPublicationStatus(pattern.publishedAt, new Date()) }));
  },
  getRecord: (id) => sendRequest(getEditablePatternEndpoint, { params: { id } }).then(toFormRecord),
  createRecord: (values) =>
    sendRequest(createPatternEndpoint, { body: toPatternInput(values, new Date()) }).then(toFormRecord),
  updateRecord(id, values) {
    const body = { ...toPatternInput(values, new Date()), revision: values.revision };
    return sendRequest(updatePatternEndpoint, { params: { id }, body }).then(toFormRecord);
  },
};
