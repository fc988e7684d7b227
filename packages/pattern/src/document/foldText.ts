const NON_ASCII_CHARACTER = /[^\n\r -~]/g;
const BLANK_CHARACTER = /[\s\u00ad\u200b-\u200f\u2060]/;

const REPLACEMENTS: Readonly<Record<string, string>> = {
  '‐': '-',
  '‑': '-',
  '‒': '-',
  '–': '-',
  '—': '-',
  '―': '-',
  '−': '-',
  '‘': "'",
  '’': "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '″': '"',
  '×': 'x',
  // Cyrillic letters that replace their Latin lookalikes in translated patterns.
  а: 'a',
  е: 'e',
  і: 'i',
  о: 'o',
  р: 'p',
  с: 'c',
  х: 'x',
  Х: 'x',
  '。': '.',
  '、': ',',
  '【': '[',
  '】': ']',
  ı: 'i',
  İ: 'i',
  '\u2028': '\n',
  '\u2029': '\n',
  '\f': '\n',
};

function foldCharacter(character: string): string {
  const replacement = REPLACEMENTS[character];
  if (replacement !== undefined) {
    return replacement;
  }
  if (BLANK_CHARACTER.test(character)) {
    return ' ';
  }
  const normalized = character.normalize('NFKC');
  return normalized.length === 1 ? normalized : character;
}

/** Lower-cases `text` and maps typographic and full-width characters to ASCII. Every offset is preserved. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
