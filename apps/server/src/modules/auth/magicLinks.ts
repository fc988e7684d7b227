import { ApiError, type MagicLinkTarget, type Session, type User } from '@crochet/contracts';

import type { ModuleContext } from '../../ServerModule';
import { addMinutes } from '../../time';
import { completeSignIn } from './completeSignIn';
import { composeMagicLinkMail } from './composeMagicLinkMail';
import { createSecret, hashSecret } from './secrets';
import { findOrCreateAccount } from './users';

export const MAGIC_LINK_LIFETIME_MINUTES = 15;

/** Never reads `users`, so neither the response nor its timing reveals whether `email` has an account. */
export async function sendMagicLink(context: ModuleContext, email: string, target: MagicLinkTarget): Promise<void> {
  const { database, clock, mailer, settings } = context;
  const code = createSecret();
  const lifetimeMinutes = MAGIC_LINK_LIFETIME_MINUTES;
  await database.system
    .insertInto('magic_links')
    .values({ code_hash: hashSecret(code), email, expires_at: addMinutes(clock.now(), lifetimeMinutes) })
    .execute();
  try {
    await mailer.sendMail(
      composeMagicLinkMail({ email, target, publicUrl: settings.publicUrl, code, lifetimeMinutes }),
    );
  } catch (error) {
    // The cause is logged, and a mail server's reply can quote the recipient.
    const cause = new Error(String(error).replaceAll(email, 'RECIPIENT'));
    throw new ApiError('service_unavailable', 'The mail server did not accept the message', { cause });
  }
}

export function inspectMagicLink({ database, clock }: ModuleContext, code: string): Promise<{ email: string }> {
  return database.system
    .selectFrom('magic_links')
    .select('email')
    .where('code_hash', '=', hashSecret(code))
    .where('expires_at', '>', clock.now())
    .executeTakeFirstOrThrow(createInvalidCodeError);
}

export function signInWithMagicLink(context: ModuleContext, code: string, previousUser?: User): Promise<Session> {
  return context.database.system.transaction().execute(async (transaction) => {
    const { email } = await transaction
      .deleteFrom('magic_links')
      .where('code_hash', '=', hashSecret(code))
      .where('expires_at', '>', context.clock.now())
      .returning('email')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    const accountId = await findOrCreateAccount(transaction, email);
    return completeSignIn(context, transaction, { accountId, previousUser });
  });
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is unknown, used or expired');
}
