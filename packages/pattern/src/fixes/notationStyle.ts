import { foldText } from '../document/foldText';
import type { PatternDocument } from '../document/patternDocument';

/** The designer's habits, which a suggested row follows. */
export interface NotationStyle {
  /** "3 sc", "3sc" or "sc 3". */
  countPosition: 'before' | 'attached' | 'after';
  /** "(sc, inc)" rather than "(1 sc, inc)". */
  omitsCountOfOne: boolean;
  /** "in each of next 3 sts" rather than "in next 3 sts". */
  writesEachOf: boolean;
  writesTwice: boolean;
}

const COUNT_FORMS: readonly [NotationStyle['countPosition'], RegExp][] = [
  ['before', /\d +(?:sc|hdc|dc|x)\b/g],
  ['attached', /\d(?:sc|hdc|dc|x)\b/g],
  ['after', /\b(?:sc|hdc|dc) +\d/g],
];
const BARE_STITCH_IN_REPEAT = /[([*] *(?:sc|hdc|dc|x) *[,.]/;

export function detectNotationStyle({ sections }: PatternDocument): NotationStyle {
  const rowTexts = sections.flatMap(({ blocks }) =>
    blocks.filter(({ kind }) => kind === 'row').map(({ text }) => text),
  );
  const foldedText = foldText(rowTexts.join('\n'));
  const [mostFrequent] = COUNT_FORMS.map(([position, form]) => ({
    position,
    count: foldedText.match(form)?.length ?? 0,
  })).sort((first, second) => second.count - first.count);
  return {
    countPosition: mostFrequent?.position ?? 'before',
    omitsCountOfOne: BARE_STITCH_IN_REPEAT.test(foldedText),
    writesEachOf: foldedText.includes('each of'),
    writesTwice: foldedText.includes('twice'),
  };
}

export function formatStitchRun(code: string, count: number, style: NotationStyle): string {
  if (count === 1 && style.omitsCountOfOne) {
    return code;
  }
  return { before: `${count} ${code}`, attached: `${count}${code}`, after: `${code} ${count}` }[style.countPosition];
}
