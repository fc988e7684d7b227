export type HookType = 'regular' | 'steel';

export interface HookSize {
  mm: number;
  us?: string;
  /** The old UK size. 0, 00 and 000 are different sizes. */
  uk?: string;
  /** The diameters that other manufacturers sell under the same US size. */
  otherMm?: readonly number[];
  /** A name that only some charts give this diameter. */
  disputedName?: string;
  /** Model-labelled. Such a size is not offered as the next hook up or down. */
  isUncommon?: boolean;
}

/**
 * In ascending order. US sizes are the Craft Yarn Council's; old UK sizes are from crochetcalc.com, matifs.com and
 * tanulj-horgolni.blogspot.com.
 */
export const HOOK_SIZES: Record<HookType, readonly HookSize[]> = {
  regular: [
    { mm: 2, uk: '14', disputedName: 'US B-1' },
    { mm: 2.25, us: 'B-1', uk: '13' },
    { mm: 2.5, uk: '12' },
    { mm: 2.75, us: 'C-2', disputedName: 'UK 12' },
    { mm: 3, uk: '11' },
    { mm: 3.125, us: 'D', isUncommon: true },
    { mm: 3.25, us: 'D-3', uk: '10' },
    { mm: 3.5, us: 'E-4', uk: '9' },
    { mm: 3.75, us: 'F-5' },
    { mm: 4, us: 'G-6', uk: '8' },
    { mm: 4.25, us: 'G', isUncommon: true },
    { mm: 4.5, us: '7', uk: '7' },
    { mm: 5, us: 'H-8', uk: '6' },
    { mm: 5.25, us: 'I', isUncommon: true },
    { mm: 5.5, us: 'I-9', uk: '5' },
    { mm: 5.75, us: 'J', isUncommon: true },
    { mm: 6, us: 'J-10', uk: '4' },
    { mm: 6.5, us: 'K-10.5', uk: '3' },
    { mm: 7, uk: '2' },
    { mm: 8, us: 'L-11', uk: '0' },
    { mm: 9, us: 'M/N-13', uk: '00' },
    { mm: 10, us: 'N/P-15', uk: '000' },
    { mm: 11.5, us: 'P-16', isUncommon: true },
    { mm: 12, disputedName: 'US O-16' },
    { mm: 15, us: 'P/Q' },
    { mm: 15.75, us: 'Q', isUncommon: true },
    { mm: 16, us: 'Q' },
    { mm: 19, us: 'S' },
    { mm: 25, us: 'T/U/X' },
    { mm: 30, us: 'T/X', isUncommon: true },
  ],
  steel: [
    { mm: 0.75, us: '14', otherMm: [0.6, 0.9] },
    { mm: 0.85, us: '13', uk: '7' },
    { mm: 1, us: '12', uk: '6.5', otherMm: [0.6, 0.75] },
    { mm: 1.1, us: '11', uk: '6', otherMm: [1.05] },
    { mm: 1.3, us: '10', uk: '5.5', otherMm: [0.85, 1.15] },
    { mm: 1.4, us: '9', uk: '5', otherMm: [1.25] },
    { mm: 1.5, us: '8', uk: '4.5', otherMm: [1, 1.4] },
    { mm: 1.65, us: '7', uk: '4', otherMm: [1.1, 1.5] },
    { mm: 1.8, us: '6', uk: '3.5', otherMm: [1.3, 1.6] },
    { mm: 1.9, us: '5', uk: '3', otherMm: [1.4, 1.7] },
    { mm: 2, us: '4', uk: '2.5', otherMm: [1.65, 1.75] },
    { mm: 2.1, us: '3', uk: '2' },
    { mm: 2.25, us: '2', uk: '1.5', otherMm: [2.2] },
    { mm: 2.75, us: '1', uk: '1', otherMm: [2.35] },
    { mm: 3.25, us: '0', uk: '0', otherMm: [1.75, 2.55] },
    { mm: 3.5, us: '00', otherMm: [2.7] },
  ],
};
