import { z } from 'zod';

import type { ValueKey } from '../../storage/ValueStore';

export const HAS_SKIPPED_SIGN_IN: ValueKey<boolean> = {
  name: 'hasSkippedSignIn',
  schema: z.boolean(),
  defaultValue: false,
};

/** In `deviceValueStore`. Android delivers the launch URL again when it restores the app from the recent apps. */
export const LAST_LAUNCH_CODE_PREFIX: ValueKey<string | null> = {
  name: 'lastLaunchCodePrefix',
  schema: z.string(),
  defaultValue: null,
};

const linkRequestSchema = z.object({ email: z.string(), expiryTime: z.number() }).nullable();

/** The magic link that this device has requested. */
export const LINK_REQUEST: ValueKey<z.infer<typeof linkRequestSchema>> = {
  name: 'signInLinkRequest',
  schema: linkRequestSchema,
  defaultValue: null,
};
