import { hash } from 'node:crypto';

/** The hexadecimal digits that `contentKeySchema` accepts. */
const CONTENT_KEY_LENGTH = 20;

/** Returns the content key of a file's bytes or of a JSON value. */
export function hashContent(content: object): string {
  const input = content instanceof Buffer ? content : JSON.stringify(content);
  return hash('sha256', input).slice(0, CONTENT_KEY_LENGTH);
}
