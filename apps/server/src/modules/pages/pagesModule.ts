import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { LEGAL_PAGE_PATHS } from '@crochet/contracts';
import fastifyStatic from '@fastify/static';

import { registerPageHeaders } from '../../http/registerPageHeaders';
import type { Server, ServerModule } from '../../ServerModule';
import type { Settings } from '../../settings/parseSettings';
import { fillInPublisher } from './fillInPublisher';

const PAGES_DIRECTORY = fileURLToPath(new URL('../../../pages', import.meta.url));

const FILE_NAME_BY_URL = {
  '/auth/open': 'open.html',
  '/account/delete': 'delete-account.html',
  '/pages/open.js': 'open.js',
  '/pages/delete-account.js': 'delete-account.js',
  '/pages/style.css': 'style.css',
};

const ROUTE_OPTIONS = { schema: { hide: true }, config: { access: 'public' } } as const;

export const pagesModule: ServerModule = {
  async registerRoutes(server, { settings }) {
    await registerPageHeaders(server);
    await server.register(fastifyStatic, { root: PAGES_DIRECTORY, serve: false });
    for (const [url, fileName] of Object.entries(FILE_NAME_BY_URL)) {
      server.get(url, ROUTE_OPTIONS, (_request, reply) => reply.sendFile(fileName));
    }
    await registerLegalPages(server, settings);
    registerAssociationFiles(server, settings);
  },
};

async function registerLegalPages(server: Server, { legalPageUrls, publisher }: Settings): Promise<void> {
  for (const page of ['terms', 'privacy'] as const) {
    const operatorUrl = legalPageUrls[page];
    const html = fillInPublisher(await readFile(join(PAGES_DIRECTORY, `${page}.html`), 'utf8'), publisher);
    server.get(LEGAL_PAGE_PATHS[page], ROUTE_OPTIONS, (_request, reply) =>
      operatorUrl === undefined ? reply.type('text/html; charset=utf-8').send(html) : reply.redirect(operatorUrl),
    );
  }
}

/** These files let a phone open a mailed link in the app. */
function registerAssociationFiles(server: Server, settings: Settings): void {
  const { applicationId, appleTeamId, androidCertificateFingerprints } = settings;
  if (applicationId !== undefined && appleTeamId !== undefined) {
    server.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components: [{ '/': '/auth/open' }] }] },
    }));
  }

  if (applicationId !== undefined && androidCertificateFingerprints !== undefined) {
    server.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: applicationId,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
