import type { StitchId } from '../stitches/stitchTable';

/** Each canonical word with its other spellings. A spelling of several words is written in canonical words. */
export const SYNONYMS: Readonly<Record<string, string>> = {
  st: 'sts, stitch, stitches, sitich, stitche, stitchs, stiched, stch, stchs',
  sp: 'sps, space, spaces, gap, gaps, arch, arches, hole, holes',
  lp: 'lps, loop, loops',
  chsp: 'chsps, chspace, chspaces',
  tch: 't ch',
  row: 'rows, rw, rws',
  // Kerning in a PDF splits these two words after their capital.
  turn: 'flip, trn, t urn',
  yoh: 'y oh',
  rnd: 'rnds, round, rounds, rd, rds',
  ring: 'circle',
  group: 'groups, grouping, groupings, grp, grps, gr, sets',
  corner: 'corners',
  center: 'centre, middle, central, ctr',
  marker: 'markers, st marker',
  end: 'ends, eor',
  side: 'sides',
  edge: 'edges',
  post: 'posts, stem',
  bar: 'bars, bump, bumps, ridge, ridges, hump, humps, nub, nubs',
  in: 'into, inside, onto, in to, in in, back in',
  around:
    'arnd, all around, all way around, rem of way around, whole way around, entire way around, all way rnd, all rnd',
  across: 'accros, back across, all across, all way across, rem of way across, whole way across, entire way across',
  through: 'thru',
  between: 'bet, btw, btwn, in between',
  until: 'till, til, untill',
  each: 'every, ea',
  next: 'following, foll, nxt, nexl, nex',
  last: 'final',
  rem: 'remaining, remain, remains, remainder, rest, subsequent',
  beg: 'beginning, initial',
  start: 'starting, begin, starts, begins',
  previous: 'prev, previously, preceding, prior',
  opposite: 'opp',
  skip: 'sk, miss, skp, skipping, missing',
  skipped: 'missed',
  unworked: 'unused, un worked, not worked, uncrocheted, unstitched',
  rep: 'repeat, repete, repeats, reps, rpt, repeating, repeated, do this, do that, etc, keep rep, continue in this pat, continue this',
  times: 'time',
  brackets: 'bracket, parentheses, parenthesis',
  alternate: 'alternating',
  alternative: 'alternate way, alternate method, alternate option, alternate version',
  unchanged: 'without change, without changes',
  more: 'additional, extra, further',
  tog: 'together, tg',
  increased: "inc'd",
  decreased: "dec'd",
  work: 'crochet, knit, works, worked, evenly sp, evenly work',
  working: 'crocheting, having, placing, putting, work ing, make sure to put, make sure to work, make sure to place',
  make: 'making, create, creating, form, forming',
  made: 'formed, completed, created',
  continue: 'cont, continuing',
  pat: 'patt, pattern',
  join: 'jn, invisible join, invisibly join, needle join, seamless join, rejoin, attach, reattach, connect, re join, draw up a lp of',
  joining: 'joined',
  change: 'changing, switch, switching',
  leave: 'leaving',
  omit: 'omitting',
  ending: 'finishing',
  count: 'counts, counted, counting',
  not: "don't, doesn't, dont, doesnt, won't, never",
  with: 'using, use, w /',
  color: 'colour, colors, colours, col, shade, contrast',
  fo: 'fasten off, invisible fasten off, invisible finish, finish off, tie off, bind off, cast off, end off, break off, f / o, f . o',
  blo: 'bl, blp, blps, tbl, back lp only, back lp, back lp of',
  flo: 'fl, flp, flps, tfl, front lp only, front lp, front lp of',
  fp: 'front post',
  bp: 'back post',
  reverse: 'rev',
  extended: 'ext, ex',
  invisible: 'inv, invis',
  foundation: 'fdn, fnd',
  hook: 'hk',
  knot: 'slk, slipknot, slip knot',
  and: '&',
};

/** Words that can stand anywhere in an instruction and never affect it. */
export const IGNORED_WORDS: ReadonlySet<string> = new Set(
  'the very slim loosely tightly directly normally thereafter clockwise counterclockwise anticlockwise'.split(' '),
);

export const NUMBER_WORDS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen ' +
  'eighteen nineteen twenty'
).split(' ');

export const ORDINAL_WORDS = 'zeroth first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

/** Words that stand for a number followed by "times". */
export const FREQUENCY_WORDS: ReadonlyMap<string, number> = new Map([
  ['once', 1],
  ['twice', 2],
  ['thrice', 3],
]);

type StitchSpellings = Readonly<Partial<Record<StitchId, string>>>;

/** Spellings beyond the names and abbreviations of the stitch table. */
export const STITCH_SPELLINGS: Readonly<Record<'shared' | 'US' | 'UK', StitchSpellings>> = {
  shared: {
    ch: 'chn, chaining',
    slst: 'ss, sl, slip, slp, sls, slipstitch, slipstitches, slp st, yoss, yoslst, yo sl st, yarn over sl st',
    inc: 'incr, increasing',
    dec: 'decr, decreasing, st 2 tog',
    invdec: 'idec, invisible dec',
    sc2tog: 'setog',
    fpdc: 'rtrf',
    bpdc: 'rtrb',
    revsc: 'rsc, crab st',
    bobble: 'bob, bbl, mb, bs, bst',
    popcorn: 'pop',
    puff: 'ps, pf',
    cluster: 'clst',
    vst: 'v st',
    mr: 'ka, ami ring, sl ring, magic lp, adjustable ring, adjustable lp, sliding lp, amigurumi ring, magic adjustable ring, magical ring, magic ring method, magic ring technique',
  },
  US: {
    sc: 's c, single, singles, sb, sbn, cбн',
    hdc: 'half dc, hd, h dc, h d c',
    dc: 'd c, double, doubles',
    tr: 'treble, trebles, triple, tr c, trc, tc, trb',
    dtr: 'dtc',
    esc: 'exsc',
  },
  UK: {
    sc: 'double, doubles, plain',
    hdc: 'htc',
    dc: 'long, trc, tc, trb',
    dtr: 'ttr',
  },
};

/** Names of stitch groups that have no standard form, so that only the pattern's own definition gives their count. */
export const UNDEFINED_STITCH_NAMES = ['fan', 'block', 'petal'];
