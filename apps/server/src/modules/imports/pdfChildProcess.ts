// The entry point of the child process: reads a PDF from stdin, and writes a PdfText or an ErrorResponse to stdout.
// Its argument is the maximum page count. It loads no package index, which would take longer than reading the PDF.
import { buffer } from 'node:stream/consumers';

import type { ErrorResponse } from '@crochet/contracts';

import { readPdfText } from './readPdfText';

function toErrorResponse(error: unknown): ErrorResponse {
  return error instanceof Error && error.name === 'PasswordException'
    ? { code: 'pdf_encrypted', message: 'The PDF requires a password' }
    : { code: 'pdf_invalid', message: 'The file is not a valid PDF' };
}

const maxPageCount = Number(process.argv[2]);
const bytes = new Uint8Array(await buffer(process.stdin));
process.stdout.write(JSON.stringify(await readPdfText(bytes, maxPageCount).catch(toErrorResponse)));
