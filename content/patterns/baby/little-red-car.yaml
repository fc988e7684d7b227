title: Little Red Car Soft Toy
description: A squashy round-roofed car that is light enough for a baby to grab and throw. Its wheels and windows are crocheted and sewn on, so there is nothing hard on it.
difficulty: easy
access: pro
published: 2026-12-07
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: red, B: ice, C: charcoal, D: butter }
pieces:
  - name: Body
    rows: |
      With A, ch 13.
      Rnd 1: Sc in 2nd ch from hook, sc in next 10 ch, 3 sc in last ch, working along the other side of the chain, sc in next 10 ch, 2 sc in last ch (26)
      Rnd 2: inc, sc 10, inc x 3, sc 10, inc x 2 (32)
      Rnd 3: sc, inc, sc 10, [sc, inc] x 3, sc 10, [sc, inc] x 2 (38)
      Rnd 4: sc 2, inc, sc 10, [sc 2, inc] x 3, sc 10, [sc 2, inc] x 2 (44)
      Rnd 5: sc 3, inc, sc 10, [sc 3, inc] x 3, sc 10, [sc 3, inc] x 2 (50)
      Rnd 6: sc 4, inc, sc 10, [sc 4, inc] x 3, sc 10, [sc 4, inc] x 2 (56)
      Rnd 7: sc 5, inc, sc 10, [sc 5, inc] x 3, sc 10, [sc 5, inc] x 2 (62)
      Rnd 8: sc in back loop only of each st around (62)
      Rnds 9-13: sc in each st around (62)
      The next three rounds shape the bonnet.
      Rnd 14: sc 19, [dec, sc] x 6, sc 25 (56)
      Rnd 15: sc 20, dec x 4, sc 28 (52)
      Rnd 16: sc 18, dec x 4, sc 26 (48)
      Rnds 17-20: sc in each st around (48)
      Rnd 21: [sc 6, dec] x 6 (42)
      Rnd 22: [sc 5, dec] x 6 (36)
      Rnd 23: [sc 2, dec] x 9 (27)
      Rnd 24: [sc, dec] x 9 (18)
      Rnd 25: dec x 9 (9)
    shape: stuffed
    details:
      - {
          kind: embroidery,
          name: headlamps,
          shape: oval,
          size: 2.4,
          color: D,
          at: { round: 12, side: front, apart: 7 },
        }
      - { kind: embroidery, shape: smile, size: 3.5, at: { round: 10, side: front } }
  - name: Wheel
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: With C, inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in back loop only of each st around (18)
    shape: stuffed
    attach:
      to: Body
      at: [{ round: [8, 10], side: sides, offset: 5 }, { round: [8, 10], side: sides, offset: -5 }]
      sink: -1.2
    direction: right
  - name: Side window
    rows: |
      With B, ch 5.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (4)
      Rows 2-3: Ch 1, sc in each st across, turn. (4)
    attach: { to: Body, by: face, at: { round: [17, 20], side: sides, apart: 5, offset: -1 } }
  - name: Windscreen
    rows: |
      With B, ch 10.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (9)
      Rows 2-3: Ch 1, sc in each st across, turn. (9)
    attach: { to: Body, by: face, at: { round: [18, 20], side: front } }
finishing:
  - Go over every seam a second time and bury the ends deep inside. Check the toy before each use, and keep it out of the cot.
view: { azimuth: 58, background: butter }
