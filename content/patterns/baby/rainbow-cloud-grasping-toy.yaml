title: Rainbow and Clouds Grasping Toy
description: Three stuffed arches spring from one small cloud to another, one awake and one asleep. A baby can hold it by the rainbow or pass it from hand to hand by the clouds.
difficulty: easy
access: pro
published: 2026-11-09
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: white, B: turquoise, C: sunflower, D: coral }
pieces:
  - name: Cloud base
    rows: |
      Both clouds are worked in one piece, from one end to the other.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnds 7-14: sc in each st around (36)
      Rnd 15: [sc 4, dec] x 6 (30)
      Rnd 16: [sc 3, dec] x 6 (24)
      Rnd 17: [sc 2, dec] x 6 (18)
      Stuff the first cloud now, and the rest as you go.
      Rnds 18-21: sc in each st around (18)
      Rnd 22: [sc 2, inc] x 6 (24)
      Rnd 23: [sc 3, inc] x 6 (30)
      Rnd 24: [sc 4, inc] x 6 (36)
      Rnds 25-32: sc in each st around (36)
      Rnd 33: [sc 4, dec] x 6 (30)
      Rnd 34: [sc 3, dec] x 6 (24)
      Rnd 35: [sc 2, dec] x 6 (18)
      Rnd 36: [sc, dec] x 6 (12)
      Rnd 37: dec x 6 (6)
    shape: stuffed
    direction: left
    details:
      - { kind: embroidery, shape: eye, size: 1, at: [{ round: 8, side: front }, { round: 13, side: front }] }
      - { kind: embroidery, shape: sleepingEye, size: 2, at: [{ round: 26, side: front }, { round: 31, side: front }] }
      - {
          kind: embroidery,
          shape: smile,
          size: 2,
          at: [{ round: [10, 11], side: front, rise: -2 }, { round: [28, 29], side: front, rise: -2 }],
          note: Centre one under each pair of eyes.,
        }
  - name: Inner arch
    rows: |
      With B, ch 9, join with sl st to form a ring.
      Rnd 1: sc in each ch around (9)
      Rnds 2-20: sc in each st around (9)
    shape: stuffed
    direction: up
    attach: { to: Cloud base, by: ends, at: { round: [14, 25], side: top }, note: Each arch has one end on each cloud. }
  - name: Middle arch
    rows: |
      With C, ch 9, join with sl st to form a ring.
      Rnd 1: sc in each ch around (9)
      Rnds 2-30: sc in each st around (9)
    shape: stuffed
    direction: up
    attach: { to: Cloud base, by: ends, at: { round: [10, 29], side: top } }
  - name: Outer arch
    rows: |
      With D, ch 9, join with sl st to form a ring.
      Rnd 1: sc in each ch around (9)
      Rnds 2-42: sc in each st around (9)
    shape: stuffed
    direction: up
    attach:
      {
        to: Cloud base,
        by: ends,
        at: { round: [6, 33], side: top },
        note: Then sew each arch to its neighbour along its whole length.,
      }
finishing:
  - Go over every seam a second time and bury the ends deep inside. Check the toy before each use, and keep it out of the cot.
view: { background: sky, elevation: 8, azimuth: 8 }
