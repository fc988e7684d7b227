title: Tango the Toucan
description: An upright toucan with a yellow bib and a banded bill as big as his head. His head and body are one piece, propped up by a square tail.
difficulty: intermediate
access: pro
published: 2026-06-29
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: black, B: lemon, C: orange, D: lime, E: turquoise, F: red }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      Start at the top of the head. The yellow bib marks the front.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: With A, sc 2, inc, sc 4, inc, sc; with B, sc 3, inc, sc 4, inc, sc 3; with A, sc, inc, sc 4, inc, sc 2 (36)
      Rnds 7-12: sc 8 in A, sc 20 in B, sc 8 in A (36)
      Rnds 13-14: sc 10 in A, sc 16 in B, sc 10 in A (36)
      Rnd 15: With A, sc 5, inc, sc 6; with B, sc 5, inc, sc 6; with A, sc 5, inc, sc 6 (39)
      Rnd 16: With A, sc 6, inc, sc 8; with B, sc 4, inc, sc 4; with A, sc 8, inc, sc 6 (42)
      Rnd 17: sc 18 in A, sc 6 in B, sc 18 in A (42)
      Rnds 18-23: With A, sc in each st around (42)
      Rnd 24: [sc 5, dec] x 6 (36)
      Rnd 25: [sc 2, dec, sc 2] x 6 (30)
      Rnd 26: [sc 3, dec] x 6 (24)
      Rnd 27: [sc 2, dec] x 6 (18)
      Rnd 28: [sc, dec] x 6 (12)
      Rnd 29: dec x 6 (6)
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 8, apart: 14 } }
  - name: Bill
    rows: |
      Stuff the bill only lightly as you go, so that he does not tip forwards.
      Rnd 1: With F, 4 sc in a magic ring (4)
      Rnd 2: inc x 3, sc (7)
      Rnd 3: sc, [inc, sc] x 3 (10)
      Rnd 4: With C, [sc 2, inc] x 3, sc (13)
      Rnd 5: [sc 3, inc] x 3, sc (16)
      Rnd 6: sc in each st around (16)
      Rnd 7: [sc 7, inc] x 2 (18)
      Rnds 8-9: sc in each st around (18)
      Rnd 10: With D, [sc 4, inc, sc 4] x 2 (20)
      Rnds 11-13: sc in each st around (20)
      Rnd 14: With E, sc in each st around (20)
    attach: { to: Body, at: { round: [6, 11], side: front } }
    direction: [0, 0.25, 1]
    bend: { degrees: 40, toward: down }
    depth: 0.7
    facing: right
  - name: Wing
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: [sc 2, inc] x 4 (16)
      Rnd 5: [sc 3, inc] x 4 (20)
      Rnds 6-10: sc in each st around (20)
      Rnd 11: [sc 2, dec] x 5 (15)
      Rnd 12: [sc, dec] x 5 (10)
      Rnd 13: dec x 5 (5)
    attach: { to: Body, at: { round: [16, 21], side: sides, offset: -1 }, by: side, sink: -0.3 }
    shape: flattened
    direction: [0.12, -1, -0.6]
    facing: right
  - name: Tail
    rows: |
      With F, ch 6.
      Rnd 1: Sc in 2nd ch from hook, sc in next 3 ch, 3 sc in last ch, working along the other side of the chain, sc in next 3 ch, 2 sc in last ch (12)
      Rnd 2: sc in each st around (12)
      Rnds 3-6: With A, sc in each st around (12)
      Rnd 7: [sc 2, dec, sc 2] x 2 (10)
      Rnds 8-9: sc in each st around (10)
    attach: { to: Body, at: { round: [22, 24], side: back } }
    shape: flattened
    direction: [0, -0.5, -1]
  - name: Foot
    rows: |
      Rnd 1: With E, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-4: sc in each st around (10)
      Rnd 5: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: [25, 26], side: front, apart: 6 }, sink: -0.5 }
    direction: [0.2, -0.3, 1]
    plural: Feet
    details:
      - { kind: embroidery, shape: toes, size: 1.5, at: start }
view: { background: peach, azimuth: 55, elevation: 8 }
