import { expect, it } from 'vitest';

import { parseVoiceCommand } from './parseVoiceCommand';

it.each([
  ['Next.', 'next'],
  [' OK, next stitch', 'next'],
  ['next next', 'next'],
  ['Next round', 'nextRow'],
  ['go back', 'back'],
  ['Repeat that, please', 'repeat'],
  ['see you next week', null],
  ['next back', null],
  ['', null],
])('parses "%s" as %s', (transcript, expected) => {
  expect(parseVoiceCommand(transcript)).toBe(expected);
});
