import { sql } from 'kysely';

import { createFileForm } from '../../../testing/createFileForm';
import { createTestServer } from '../../../testing/createTestServer';
import { createTestUser } from '../../../testing/createTestUser';
import { createImage } from '../../media/testing/mediaRequests';
import { createSource } from './createSource';

export const PAST_DATE = '2020-01-06T00:00:00.000Z';

/** Returns a server with an empty catalog, and an editor's requests to it. */
export async function createCatalogServer(dependencies = {}) {
  const server = await createTestServer(dependencies);
  await sql`DELETE FROM catalog_patterns; DELETE FROM catalog_collections;
    UPDATE catalog_state SET first_seeded_at = NULL`.execute(server.context.database.system);
  const editor = await createTestUser(server, { isEditor: true });

  async function sendAsEditor(method, path, body) {
    const response = await editor.inject({ method, url: `/editor/${path}`, body });
    return response.body === '' ? undefined : response.json();
  }
  const uploadImage = (bytes) => sendAsEditor('POST', 'images', createFileForm(bytes));
  const { key: imageKey } = await uploadImage(await createImage().toBuffer());
  const getCatalog = async (knownKeys = []) =>
    (await server.inject(`/catalog?knownKeys=${knownKeys.join(',')}`)).json();

  return {
    server,
    sendAsEditor,
    uploadImage,
    getCatalog,
    listTitles: async () =>
      Object.values((await getCatalog()).chunks).flatMap((chunk) => chunk.map(({ title }) => title)),
    listBannerTitles: async () => (await getCatalog()).index.collections.map(({ title }) => title),
    createPattern: (overrides = {}) =>
      sendAsEditor('POST', 'patterns', {
        source: createSource(),
        category: 'home',
        imageKey,
        imageSource: 'photo',
        publishedAt: PAST_DATE,
        ...overrides,
      }),
    updatePattern: (pattern, changes) => sendAsEditor('PUT', `patterns/${pattern.id}`, { ...pattern, ...changes }),
    createCollection: (overrides) =>
      sendAsEditor('POST', 'collections', {
        title: 'Gifts',
        description: 'Small things.',
        tint: 'sage',
        bannerImageKey: imageKey,
        isSequence: false,
        ...overrides,
      }),
  };
}
