import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ApiError, type ErrorResponse, MAX_PDF_PAGE_COUNT, PDF_TIMEOUT_MS, type PdfText } from '@crochet/contracts';

const MAX_HEAP_MB = 512;
const MAX_OUTPUT_BYTES = 2 * 1024 * 1024;
const NODE_ARGUMENTS = [
  `--max-old-space-size=${MAX_HEAP_MB}`,
  '--import=tsx',
  'pdfChildProcess.ts',
  String(MAX_PDF_PAGE_COUNT),
];

async function runChildProcess(bytes: Uint8Array, timeoutMs: number): Promise<string> {
  const execution = promisify(execFile)(process.execPath, NODE_ARGUMENTS, {
    cwd: import.meta.dirname,
    // The parser must not see the server's credentials.
    env: {},
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  const { child } = execution;
  // A write fails only when the child has exited, which rejects `execution`.
  child.stdin?.on('error', () => undefined).end(bytes);
  try {
    return (await execution).stdout;
  } catch (error) {
    if (child.killed || child.signalCode !== null) {
      throw new ApiError('pdf_too_complex', 'The PDF exceeded the time, memory or output limit', { cause: error });
    }
    throw error;
  }
}

/** Extracts the text in a child process, so that a malformed file can neither block nor crash the server. */
export async function extractPdfText(bytes: Uint8Array, timeoutMs = PDF_TIMEOUT_MS): Promise<PdfText> {
  const result = JSON.parse(await runChildProcess(bytes, timeoutMs)) as PdfText | ErrorResponse;
  if ('code' in result) {
    throw new ApiError(result.code, result.message);
  }
  return result;
}
