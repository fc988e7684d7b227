import { AdjustableClock } from '@crochet/dev-server/fakes/AdjustableClock';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { addDays } from '../../time';
import { createImage } from '../media/testing/mediaRequests';
import { createCatalogServer, PAST_DATE } from './testing/catalogRequests';
import { createRows, createSource } from './testing/createSource';

const MISCOUNTED_SOURCE = createSource({ rows: `${createRows()}\nRow 9: Ch 1, sc in each st across. (11)` });
const NEXT_WEEK = addDays(new Date(), 7);

let clock;
let catalog;

beforeEach(async () => {
  clock = new AdjustableClock();
  catalog = await createCatalogServer({ clock });
});

describe('publishing', () => {
  it('lists a scheduled pattern only once its time arrives', async () => {
    await catalog.createPattern({ publishedAt: NEXT_WEEK });
    const earlyTitles = await catalog.listTitles();

    clock.setTime(NEXT_WEEK);

    expect([earlyTitles, await catalog.listTitles()]).toEqual([[], ['Mug Mat']]);
  });

  it.each(['', '/preview'])('answers not_found at /catalog/patterns/ID%s for a scheduled pattern', async (suffix) => {
    const { id } = await catalog.createPattern({ publishedAt: NEXT_WEEK });

    expect((await catalog.server.inject(`/catalog/patterns/${id}${suffix}`)).json().code).toBe('not_found');
  });

  it('removes a withdrawn pattern from the cached catalog of another instance', async () => {
    const pattern = await catalog.createPattern();
    const otherServer = await createTestServer();
    await otherServer.inject('/catalog');

    await catalog.updatePattern(pattern, { publishedAt: null });

    expect((await otherServer.inject('/catalog')).json().chunks).toEqual({});
  });

  it('sends nothing to a client whose index is current', async () => {
    await catalog.createPattern();
    const { index } = await catalog.getCatalog();

    expect(await catalog.getCatalog([index.key])).toEqual({ index: null, chunks: {} });
  });

  it.each([
    ['a wrong total', { source: MISCOUNTED_SOURCE }, 'Mat, row 9'],
    ['a wrong total and a future date', { source: MISCOUNTED_SOURCE, publishedAt: NEXT_WEEK }, 'Mat, row 9'],
    ['no image', { imageKey: null }, 'picture: is missing'],
    ['only a title', { source: { title: 'Idea' } }, 'pieces: is missing'],
    ['too many rows', { source: createSource({ rows: createRows(900_000) }) }, '5000'],
  ])('rejects a pattern with %s', async (_description, overrides, expectedText) => {
    expect(await catalog.createPattern(overrides)).toEqual({
      code: 'content_rules_failed',
      message: expect.stringContaining(expectedText),
    });
  });

  it('rejects an edit that breaks a published pattern', async () => {
    const pattern = await catalog.createPattern();

    expect((await catalog.updatePattern(pattern, { source: MISCOUNTED_SOURCE })).code).toBe('content_rules_failed');
  });

  it('rejects a copy of a published pattern', async () => {
    await catalog.createPattern();

    const { message } = await catalog.createPattern({ source: createSource({ title: 'Copy' }) });

    expect(message).toBe('has the same rows as "Mug Mat", apart from colours');
  });

  it('stores a draft that cannot be compiled', async () => {
    const source = { title: 'Idea', pieces: 'not yet' };

    const { id } = await catalog.createPattern({ source, publishedAt: null });

    expect((await catalog.sendAsEditor('GET', `patterns/${id}`)).source).toEqual(source);
  });

  it('rejects a source that is nested too deeply', async () => {
    const source = { title: 'Mug Mat', notes: JSON.parse('['.repeat(100) + ']'.repeat(100)) };

    expect((await catalog.createPattern({ source, publishedAt: null })).code).toBe('invalid_request');
  });

  it('rejects an edit of an outdated revision', async () => {
    const pattern = await catalog.createPattern();
    await catalog.updatePattern(pattern, { publishedAt: null });

    expect((await catalog.updatePattern(pattern, { publishedAt: PAST_DATE })).code).toBe('edit_conflict');
  });
});

