import { createHash } from 'node:crypto';

/** Returns the content key of a file's bytes or of a JSON value. */
export function hashContent(content: object): string {
  const input = content instanceof Buffer ? content : JSON.stringify(content);
  return createHash('sha256').update(input).digest('hex').slice(0, 20);
}
