import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..', '..');
const FILES = {
  'correct.txt': 'Rnd 1: 6 sc in ring (6)',
  'wrong.txt': 'Rnd 2: sc 12 (12)\nRnd 3: sc 5, inc (12)',
  'empty.txt': '',
};

let inputDirectory;

beforeAll(() => {
  inputDirectory = mkdtempSync(path.join(tmpdir(), 'pattern-check-'));
  for (const [fileName, text] of Object.entries(FILES)) {
    writeFileSync(path.join(inputDirectory, fileName), text);
  }
});

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function runCommand(...commandArguments) {
  const npmArguments = ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', 'pattern:check', '--', ...commandArguments];
  return spawnSync('npm', npmArguments, { cwd: inputDirectory, encoding: 'utf8' });
}

it('exits with 0 for a correct pattern', () => {
  expect(runCommand('correct.txt')).toMatchObject({
    status: 0,
    stdout: 'correct.txt: 1 verified, 0 with an issue, 0 not checked\n',
  });
});

it('exits with 1 and names the line of an issue', () => {
  expect(runCommand('wrong.txt')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('wrong.txt:2: row 3: countMismatch: makes 7 stitches, but states 12'),
  });
});

it('prints the public fields with --json', () => {
  expect(JSON.parse(runCommand('--json', 'wrong.txt').stdout)).toEqual({
    termsStyle: 'US',
    rows: [
      { sectionIndex: 0, rowIndex: 2, producedCount: 12, consumedCount: 12, statedCount: 12 },
      { sectionIndex: 0, rowIndex: 3, producedCount: 7, consumedCount: 6, statedCount: 12 },
    ],
    issues: [{ sectionIndex: 0, rowIndex: 3, kind: 'countMismatch', expected: 7, found: 12, suggestion: 'sc 12 (12)' }],
    correctedText: 'Rnd 2: sc 12 (12)\nRnd 3: sc 12 (12)',
  });
});

it('prints one line for each file when some cannot be checked', () => {
  const { status, stdout } = runCommand('--json', 'missing.txt', 'empty.txt', 'correct.txt');
  const errorCodes = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).error?.code);
  expect({ status, errorCodes }).toEqual({ status: 2, errorCodes: ['ENOENT', 'emptyText', undefined] });
});
