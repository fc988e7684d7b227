import type { CountOptions } from '../counting/countOptions';
import { createRowParser } from './createRowParser';
import type { ParseResult } from './syntaxTree';

/**
 * Parses the text of one row, without its label. Text that is not understood becomes remark and unknown nodes.
 * Throws a `PatternError` only for nesting beyond the limit.
 */
export function parseRow(text: string, options: CountOptions = {}): ParseResult {
  return createRowParser(options).parse(text);
}
