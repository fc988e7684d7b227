import { ApiError, type IdentityCredential, type Session, type User } from '@crochet/contracts';
import type { Transaction } from 'kysely';

import { acquireLock } from '../../database/acquireLock';
import type { Tables } from '../../database/Tables';
import type { ModuleContext } from '../../ServerModule';
import { addMinutes } from '../../time';
import { completeSignIn } from './completeSignIn';
import type { Identity } from './IdentityProvider';
import { createSecret, hashSecret } from './secrets';
import { findOrCreateAccount } from './users';

const NONCE_LIFETIME_MINUTES = 15;

interface ProviderIdentity extends Identity {
  provider: IdentityCredential['provider'];
  refreshToken?: string;
}

export async function createNonce({ database, clock }: ModuleContext): Promise<string> {
  const nonce = createSecret();
  await database.system
    .insertInto('nonces')
    .values({ nonce_hash: hashSecret(nonce), expires_at: addMinutes(clock.now(), NONCE_LIFETIME_MINUTES) })
    .execute();
  return nonce;
}

export async function signInWithIdentityToken(
  context: ModuleContext,
  credential: IdentityCredential,
  previousUser?: User,
): Promise<Session> {
  const identity = await verifyCredential(context, credential);
  return context.database.system.transaction().execute(async (transaction) => {
    const accountId = await linkIdentity(transaction, identity);
    return completeSignIn(context, transaction, { accountId, previousUser });
  });
}

async function verifyCredential(context: ModuleContext, credential: IdentityCredential): Promise<ProviderIdentity> {
  const identityProvider = context.identityProviders[credential.provider];
  if (!identityProvider) {
    throw new ApiError('feature_unavailable', `Sign-in with provider "${credential.provider}" is not configured`);
  }
  const identity = { ...(await identityProvider.verifyToken(credential.identityToken)), provider: credential.provider };
  if (credential.provider === 'google') {
    // The app's Google Sign-In library cannot set a nonce.
    return identity;
  }
  await consumeNonce(context, identity.nonce ?? '');
  return { ...identity, refreshToken: await fetchAppleRefreshToken(context, credential.authorizationCode) };
}

async function consumeNonce({ database, clock }: ModuleContext, nonce: string): Promise<void> {
  const { numDeletedRows } = await database.system
    .deleteFrom('nonces')
    .where('nonce_hash', '=', hashSecret(nonce))
    .where('expires_at', '>', clock.now())
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw new ApiError('invalid_identity_token', 'The nonce of identityToken is unknown, used or expired');
  }
}

/** The refresh token serves only account deletion, so a failed exchange does not prevent the sign-in. */
async function fetchAppleRefreshToken(context: ModuleContext, authorizationCode?: string): Promise<string | undefined> {
  if (authorizationCode === undefined) {
    return undefined;
  }
  try {
    return await context.identityProviders.apple?.exchangeCode(authorizationCode);
  } catch (error) {
    context.logger.error(error, 'Cannot exchange the Apple authorization code');
    return undefined;
  }
}

/** Returns the account id. A known subject keeps its account even when its e-mail address has changed. */
async function linkIdentity(transaction: Transaction<Tables>, identity: ProviderIdentity): Promise<string> {
  const { provider, subject, email, refreshToken } = identity;
  // Two concurrent first sign-ins must not create two accounts.
  await acquireLock(transaction, `identity:${provider}:${subject}`);
  const known = await transaction
    .selectFrom('identities')
    .select(['owner_id', 'refresh_token'])
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  const link = {
    owner_id: known?.owner_id ?? (await findOrCreateAccount(transaction, email?.toLowerCase() ?? null)),
    refresh_token: refreshToken ?? known?.refresh_token ?? null,
  };
  await transaction
    .insertInto('identities')
    .values({ provider, subject, ...link })
    .onConflict((conflict) => conflict.columns(['provider', 'subject']).doUpdateSet(link))
    .execute();
  return link.owner_id;
}
