import { z } from 'zod';

import { aiToolSchema } from '../entitlements/aiUsage';
import type { Endpoint } from './Endpoint';

export const MAX_REPORTED_ANSWER_LENGTH = 30_000;

export const reportReasonSchema = z.enum(['incorrect', 'offensive', 'unsafe', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  incorrect: 'Wrong or misleading',
  offensive: 'Offensive',
  unsafe: 'Unsafe',
  other: 'Something else',
};

const reportInputSchema = z.object({
  tool: aiToolSchema,
  reason: reportReasonSchema,
  answer: z.string().min(1).max(MAX_REPORTED_ANSWER_LENGTH),
});
export type AiReportInput = z.infer<typeof reportInputSchema>;

const reportSchema = reportInputSchema.extend({ id: z.uuid(), createdAt: z.iso.datetime() });
export type AiReport = z.infer<typeof reportSchema>;

export const createAiReportEndpoint = {
  method: 'POST',
  url: '/ai/reports',
  schema: { summary: 'Reports an AI answer to the editors', body: reportInputSchema },
} satisfies Endpoint;

export const listAiReportsEndpoint = {
  method: 'GET',
  url: '/ai/reports',
  schema: {
    summary: 'Returns the latest reports to an editor, without their senders',
    response: { 200: z.object({ reports: z.array(reportSchema) }) },
  },
} satisfies Endpoint;

export const deleteAiReportEndpoint = {
  method: 'DELETE',
  url: '/ai/reports/:id',
  schema: { summary: 'Deletes a report that an editor has reviewed', params: reportSchema.pick({ id: true }) },
} satisfies Endpoint;
