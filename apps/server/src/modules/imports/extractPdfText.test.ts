import { expect, it } from 'vitest';

import { extractPdfText } from './extractPdfText';
import { readPdfText } from './readPdfText';
import { createPdf } from './testing/createPdf';

const HEAD = 'Head\nRnd 1: 6 sc in magic ring (6)\nRnd 2: inc in each st around (12)';
const BODY = 'Body\nRnd 1: 8 sc in magic ring (8)\nRnd 2: inc in each st around (16)';

it('reads two columns in order', async () => {
  expect((await readPdfText(await createPdf([[HEAD, BODY]]), 100)).text).toBe(`${HEAD}\n${BODY}`);
});

it('reports the pages without text', async () => {
  expect((await readPdfText(await createPdf([[HEAD], [], [BODY]]), 100)).pageNumbersWithoutText).toEqual([2]);
});

it('rejects a scan whose only text is a watermark', async () => {
  expect((await readPdfText(await createPdf([['Scanned, page 1']]), 100)).code).toBe('pdf_scanned');
});

it('rejects 101 pages', async () => {
  await expect(extractPdfText(await createPdf(Array(101).fill([])))).rejects.toMatchObject({ code: 'pdf_too_long' });
});

it('rejects a PDF that requires a password', async () => {
  const bytes = await createPdf([[HEAD]], { isEncrypted: true });

  await expect(extractPdfText(bytes)).rejects.toMatchObject({ code: 'pdf_encrypted' });
});

it('rejects a truncated PDF', async () => {
  const bytes = (await createPdf([[HEAD]])).slice(0, 100);

  await expect(extractPdfText(bytes)).rejects.toMatchObject({ code: 'pdf_invalid' });
});

it('kills the child process at the timeout, while its input is still being written', async () => {
  await expect(extractPdfText(new Uint8Array(5_000_000), 1)).rejects.toMatchObject({ code: 'pdf_too_complex' });
});
