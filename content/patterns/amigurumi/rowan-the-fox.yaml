title: Rowan the Fox with a Bushy Tail
description: A slim sitting fox with white cheeks, dark stockings and a brush almost as big as his body. The head is worked from the nose in two colours.
difficulty: intermediate
access: free
published: 2026-09-28
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: orange, B: white, C: chocolate }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the base up. The white bib marks the front.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-10: sc in each st around (36)
      Rnd 11: [sc 5, dec, sc 5] x 3 (33)
      Rnd 12: sc 15 in A, sc 3 in B, sc 15 in A (33)
      Rnd 13: sc 14 in A, sc 5 in B, sc 14 in A (33)
      Rnd 14: With A, sc 4, dec, sc 7; with B, sc 2, dec, sc 3; with A, sc 6, dec, sc 5 (30)
      Rnd 15: sc 11 in A, sc 8 in B, sc 11 in A (30)
      Rnd 16: With A, sc 4, dec, sc 4; with B, sc 4, dec, sc 4; with A, sc 4, dec, sc 4 (27)
      Rnd 17: sc 9 in A, sc 9 in B, sc 9 in A (27)
      Rnd 18: With A, sc 3, dec, sc 3; with B, sc 4, dec, sc 5; with A, sc 2, dec, sc 4 (24)
      Rnd 19: sc 7 in A, sc 10 in B, sc 7 in A (24)
      Rnd 20: With A, sc 3, dec, sc 2; with B, sc 4, dec, sc 4; with A, sc 2, dec, sc 3 (21)
      Rnd 21: With A, sc 2, dec, sc 2; with B, sc 3, dec, sc 4; with A, sc, dec, sc 3 (18)
  - name: Head
    rows: |
      The head is worked from the nose, with the orange side on top.
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: [sc 2, inc] x 2 (8)
      Rnd 3: With B, sc, inc; with A, sc 3, inc; with B, sc 2 (10)
      Rnd 4: With B, sc 2, inc; with A, sc 4; with B, inc, sc 2 (12)
      Rnd 5: With B, inc, sc, inc, sc; with A, inc, sc, inc, sc; with B, inc, sc, inc, sc (18)
      Rnd 6: With B, sc, inc, sc 2, inc, sc; with A, sc, inc, sc 2, inc, sc; with B, sc, inc, sc 2, inc, sc (24)
      Rnd 7: With B, sc, inc, sc 3, inc, sc; with A, sc 2, inc, sc 3, inc, sc 3; with B, inc, sc 3, inc, sc 2 (30)
      Rnd 8: With B, sc 2, inc, sc 4, inc; with A, [sc 4, inc] x 3; with B, sc 4, inc, sc 2 (36)
      Rnd 9: With B, sc 2, inc, sc 5, inc; with A, [sc 5, inc] x 3; with B, sc 5, inc, sc 3 (42)
      Rnd 10: With B, sc 3, inc, sc 6; with A, inc, [sc 6, inc] x 3; with B, sc 6, inc, sc 3 (48)
      Rnd 11: sc 10 in B, sc 28 in A, sc 10 in B (48)
      Rnds 12-15: With A, sc in each st around (48)
      Rnd 16: [sc 3, dec, sc 3] x 6 (42)
      Rnd 17: [sc 5, dec] x 6 (36)
      Rnd 18: [sc 2, dec, sc 2] x 6 (30)
      Rnd 19: [sc 3, dec] x 6 (24)
      Rnd 20: [sc 2, dec] x 6 (18)
      Rnd 21: [sc, dec] x 6 (12)
      Rnd 22: dec x 6 (6)
    attach: { to: Body, by: side, ownRound: 13 }
    direction: [0, -0.12, 1]
    depth: 0.82
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 7, side: top, apart: 9 } }
  - name: Ear
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: With A, [sc 2, inc] x 3 (12)
      Rnd 5: With A, sc, inc, sc 3; with B, inc, sc; with A, sc 2, inc, sc 2 (15)
      Rnd 6: With A, sc 2, inc, sc 3; with B, sc, inc, sc; with A, sc 3, inc, sc 2 (18)
      Rnds 7-8: sc 7 in A, sc 4 in B, sc 7 in A (18)
    attach: { to: Head, at: { round: [12, 14], side: top, apart: 12 }, note: The white patch faces forwards. }
    shape: flattened
    cup: 0.5
    direction: [0.45, 1, 0]
  - name: Front leg
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc in each st around (10)
      Rnd 4: [sc 3, dec] x 2 (8)
      Rnds 5-7: sc in each st around (8)
      Rnds 8-11: With A, sc in each st around (8)
      Rnd 12: [sc 2, dec] x 2 (6)
    attach: { to: Body, at: { round: [15, 17], side: front, apart: 7 } }
    direction: [-0.03, -1, 0.4]
  - name: Back paw
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-5: sc in each st around (10)
    attach: { to: Body, at: { round: [5, 7], side: front, apart: 13 } }
    direction: [0.6, -0.1, 0.8]
  - name: Tail
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc, inc] x 6 (18)
      Rnd 6: [sc 5, inc] x 3 (21)
      Rnd 7: [sc 3, inc, sc 3] x 3 (24)
      Rnd 8: [sc in A, sc 3 in B] x 6 (24)
      Rnd 9: [sc 2 in A, sc in B, sc in A] x 6 (24)
      Rnds 10-13: With A, sc in each st around (24)
      Rnd 14: [sc 3, dec, sc 3] x 3 (21)
      Rnd 15: sc in each st around (21)
      Rnd 16: [sc 5, dec] x 3 (18)
      Rnd 17: [sc 2, dec, sc 2] x 3 (15)
      Rnd 18: [sc 3, dec] x 3 (12)
      Rnd 19: sc in each st around (12)
      Rnd 20: [sc 2, dec, sc 2] x 2 (10)
    attach: { to: Body, at: { round: [6, 9], side: right, offset: -2 } }
    direction: [1, 0.1, -0.1]
    bend: { degrees: 75, toward: up }
view: { background: sage, azimuth: 14, elevation: 10 }
