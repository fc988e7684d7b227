import { expect, it } from 'vitest';

import { parseSettings } from './parseSettings';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgresql://127.0.0.1/crochet', PUBLIC_URL: 'https://crochet.example' };

it('listens on loopback by default', () => {
  expect(parseSettings(REQUIRED_VARIABLES)).toMatchObject({ host: '127.0.0.1', port: 3000 });
});

it('names every missing variable', () => {
  expect(() => parseSettings({})).toThrow('DATABASE_URL is not set; PUBLIC_URL is not set');
});

it('names an invalid variable without printing its value', () => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, DATABASE_URL: 'mysql://root:secret@127.0.0.1' })).toThrow(
    /^DATABASE_URL is invalid \(expected a postgresql:\/\/ URL\)$/,
  );
});

it('removes a trailing slash from PUBLIC_URL', () => {
  const settings = parseSettings({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://crochet.example/' });

  expect(settings.publicUrl).toBe('https://crochet.example');
});

it('accepts addresses and ranges in TRUSTED_PROXIES', () => {
  const settings = parseSettings({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '::1, 10.0.0.0/8' });

  expect(settings.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
});

it.each(['true', '0.0.0.0/0'])('rejects TRUSTED_PROXIES=%s', (value) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: value })).toThrow('TRUSTED_PROXIES is invalid');
});
