import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkPatternText } from '@crochet/pattern/checker';

import { createJsonReport, createTextReport } from './createReport';

const USAGE = 'Usage: npm run pattern:check -- [--json] FILE...';
const EXIT_CODES = { noIssue: 0, issue: 1, invalidInput: 2 } as const;

/** npm runs scripts in the project's root, and passes the caller's directory in `INIT_CWD`. */
const callerDirectory = process.env.INIT_CWD ?? process.cwd();
/** Keeps a byte-order mark, so that `correctedText` differs from the file only by its fixes. */
const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

function reportError(filePath: string, error: unknown, isJson: boolean): void {
  const { code, message } = error as NodeJS.ErrnoException;
  console.error(`${filePath}: ${message}`);
  if (isJson) {
    console.log(
      JSON.stringify({ termsStyle: null, rows: [], issues: [], correctedText: null, error: { code, message } }),
    );
  }
}

/** Prints the file's report and returns its exit code. */
function checkFile(filePath: string, isJson: boolean): number {
  try {
    const text = decoder.decode(readFileSync(path.resolve(callerDirectory, filePath)));
    const check = checkPatternText(text);
    console.log(isJson ? JSON.stringify(createJsonReport(text, check)) : createTextReport(filePath, text, check));
    return check.issues.length === 0 ? EXIT_CODES.noIssue : EXIT_CODES.issue;
  } catch (error) {
    reportError(filePath, error, isJson);
    return EXIT_CODES.invalidInput;
  }
}

function runCommand(commandArguments: string[]): number {
  const isJson = commandArguments.includes('--json');
  const filePaths = commandArguments.filter((argument) => argument !== '--json');
  if (filePaths.length === 0 || filePaths.some((filePath) => filePath.startsWith('--'))) {
    console.error(USAGE);
    return EXIT_CODES.invalidInput;
  }
  return filePaths.reduce<number>(
    (exitCode, filePath) => Math.max(exitCode, checkFile(filePath, isJson)),
    EXIT_CODES.noIssue,
  );
}

process.exitCode = runCommand(process.argv.slice(2));
