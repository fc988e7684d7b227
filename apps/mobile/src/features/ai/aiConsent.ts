import { z } from 'zod';

import type { ValueKey } from '../../storage/ValueStore';

/** Whether the user's content may be sent to a model provider. */
export const HAS_AI_CONSENT: ValueKey<boolean> = { name: 'hasAiConsent', schema: z.boolean(), defaultValue: false };
