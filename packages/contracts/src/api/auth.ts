import { z } from 'zod';

import { userSchema } from './account';
import type { Endpoint } from './Endpoint';

const SIGN_IN_LINK_CODE = /\/auth\/open\/?#code=([\w-]+)/;
/** The limit of RFC 5321. */
const MAX_EMAIL_LENGTH = 254;
const MAX_SECRET_LENGTH = 8192;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

const secretSchema = z.string().min(1).max(MAX_SECRET_LENGTH);
const codeBodySchema = z.object({ code: secretSchema });

export const sessionSchema = z.object({ accessToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** What the mailed link opens. */
const magicLinkTargetSchema = z.enum(['app', 'admin', 'accountDeletion']);
export type MagicLinkTarget = z.infer<typeof magicLinkTargetSchema>;

const identityCredentialSchema = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('apple'), identityToken: secretSchema, authorizationCode: secretSchema.optional() }),
  z.object({ provider: z.literal('google'), identityToken: secretSchema }),
]);
export type IdentityCredential = z.infer<typeof identityCredentialSchema>;

/** Returns the code of a mailed link (`PUBLIC_URL/auth/open#code=…`) or an app link (`crochet://auth/open#code=…`). */
export function parseSignInCode(url: string): string | undefined {
  return SIGN_IN_LINK_CODE.exec(url)?.[1];
}

export const sendMagicLinkEndpoint = {
  method: 'POST',
  url: '/auth/magic-link',
  schema: {
    summary: 'Mails a single-use sign-in link. The response is the same whether or not the account exists',
    body: z.object({ email: emailSchema, target: magicLinkTargetSchema.default('app') }),
    response: { 200: z.object({ expiresInMinutes: z.int() }) },
  },
} satisfies Endpoint;

export const inspectMagicLinkEndpoint = {
  method: 'POST',
  url: '/auth/inspect',
  schema: {
    summary: 'Returns the e-mail address that a code signs in to, without consuming the code',
    body: codeBodySchema,
    response: { 200: z.object({ email: z.string() }) },
  },
} satisfies Endpoint;

export const verifyMagicLinkEndpoint = {
  method: 'POST',
  url: '/auth/verify',
  schema: {
    summary: 'Consumes a code and signs in. An anonymous session sent as the bearer token is merged into the account',
    body: codeBodySchema,
    response: { 200: sessionSchema },
  },
} satisfies Endpoint;

export const createNonceEndpoint = {
  method: 'POST',
  url: '/auth/nonce',
  schema: {
    summary: 'Issues the single-use nonce to pass, unchanged, to Sign in with Apple',
    response: { 200: z.object({ nonce: z.string() }) },
  },
} satisfies Endpoint;

export const exchangeIdentityTokenEndpoint = {
  method: 'POST',
  url: '/auth/token',
  schema: {
    summary: 'Signs in with Apple or Google. An anonymous session sent as the bearer token is merged into the account',
    body: identityCredentialSchema,
    response: { 200: sessionSchema },
  },
} satisfies Endpoint;

export const createAnonymousSessionEndpoint = {
  method: 'POST',
  url: '/auth/anonymous',
  schema: {
    summary: 'Creates a session that can hold an entitlement without an account',
    response: { 200: sessionSchema },
  },
} satisfies Endpoint;

export const signOutEndpoint = {
  method: 'DELETE',
  url: '/auth/session',
  schema: { summary: 'Revokes the bearer token' },
} satisfies Endpoint;
