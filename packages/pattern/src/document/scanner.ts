/** A cursor over folded text. Every token is a sticky regular expression, and spaces before a token are skipped. */
export class Scanner {
  readonly text: string;
  offset: number;

  constructor(text: string, offset = 0) {
    this.text = text;
    this.offset = offset;
  }

  /** Consumes `token` and returns its text, or returns `null` without moving. */
  read(token: RegExp): string | null {
    const start = this.findTokenStart();
    token.lastIndex = start;
    if (!token.test(this.text)) {
      return null;
    }
    this.offset = token.lastIndex;
    return this.text.slice(start, this.offset);
  }

  accept(token: RegExp): boolean {
    return this.read(token) !== null;
  }

  isAt(token: RegExp): boolean {
    token.lastIndex = this.findTokenStart();
    return token.test(this.text);
  }

  private findTokenStart(): number {
    let start = this.offset;
    while (this.text[start] === ' ') {
      start += 1;
    }
    return start;
  }
}
