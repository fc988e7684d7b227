import { deleteAccountEndpoint } from '@crochet/contracts';

import type { ResponseBody } from '../api/ApiClient';
import type { ValueKey } from '../storage/ValueStore';

/** Set in the empty stores that replace those of a deleted account, so that Sign-in can say what happened. */
export const ACCOUNT_DELETION: ValueKey<ResponseBody<typeof deleteAccountEndpoint> | null> = {
  name: 'accountDeletion',
  schema: deleteAccountEndpoint.schema.response[200],
  defaultValue: null,
};
