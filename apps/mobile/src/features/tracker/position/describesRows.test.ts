import { expect, it } from 'vitest';

import { describesRows } from './describesRows';

it.each([
  'Work even until piece measures 30 cm.',
  'WORK STRAIGHT TO ARMHOLE',
  'Continue in pattern, ending with a WS row.',
  'Cont in shell pat as established.',
  'Change to B and work 10 (12, 14) rows in dc.',
  'Place a marker. Keep going until the scarf is 1.5 m long.',
  'Continue increasing until you have 60 sts.',
  'Dec 1 st at each end of next 3 rows.',
  'Sc in each st around until the tube measures 20 cm.',
  'Work same as Back.',
  'Work as given for Left Front, reversing all shaping.',
  'Work from ** to ** as given for Back.',
  'Pat 3 rows even.',
  'Same as Back.',
  'Rep last 2 rows 3 times.',
])('finds rows in "%s"', (text) => {
  expect(describesRows(text)).toBe(true);
});

it.each([
  'Stuff firmly and continue stuffing as you go.',
  'Work 30 sc evenly along the side edge.',
  'Work in continuous rounds.',
  'Make a chain until it measures 30 cm.',
  'Insert the eyes between rounds 8 and 9.',
  'Block until the piece measures 30 cm.',
  'Keep the last 21 rows free for the flap.',
  'Keep stuffing until the body is 10 cm wide.',
  'Work even in moss stitch as follows:',
  'Repeat for the other side.',
])('finds no rows in "%s"', (text) => {
  expect(describesRows(text)).toBe(false);
});
