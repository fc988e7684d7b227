/** The abbreviations that name no stitch, and so have no explanation of their own. */
const ABBREVIATION_TIPS: [abbreviation: RegExp, tip: string][] = [
  [/\brs\b/i, '“RS” is the right side, which shows when the piece is finished.'],
  [/\bws\b/i, '“WS” is the wrong side, the back or inside of the finished piece.'],
  [/\b(?:yo|yoh|yrh)\b/i, '“Yo”, “yoh” and “yrh” mean yarn over: bring the yarn over the hook from back to front.'],
  [/\bpm\b/i, '“PM” means place a stitch marker.'],
  [/\brep\b/i, '“Rep” means repeat.'],
  [/\btog\b/i, '“Tog” means together: several stitches are closed as one.'],
  [/\bbeg\b/i, '“Beg” means beginning.'],
  [/\brem\b/i, '“Rem” means remaining.'],
  [/\bprev\b/i, '“Prev” means previous.'],
  [/\bpatt?\b/i, '“Pat” or “patt” is the stitch pattern that you have been repeating.'],
  [/\blps?\b/i, '“Lp” means loop.'],
  [/\bsps?\b/i, '“Sp” means space: the hole under a chain or between stitches.'],
  [/\bsts?\b/i, '“St” means stitch.'],
];

export function listAbbreviationTips(text: string): string[] {
  return ABBREVIATION_TIPS.filter(([abbreviation]) => abbreviation.test(text)).map(([, tip]) => tip);
}
