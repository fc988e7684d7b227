title: Bandit the Prowling Raccoon
description: A raccoon on all fours with a thick ringed tail and a black mask. The mask and white brows are worked into the head in three colours.
difficulty: intermediate
access: pro
published: 2026-10-26
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: grey, B: charcoal, C: white }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest. The increases of Rnd 9 arch the back, so they go on top.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-8: sc in each st around (30)
      Rnd 9: sc 8, [sc, inc] x 6, sc 10 (36)
      Rnds 10-16: sc in each st around (36)
      Rnd 17: [sc 2, dec, sc 2] x 6 (30)
      Rnd 18: [sc 3, dec] x 6 (24)
      Rnd 19: [sc 2, dec] x 6 (18)
      Rnd 20: [sc, dec] x 6 (12)
      Rnd 21: dec x 6 (6)
    direction: front
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-9: sc in each st around (42)
      Rnd 10: [sc 9, inc x 3, sc 9] x 2 (48)
      Rnd 11: sc 16 in A, sc 6 in C, sc 4 in A, sc 6 in C, sc 16 in A (48)
      Rnd 12: sc 15 in A, sc 2 in C, sc 6 in B, sc 2 in A, sc 6 in B, sc 2 in C, sc 15 in A (48)
      Rnd 13: sc 13 in A, sc in C, sc 9 in B, sc 2 in A, sc 9 in B, sc in C, sc 13 in A (48)
      Rnds 14-15: sc 12 in A, sc 11 in B, sc 2 in A, sc 11 in B, sc 12 in A (48)
      Rnd 16: sc 12 in A, sc 3 in C, sc 6 in B, sc 6 in C, sc 6 in B, sc 3 in C, sc 12 in A (48)
      Rnd 17: With A, sc 3, dec, sc 6, dec; with C, sc 6, dec, sc 6, dec, sc 6; with A, dec, sc 6, dec, sc 3 (42)
      Rnd 18: With A, sc 2, dec, sc 5, dec, sc; with C, sc 4, dec, sc 5, dec, sc 5; with A, dec, sc 5, dec, sc 3 (36)
      Rnd 19: With A, [sc 2, dec] x 9 (27)
      Rnd 20: [sc, dec] x 9 (18)
      Rnd 21: dec x 9 (9)
    attach:
      {
        to: Body,
        at: { round: [2, 4], side: top },
        by: side,
        sink: 0.5,
        note: The mask looks forwards and a little to the right.,
      }
    facing: [0.7, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 13, apart: 8 } }
      - { kind: embroidery, shape: happyEye, name: eye rims, size: 2.2, color: C, at: { round: 13, apart: 8 } }
  - name: Snout
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: With C, [sc, inc] x 3 (9)
      Rnd 3: [sc 2, inc] x 3 (12)
      Rnd 4: [sc 3, inc] x 3 (15)
    attach: { to: Head, at: { round: [14, 18] }, note: 'Sew it on by the open end, centred between the eyes.' }
  - name: Ear
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: With C, inc, sc, inc; with B, sc, inc; with C, sc, inc, sc (12)
      Rnds 4-5: sc 4 in C, sc 4 in B, sc 4 in C (12)
    attach: { to: Head, at: { round: [4, 8], apart: 17 }, sink: -0.4, note: The dark side faces forwards. }
    shape: flattened
    cup: 0.5
    facing: [0.7, 0, 1]
  - name: Leg
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-5: sc in each st around (10)
      Rnd 6: With A, [sc 2, inc, sc 2] x 2 (12)
      Rnds 7-8: sc in each st around (12)
    attach: { to: Body, at: [{ round: [5, 8], side: bottom, apart: 7 }, { round: [14, 17], side: bottom, apart: 8 }] }
    direction: [0.1, -1, 0]
  - name: Tail
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: [sc 2, inc, sc 2] x 3 (18)
      Rnds 5-6: With A, sc in each st around (18)
      Rnds 7-8: With B, sc in each st around (18)
      Rnds 9-10: With A, sc in each st around (18)
      Rnds 11-12: With B, sc in each st around (18)
      Rnd 13: With A, [sc 2, dec, sc 2] x 3 (15)
      Rnd 14: sc in each st around (15)
      Rnd 15: With B, [sc 3, dec] x 3 (12)
      Rnd 16: sc in each st around (12)
    attach: { to: Body, at: { round: [18, 20], side: top } }
    direction: [0.3, 0.35, -1]
    bend: { degrees: 44, toward: up }
view: { background: peach, azimuth: 48, elevation: 10 }
