import { createToken, createWordLexeme } from '../tokenizer/lexicon';
import type { Token } from '../tokenizer/token';
import type { Quantity } from './syntaxTree';

const CLAUSE_END_TEXTS = createWordSet('. , ; : - = ( )');

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** True for the asterisks and daggers that delimit a repeat. */
export function isMarker({ kind, text }: Token): boolean {
  return kind === 'punctuation' && (text.startsWith('*') || text.startsWith('†'));
}

/** A cursor over the tokens of one row. A parse function that returns `null` leaves `index` unchanged. */
export class TokenStream {
  index = 0;
  readonly source: string;
  /** The pattern's color keys by their key and their name, in lower case. */
  readonly colorKeys: ReadonlyMap<string, string>;
  private readonly tokens: readonly Token[];
  /** Stands for every index outside `tokens`. Its text is empty. */
  private readonly endToken: Token;

  constructor(source: string, tokens: readonly Token[], colorKeys: ReadonlyMap<string, string>) {
    this.source = source;
    this.tokens = tokens;
    this.colorKeys = colorKeys;
    this.endToken = createToken(createWordLexeme('', 'punctuation'), source.length, source.length);
  }

  peek(offset = 0): Token {
    const index = this.index + offset;
    return (index >= 0 && index < this.tokens.length ? this.tokens[index] : undefined) ?? this.endToken;
  }

  next(): Token {
    const token = this.peek();
    this.index += 1;
    return token;
  }

  isAt(text: string, offset = 0): boolean {
    return this.peek(offset).text === text;
  }

  isAtAny(texts: ReadonlySet<string>, offset = 0): boolean {
    return texts.has(this.peek(offset).text);
  }

  isAtEnd(): boolean {
    return this.index >= this.tokens.length;
  }

  isAtClauseEnd(offset = 0): boolean {
    const token = this.peek(offset);
    return token.kind === 'punctuation' && (token.text === '' || CLAUSE_END_TEXTS.has(token.text) || isMarker(token));
  }

  /** Consumes the next token if its text is `text`. */
  accept(text: string): boolean {
    const isMatch = this.isAt(text);
    this.index += isMatch ? 1 : 0;
    return isMatch;
  }

  acceptAny(texts: ReadonlySet<string>): boolean {
    const isMatch = this.isAtAny(texts);
    this.index += isMatch ? 1 : 0;
    return isMatch;
  }

  /** Consumes the next two tokens if both match, and otherwise neither. */
  acceptSequence(firstText: string, secondText: string): boolean {
    const isMatch = this.isAt(firstText) && this.isAt(secondText, 1);
    this.index += isMatch ? 2 : 0;
    return isMatch;
  }

  acceptNumber(): Quantity | null {
    return this.peek().kind === 'number' ? this.nextQuantity() : null;
  }

  nextQuantity(): Quantity {
    const { values, start, end } = this.next();
    return { values, start, end };
  }

  skipAll(texts: ReadonlySet<string>): void {
    while (this.isAtAny(texts)) {
      this.index += 1;
    }
  }

  /** Consumes and returns the tokens up to the end of the clause or the first of `stopTexts`. */
  skipClause(stopTexts?: ReadonlySet<string>): Token[] {
    const skipped: Token[] = [];
    while (!this.isAtClauseEnd() && !stopTexts?.has(this.peek().text)) {
      skipped.push(this.next());
    }
    return skipped;
  }

  /** Returns the tokens from `startIndex` up to the current position. */
  listSince(startIndex: number): Token[] {
    return this.tokens.slice(startIndex, this.index);
  }

  /** Restores `index` after a failed parse. */
  backtrack(index: number): null {
    this.index = index;
    return null;
  }

  /** Returns the source offset at which the last consumed token ends. */
  getEnd(): number {
    return this.peek(-1).end;
  }
}
