import { describe, expect, it } from 'vitest';

import { calculateGauge } from './gauge';
import { resizeStitchCount, roundToStitchMultiple } from './stitchMultiple';
import { compareTension } from './tension';
import { calculateYardage, convertGramsToMeters, countSkeins } from './yardage';

describe('resizeStitchCount', () => {
  const input = { stitchCount: 61, originalWidthCm: 50, targetWidthCm: 80, stitchMultiple: { multiple: 6, offset: 1 } };

  it('resizes 61 stitches of 6n + 1 from 50 to 80 cm to 97', () => {
    expect(resizeStitchCount(input)).toEqual({ stitchCount: 97, repeatCount: 16, widthCm: expect.closeTo(79.5, 1) });
  });

  it("uses the user's gauge in place of the original", () => {
    expect(resizeStitchCount({ ...input, stitchesPerCm: 1.5 }).stitchCount).toBe(121);
  });

  it('rounds a half up despite a floating-point error', () => {
    expect(roundToStitchMultiple(22.499999999999996, { multiple: 1, offset: 0 })).toBe(23);
  });

  it('keeps at least one repeat', () => {
    expect(roundToStitchMultiple(2, { multiple: 6, offset: 1 })).toBe(7);
  });
});

describe('calculateGauge', () => {
  it('divides the count by the length', () => {
    expect(calculateGauge(14, 10)).toEqual({ countPerCm: 1.4 });
  });

  it('rounds the count for a target length and returns the length that results', () => {
    expect(calculateGauge(16, 10, 33).target).toEqual({ count: 53, lengthCm: 33.125 });
  });
});

describe('yardage', () => {
  it('scales the swatch by area and adds 10%', () => {
    const swatch = { widthCm: 10, lengthCm: 10 };

    const yardage = calculateYardage({ swatch, swatchMeters: 12, project: { widthCm: 20, lengthCm: 150 } });

    expect(yardage).toEqual({ fabricMeters: expect.closeTo(360), totalMeters: expect.closeTo(396) });
  });

  it('converts the mass of a swatch to a length', () => {
    expect(convertGramsToMeters(5, { skeinGrams: 50, skeinMeters: 120 })).toBe(12);
  });

  it('rounds skeins up', () => {
    expect(countSkeins(201, 100)).toBe(3);
  });

  it('adds no skein for a floating-point error', () => {
    expect(countSkeins(100 * 1.1, 110)).toBe(1);
  });
});

describe('compareTension', () => {
  it('advises a larger hook for 16 stitches against a target of 14', () => {
    const result = compareTension({ targetCount: 14, measuredCount: 16, hookMm: 5 });

    expect(result).toMatchObject({ advice: 'up', suggestedHook: { mm: 5.5, us: 'I-9' } });
  });

  it('advises a smaller hook for fewer stitches', () => {
    const result = compareTension({ targetCount: 14, measuredCount: 13, hookMm: 4.5 });

    expect(result).toMatchObject({ advice: 'down', suggestedHook: { mm: 4 } });
  });

  it.each([13.3, 14, 14.7])('accepts %d stitches against 14, which is within 5 percent', (measuredCount) => {
    expect(compareTension({ targetCount: 14, measuredCount }).advice).toBe('keep');
  });
});
