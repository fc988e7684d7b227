// The entry point of the child process: reads a PDF from stdin, and writes a PdfText or an ErrorResponse to stdout.
import { buffer } from 'node:stream/consumers';

import { ApiError, type ErrorResponse } from '@crochet/contracts';

import { readPdfText } from './readPdfText';

function toErrorResponse(error: unknown): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  return error instanceof Error && error.name === 'PasswordException'
    ? { code: 'pdf_encrypted', message: 'The PDF requires a password' }
    : { code: 'pdf_invalid', message: 'The file is not a valid PDF' };
}

const bytes = new Uint8Array(await buffer(process.stdin));
process.stdout.write(JSON.stringify(await readPdfText(bytes).catch(toErrorResponse)));
