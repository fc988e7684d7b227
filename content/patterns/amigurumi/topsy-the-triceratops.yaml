title: Topsy the Triceratops
description: A stocky triceratops with three horns and a scalloped frill in a second colour. Her body and tail are a single tapering piece.
difficulty: intermediate
access: pro
published: 2026-09-14
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: coral, B: plum, C: cream }
pieces:
  - name: Body
    rows: |
      The body is worked from the chest to the tip of the tail. The decreases in Rnds 18 and 20 go on top.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-16: sc in each st around (42)
      Rnd 17: [sc 5, dec] x 6 (36)
      Rnd 18: sc 8, [sc, dec] x 6, sc 10 (30)
      Rnd 19: sc in each st around (30)
      Rnd 20: sc 5, [sc, dec] x 6, sc 7 (24)
      Rnd 21: sc in each st around (24)
      Rnd 22: [sc 3, dec, sc 3] x 3 (21)
      Rnd 23: [sc 5, dec] x 3 (18)
      Rnd 24: sc in each st around (18)
      Rnd 25: [sc 2, dec, sc 2] x 3 (15)
      Rnd 26: [sc 3, dec] x 3 (12)
      Rnd 27: sc in each st around (12)
      Rnd 28: [sc 2, dec] x 3 (9)
      Rnd 29: sc in each st around (9)
      Rnd 30: [sc, dec] x 3 (6)
    direction: front
    details:
      - {
          kind: embroidery,
          shape: oval,
          name: spots,
          size: 1.5,
          color: B,
          at: { round: [10, 22], side: top, scatter: 9 },
        }
  - name: Head
    rows: |
      The head is worked from the beak, with the increases of Rnd 6 on top.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 5, inc] x 3 (21)
      Rnd 5: [sc 3, inc, sc 3] x 3 (24)
      Rnd 6: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnd 7: [sc 2, inc, sc 2] x 6 (36)
      Rnds 8-11: sc in each st around (36)
      Rnd 12: sc in back loop only of each st around (36)
      Rnd 13: [sc 2, dec, sc 2] x 6 (30)
      Rnd 14: [sc 3, dec] x 6 (24)
      Rnd 15: [sc 2, dec] x 6 (18)
      Rnd 16: [sc, dec] x 6 (12)
      Rnd 17: dec x 6 (6)
    attach: { to: Body, at: { round: [3, 5], side: top }, by: side, sink: 0.2, note: Keep the frill clear of the seam. }
    direction: [0.3, -0.1, 1]
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 7, side: top, apart: 12 } }
      - { kind: embroidery, shape: smile, size: 3.5, at: { landmark: start, rise: -0.8 } }
  - name: Frill
    rows: |
      With the face towards you, join B to a free loop of Rnd 11 under the chin. Keep the slip stitches loose, so that you can work into them.
      Rnd 1: With B, working in the front loops of Rnd 11, sl st 6, sc 3, [hdc 2, 2 hdc in next st] x 6, sc 3, sl st 6 (42)
      Rnd 2: sl st 6, sc 3, [dc, 2 dc in next st] x 12, sc 3, sl st 6 (54)
      Rnd 3: With C, sl st 9, [sc, skip 1 st, 5 hdc in next st, skip 1 st] x 9, sl st 9 (72)
    attach: { to: Head, at: { round: 12 }, worked: true }
    shape: firm
  - name: Brow horn
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: sc in each st around (4)
      Rnd 3: [sc, inc] x 2 (6)
      Rnds 4-5: sc in each st around (6)
      Rnd 6: [sc 2, inc] x 2 (8)
      Rnd 7: sc in each st around (8)
    attach: { to: Head, at: { round: [9, 10], side: top, apart: 6 } }
    direction: [0.25, 1, 0.8]
  - name: Nose horn
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: sc in each st around (6)
      Rnd 4: [sc 2, inc] x 2 (8)
    attach: { to: Head, at: { round: [3, 4], side: top } }
    direction: [0, 1, 0.6]
  - name: Leg
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: sc in back loop only of each st around (16)
      Rnds 4-8: sc in each st around (16)
    attach:
      { to: Body, at: [{ round: [7, 10], side: bottom, apart: 10 }, { round: [15, 18], side: bottom, apart: 10 }] }
    direction: [0.1, -1, 0]
    details:
      - { kind: embroidery, shape: toes, color: C, size: 1.5, at: { round: 4, side: front } }
view: { background: sky, azimuth: 52, elevation: 10 }
