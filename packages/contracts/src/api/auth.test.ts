import { expect, it } from 'vitest';

import { parseSignInCode } from './auth';

it.each([
  'https://crochet.example/auth/open#code=a-B_3',
  'crochet://auth/open#code=a-B_3',
  ' <https://crochet.example/auth/open#code=a-B_3>\n',
])('parses the code of %j', (url) => {
  expect(parseSignInCode(url)).toBe('a-B_3');
});

it('finds no code in another link', () => {
  expect(parseSignInCode('https://crochet.example/account/delete#code=a-B_3')).toBeUndefined();
});
