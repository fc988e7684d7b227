import { z } from 'zod';

export const counterSchema = z.object({
  /** Absent for a standalone counter. */
  projectId: z.uuid().optional(),
  label: z.string().min(1),
  value: z.int().nonnegative(),
  step: z.int().positive(),
});
export type Counter = z.infer<typeof counterSchema>;