describe('access', () => {
  it.each([
    ['free', [200, 200, 200, 200, 200]],
    ['pro', [403, 403, 200, 200, 200]],
  ])(
    'serves a %s pattern to no session, free, trial, Pro and anonymous Pro with %j',
    async (access, expectedStatuses) => {
      const { id } = await catalog.createPattern({ source: createSource({ access }) });
      const options = [
        { tier: 'free' },
        { tier: 'trial', proExpiresAt: NEXT_WEEK },
        { tier: 'pro' },
        { tier: 'pro', isAnonymous: true },
      ];
      const clients = [
        catalog.server,
        ...(await Promise.all(options.map((user) => createTestUser(catalog.server, user)))),
      ];

      const responses = await Promise.all(clients.map((client) => client.inject({ url: `/catalog/patterns/${id}` })));

      expect(responses.map(({ statusCode }) => statusCode)).toEqual(expectedStatuses);
    },
  );

  it.each([{ isAnonymous: true }, { tier: 'pro', proExpiresAt: PAST_DATE }])(
    'withholds Pro steps from %j',
    async (options) => {
      const { id } = await catalog.createPattern({ source: createSource({ access: 'pro' }) });
      const user = await createTestUser(catalog.server, options);

      expect((await user.inject({ url: `/catalog/patterns/${id}` })).json().code).toBe('pro_required');
    },
  );

  it('previews the materials of a Pro pattern without its steps', async () => {
    const { id } = await catalog.createPattern({ source: createSource({ access: 'pro' }) });

    const { body } = await catalog.server.inject(`/catalog/patterns/${id}/preview`);

    expect(body).toContain('cotton');
    expect(body).not.toContain('each st');
  });

  it('rejects a user who is not an editor on every /editor route', async () => {
    const user = await createTestUser(catalog.server, { tier: 'pro' });
    const { paths } = (await catalog.server.inject('/openapi.json')).json();
    const requests = Object.keys(paths)
      .filter((url) => url.startsWith('/editor/'))
      .flatMap((url) => Object.keys(paths[url]).map((method) => ({ method, url })));

    const responses = await Promise.all(requests.map(user.inject));

    expect(new Set(responses.map((response) => response.json().code))).toEqual(new Set(['editor_required']));
  });
});

describe('images', () => {
  it('serves an upload to everyone, as WebP of at most 1080 px', async () => {
    const { key } = await catalog.uploadImage(await createImage(1200, 1200).png().toBuffer());

    const { rawPayload } = await catalog.server.inject(`/catalog/images/${key}`);

    expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'webp', width: 1080 });
  });

  it('rejects an upload that is not an image', async () => {
    expect((await catalog.uploadImage('<script></script>')).code).toBe('unsupported_media_type');
  });

  it('rejects a pattern with an unknown image key', async () => {
    expect((await catalog.createPattern({ imageKey: 'a'.repeat(20) })).code).toBe('not_found');
  });
});

describe('collections', () => {
  it('lists only the published patterns of a collection', async () => {
    const [published, draft] = [await catalog.createPattern(), await catalog.createPattern({ publishedAt: null })];

    await catalog.createCollection({ patternIds: [draft.id, published.id] });

    expect((await catalog.getCatalog()).index.collections[0].patternIds).toEqual([published.id]);
  });

  it('hides a collection without a published pattern', async () => {
    await catalog.createCollection({ patternIds: [(await catalog.createPattern({ publishedAt: null })).id] });

    expect(await catalog.listBannerTitles()).toEqual([]);
  });

  it('puts a new collection after those that an editor has ordered', async () => {
    const patternIds = [(await catalog.createPattern()).id];
    const hats = await catalog.createCollection({ title: 'Hats', patternIds });
    const toys = await catalog.createCollection({ title: 'Toys', patternIds });
    await catalog.sendAsEditor('PUT', 'collection-order', { ids: [toys.id, hats.id] });

    await catalog.createCollection({ title: 'Bags', patternIds });

    expect(await catalog.listBannerTitles()).toEqual(['Toys', 'Hats', 'Bags']);
  });
});
