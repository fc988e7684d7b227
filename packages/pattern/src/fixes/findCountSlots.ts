import { foldText } from '../document/foldText';
import { readNumber } from '../document/readRowNumbers';
import { Scanner } from '../document/scanner';
import type { Span } from '../tokenizer/token';
import { formatStitchRun, type NotationStyle } from './notationStyle';

/** A phrase that holds a count, which can be an unwritten 1. */
export interface CountSlot extends Span {
  value: number;
  isWritten: boolean;
  /** `perStitch` is the 2 of "2 sc in next st" and of "sc2tog". */
  role: 'run' | 'perStitch' | 'total';
  /** True for a `perStitch` count in the first, the last or every stitch, where increases are usual. */
  isAtUsualIncrease?: boolean;
  /** True for a `perStitch` count that applies to a run of stitches: "2 sc in each of next 9 sts". */
  isInRun?: boolean;
  /** True for the 1 of "1 sc in next st" in a row that otherwise writes "sc in next st". */
  isOnlyWrittenOne?: boolean;
  /** Writes the phrase with another count. */
  format: (value: number) => string;
}

type SlotContent = Pick<CountSlot, 'value' | 'role' | 'isAtUsualIncrease' | 'isInRun' | 'format'>;

interface SlotForm {
  phrase: RegExp;
  /** `written` is the phrase as written, `folded` the same phrase folded, and `following` the folded text after it. */
  createSlot: (texts: PhraseTexts, style: NotationStyle) => SlotContent;
}

interface PhraseTexts {
  written: string;
  folded: string;
  following: string;
}

const DIGITS = /\d+/;
const SINGLE_POSITION = /^ ?(?:tog|[a-z]+ (?:all )?in(?:to)? )/;
const INCREASE_POSITION = /^ ?[a-z]+ +in +(?:first|last|same|each) +(?!of|\d)/;
const RUN_POSITION = /^ ?[a-z]+ +in(?:to)? +(?:each|every)\b/;
const STITCH_WITHOUT_COUNT = /(?:^|[,.;*([]) *(?:sc|hdc|dc|htr|tr) in/;
const RING_POSITION = /^[^,.;]*\b(?:ring|circle|magic|mr|mc|from (?:the )?hook|(?:beg|first)\W+ch)/;

function createPositionSlot({ written, folded }: PhraseTexts, style: NotationStyle): SlotContent {
  const value = Number(DIGITS.exec(folded)?.[0] ?? 1);
  const words = written.split(/\s+/);
  const noun = words.at(-1) ?? '';
  const position = words.filter((word) => /^(?:the|next|first|last)$/i.test(word)).join(' ');
  const eachOf = (DIGITS.test(folded) ? folded.startsWith('each') : style.writesEachOf) ? 'each of ' : '';
  const singularNoun = noun.replace(/^(st)s$|^(stitch)es$/i, '$1$2');
  const pluralNoun = !DIGITS.test(folded) ? noun.replace(/^st$/i, '$&s').replace(/^stitch$/i, '$&es') : noun;
  return {
    value,
    role: 'run',
    format: (count) => (count === 1 ? `${position} ${singularNoun}` : `${eachOf}${position} ${count} ${pluralNoun}`),
  };
}

function createStitchRunSlot({ written, folded }: PhraseTexts, style: NotationStyle): SlotContent {
  const digits = DIGITS.exec(folded);
  if (digits === null) {
    return { value: 1, role: 'run', format: (count) => formatStitchRun(written, count, style) };
  }
  const [before, after] = [written.slice(0, digits.index), written.slice(digits.index + digits[0].length)];
  const format = (count: number): string =>
    count === 1 && style.omitsCountOfOne ? (before + after).trim() : `${before}${count}${after}`;
  return { value: Number(digits[0]), role: 'run', format };
}

function createTimesSlot({ folded }: PhraseTexts, style: NotationStyle): SlotContent {
  const adverbs = style.writesTwice ? ['once', 'twice'] : ['once'];
  const value = readNumber(new Scanner(folded)) ?? (folded === 'once' ? 1 : 2);
  return { value, role: 'run', format: (count) => adverbs[count - 1] ?? `${count} times` };
}

function createNumberSlot({ folded, following }: PhraseTexts): SlotContent {
  const isPerStitch = SINGLE_POSITION.test(following) && (folded === '1' || !RING_POSITION.test(following));
  return {
    value: Number(folded),
    role: isPerStitch ? 'perStitch' : 'run',
    isAtUsualIncrease: INCREASE_POSITION.test(following),
    isInRun: RUN_POSITION.test(following),
    format: String,
  };
}

/** Where phrases overlap, the earlier form applies. */
const SLOT_FORMS: readonly SlotForm[] = [
  {
    phrase:
      /(?<=\bin(?:to)? {1,3})(?:each of +)?(?:the +)?(?:next|first|last) +(?:\d+ +)?(?:sts?|stitch(?:es)?|sc|hdc|dc|htr|tr)\b/g,
    createSlot: createPositionSlot,
  },
  {
    phrase:
      /(?<=(?:^|[([*,.;]) {0,3})(?:\d+ ?)?(?:sc|hdc|dc|inc|dec|x|v|a)(?: ?\d+)?(?= *(?:[,.;)\]*]|[([]\d+[)\]]|$))/g,
    createSlot: createStitchRunSlot,
  },
  {
    phrase: /\b(?:once|twice|(?:\d+|two|three|four|five|six|seven|eight|nine|ten) times)\b/g,
    createSlot: createTimesSlot,
  },
  {
    // Excludes ordinals, chain lengths, row numbers, colors and measurements.
    phrase:
      /(?<!\d|(?:rows|rnds|rounds) \d+-|\b(?:ch|chain|rows?|rnds?|rounds?|colou?r|as)[ -]?)\d+(?!\d|st\b|nd|rd|th|[ -]?(?:ch|mm|cm|rows|rnds|rounds))/g,
    createSlot: createNumberSlot,
  },
];

function overlaps(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Finds the counts of a row that a fix may change, in text order. */
export function findCountSlots(text: string, totalSpan: Span | null, style: NotationStyle): CountSlot[] {
  const foldedText = foldText(text);
  const slots: CountSlot[] = [];
  for (const { 0: digits, index } of foldedText.matchAll(/\d+/g)) {
    const span = { start: index, end: index + digits.length };
    if (totalSpan !== null && overlaps(span, totalSpan)) {
      slots.push({ ...span, value: Number(digits), isWritten: true, role: 'total', format: String });
    }
  }
  for (const { phrase, createSlot } of SLOT_FORMS) {
    for (const { 0: folded, index: start } of foldedText.matchAll(phrase)) {
      const end = start + folded.length;
      if (!slots.some((slot) => overlaps(slot, { start, end }))) {
        const texts = { written: text.slice(start, end), folded, following: foldedText.slice(end) };
        const content = createSlot(texts, style);
        const isOnlyWrittenOne = folded === '1' && STITCH_WITHOUT_COUNT.test(foldedText);
        slots.push({ start, end, isWritten: content.value !== 1 || DIGITS.test(folded), isOnlyWrittenOne, ...content });
      }
    }
  }
  return slots.sort((first, second) => first.start - second.start);
}
