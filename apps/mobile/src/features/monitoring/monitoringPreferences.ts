import { z } from 'zod';

import type { ValueKey } from '../../storage/ValueStore';

// Both are kept in `deviceValueStore`, so that signing out does not turn them back on.

export const IS_ANALYTICS_ENABLED: ValueKey<boolean> = {
  name: 'isAnalyticsEnabled',
  schema: z.boolean(),
  defaultValue: true,
};

export const IS_CRASH_REPORTING_ENABLED: ValueKey<boolean> = {
  name: 'isCrashReportingEnabled',
  schema: z.boolean(),
  defaultValue: true,
};
