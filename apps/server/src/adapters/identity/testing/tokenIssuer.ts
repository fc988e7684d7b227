import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const { publicKey, privateKey } = await generateKeyPair('RS256');

export const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: 'key-1' }] };

export function signToken(claims: object, signingKey = privateKey) {
  return new SignJWT({ sub: 'subject-1', exp: Date.now() / 1000 + 600, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(signingKey);
}
