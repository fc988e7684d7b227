import { ApiError, type ApiErrorCode, signOutEndpoint, verifyMagicLinkEndpoint } from '@crochet/contracts';
import { FetchError } from 'ofetch';
import type { AuthProvider } from 'react-admin';

import { NOT_AN_EDITOR_MESSAGE, sendRequest } from '../api/sendRequest';
import { findSession, storeSession } from '../api/session';

const SIGN_OUT_CODES: ApiErrorCode[] = ['unauthenticated', 'account_deleted', 'editor_required'];

/** A failed write does not sign out, since leaving the form would discard what the editor has typed. */
function requiresSignOut({ code, cause }: ApiError): boolean {
  return SIGN_OUT_CODES.includes(code) && cause instanceof FetchError && cause.options?.method === 'GET';
}

async function signOut(): Promise<void> {
  if (findSession()) {
    // The browser forgets the token even if the server cannot be reached or has already revoked it.
    await sendRequest(signOutEndpoint).catch(() => undefined);
    storeSession(null);
  }
}

export const authProvider: AuthProvider = {
  async login({ code }: { code: string }) {
    const session = await sendRequest(verifyMagicLinkEndpoint, { body: { code } });
    storeSession(session);
    if (!session.user.isEditor) {
      await signOut();
      throw new Error(NOT_AN_EDITOR_MESSAGE);
    }
  },
  logout: signOut,
  checkAuth: () => (findSession() ? Promise.resolve() : Promise.reject(new Error('Please sign in.'))),
  checkError: (error: unknown) =>
    error instanceof ApiError && requiresSignOut(error) ? Promise.reject(error) : Promise.resolve(),
  getIdentity: () => {
    const user = findSession()?.user;
    return Promise.resolve({ id: user?.id ?? '', fullName: user?.email ?? '' });
  },
};
