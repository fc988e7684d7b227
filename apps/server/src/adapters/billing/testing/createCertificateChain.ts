import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SignJWT } from 'jose';

import { createTestDirectory } from '../../../testing/createTestDirectory';

/** Apple's verifier requires its two marker extensions. */
const OPENSSL_CONFIG = `
[req]
distinguished_name = name
[name]
[root]
basicConstraints = critical,CA:TRUE
[intermediate]
basicConstraints = critical,CA:TRUE
1.2.840.113635.100.6.2.1 = DER:0500
[leaf]
basicConstraints = CA:FALSE
1.2.840.113635.100.6.11.1 = DER:0500
`;

const SIGNER_FLAGS_BY_NAME = {
  root: '-signkey root.key',
  intermediate: '-CA root.pem -CAkey root.key',
  leaf: '-CA intermediate.pem -CAkey intermediate.key',
};

/** Creates a root, an intermediate and a leaf certificate in the form of Apple's. */
export function createCertificateChain() {
  const directory = createTestDirectory().path;
  const readFile = (name) => readFileSync(join(directory, name));
  const runOpenssl = (command) => execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  writeFileSync(join(directory, 'openssl.cnf'), OPENSSL_CONFIG);
  for (const [name, signerFlags] of Object.entries(SIGNER_FLAGS_BY_NAME)) {
    runOpenssl(`ecparam -name prime256v1 -genkey -noout -out ${name}.key`);
    runOpenssl(`req -new -config openssl.cnf -key ${name}.key -subj /CN=${name} -out ${name}.csr`);
    runOpenssl(
      `x509 -req -in ${name}.csr ${signerFlags} -set_serial 1 -sha256 -extfile openssl.cnf -extensions ${name} -out ${name}.pem`,
    );
  }
  const x5c = ['leaf.pem', 'intermediate.pem', 'root.pem'].map((name) =>
    new X509Certificate(readFile(name)).raw.toString('base64'),
  );
  const leafKey = createPrivateKey(readFile('leaf.key'));
  return {
    rootPath: join(directory, 'root.pem'),
    keyPath: join(directory, 'leaf.key'),
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leafKey),
  };
}
