import { patternSchema } from '@crochet/pattern';
import { describe, expect, it } from 'vitest';

import { compilePatternSource } from './compilePatternSource';
import { parsePatternSource } from './parsePatternSource';
import { BALL, createPattern, createSource, createToy, LIMB, writeRectangle } from './testing/builders';

function parseFields(fields) {
  return parsePatternSource(JSON.stringify(createSource(fields)));
}

describe('compilePatternSource', () => {
  it('returns a valid pattern', () => {
    expect(patternSchema.safeParse(createPattern()).error).toBeUndefined();
  });

  it('returns the same ids for the same source', () => {
    expect(createPattern()).toEqual(createPattern());
  });

  it('keeps the row ids of a piece when another is added', () => {
    const toy = createToy({ name: 'Tail', rows: LIMB, attach: { to: 'Body' } });
    expect(toy.sections[0].rows).toEqual(createPattern().sections[0].rows);
  });

  it.each([
    [{ multiple: 6, offset: 2 }, ['For another size, use a starting chain that is a multiple of 6, plus 2.']],
    [{ multiple: 4, offset: 0 }, ['For another size, use a starting chain that is a multiple of 4.']],
    [{ multiple: 1, offset: 1 }, []],
  ])('derives the notes of the stitch multiple %j', (stitchMultiple, notes) => {
    const pieces = [{ name: 'Panel', rows: writeRectangle(19, 10) }];
    expect(createPattern({ pieces, stitchMultiple }).notes).toEqual(notes);
  });

  it('offers no other starting chain for joined motifs', () => {
    const pieces = [{ name: 'Square', rows: writeRectangle(4, 4), motifs: { columns: 2, rows: 2 } }];
    expect(createPattern({ pieces, stitchMultiple: { multiple: 4, offset: 1 } }).notes).toEqual([]);
  });

  it.each([
    ['hand woman M', "Size: women's M, to fit a hand 19 cm around."],
    ['head man', "Size: men's, to fit a head 56–61 cm around."],
  ])('derives the size note of the fit "%s"', (fit, note) => {
    expect(createPattern({ fit }).notes[0]).toBe(note);
  });

  it('names the item of a set that the finished size measures', () => {
    const pieces = [
      { name: 'Large ball', rows: BALL, separate: 1 },
      { name: 'Stick', rows: LIMB, separate: 1 },
    ];
    expect(createPattern({ pieces }).notes).toContain('The finished size is that of the large ball.');
  });

  it('leaves a scheduled pattern unpublished', () => {
    const source = parseFields({ published: undefined, week: 3 });
    expect(compilePatternSource(source, { slug: 'ball', category: 'home' })).toMatchObject({
      scheduledWeek: 3,
      pattern: { publishedAt: null },
    });
  });

  it('lists the yarn and the notions that the assembly needs', () => {
    const details = [{ kind: 'safetyEyes', sizeMm: 8, at: { round: 7, apart: 5 } }];
    expect(createPattern({ pieces: [{ name: 'Body', rows: BALL, details }] }).materials).toEqual([
      { name: 'DK cotton yarn in red', qty: 15, unit: 'm', colorKey: 'A' },
      { name: 'Polyester stuffing', qty: 5, unit: 'g' },
      { name: 'Safety eyes, 8 mm', qty: 2, unit: '' },
      { name: 'Stitch marker', qty: 1, unit: '' },
      { name: 'Yarn needle', qty: 1, unit: '' },
    ]);
  });

  it('defines a bobble that the rows use', () => {
    const pieces = [{ name: 'Body', rows: `${LIMB}\nRnd 9: sc 5, bobble (6)` }];
    expect(createPattern({ pieces }).specialStitches).toMatchObject([{ name: 'Bobble' }]);
  });
});

describe('parsePatternSource', () => {
  it('names the line of a syntax error', () => {
    expect(() => parsePatternSource('title: Ball\ntitle: Bell')).toThrow('line 2');
  });

  it('rejects a misspelled field', () => {
    expect(() => parseFields({ pieces: [{ name: 'Body', rows: BALL, directon: 'up' }] })).toThrow(
      'pieces.0: Unrecognized key: "directon"',
    );
  });

  it('names a misspelled field of a location', () => {
    const pieces = [{ name: 'Body', rows: BALL, details: [{ kind: 'blush', at: { round: 3, side: 'under' } }] }];
    expect(() => parseFields({ pieces })).toThrow('pieces.0.details.0.at.side: Invalid option');
  });

  it('rejects an unknown shade', () => {
    expect(() => parseFields({ colors: { A: 'vermilion' } })).toThrow('must be a named shade');
  });

  it('rejects a date together with a week', () => {
    expect(() => parseFields({ week: 2 })).toThrow('state either published or week');
  });
});
