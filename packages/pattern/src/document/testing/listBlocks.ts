import { parsePattern } from '../parsePattern';

export const listBlocks = (text) => parsePattern(text).sections.flatMap(({ blocks }) => blocks);
export const listRows = (text) => listBlocks(text).filter(({ kind }) => kind === 'row');
