title: Tansy the Patchwork Tortoise
description: A tortoise with a high domed shell covered in seven two-colour plates. She stretches her neck out from under a crocheted rim.
difficulty: easy
access: pro
published: 2026-05-18
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: forest, B: pistachio, C: mustard, D: terracotta }
notes:
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Shell
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc in each st around (42)
      Rnd 9: [sc 3, inc, sc 3] x 6 (48)
      Rnd 10: sc in each st around (48)
      Rnd 11: [sc 7, inc] x 6 (54)
      Rnd 12: sc in each st around (54)
      Rnd 13: [sc 4, inc, sc 4] x 6 (60)
      Rnds 14-16: sc in each st around (60)
      Rnd 17: With B, working in back loops only, [sc 4, dec, sc 4] x 6 (54)
      Rnd 18: [sc 2, dec, sc 2] x 9 (45)
      Rnd 19: [sc 3, dec] x 9 (36)
      Rnd 20: [sc 2, dec] x 9 (27)
      Rnd 21: [sc, dec] x 9 (18)
      Rnd 22: dec x 9 (9)
  - name: Rim
    rows: |
      Hold the shell upside down and join C to any free loop of Rnd 16.
      Rnd 1: Working in the front loops of Rnd 16, ch 1, [hdc 4, 2 hdc in next st] x 12, join. (72)
    attach: { to: Shell, at: { round: 17 }, worked: true }
  - name: Plate
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With C, [sc, 3 sc in next st] x 6 (24)
    attach: { to: Shell, at: [{ landmark: start }, { round: [8, 13], around: 6 }], by: face }
    shape: flat
  - name: Head
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-10: sc in each st around (30)
      Rnd 11: [sc 3, dec] x 6 (24)
      Rnd 12: [sc 2, dec] x 6 (18)
      Rnd 13: [sc 2, dec, sc 2] x 3 (15)
      Rnds 14-20: sc in each st around (15)
    attach:
      {
        to: Shell,
        at: { round: [16, 18], side: front },
        note: 'Weave the yarn along the top of the neck and pull until it curves up, with the face looking forwards.',
      }
    direction: [0, 0.35, 1]
    facing: [0.3, -1, 0.35]
    bend: { degrees: 70, toward: up }
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 6, apart: 7 } }
      - { kind: embroidery, shape: smile, size: 3, at: { round: 8 } }
  - name: Leg
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: sc in back loop only of each st around (14)
      Rnds 4-9: sc in each st around (14)
    attach:
      {
        to: Shell,
        at: [{ round: [17, 19], side: front, apart: 16 }, { round: [17, 19], side: back, apart: 13 }],
        sink: -1.2,
      }
    direction: [0.25, -1, 0]
    details:
      - { kind: embroidery, shape: toes, color: A, size: 1.5, at: { round: 4, side: front } }
  - name: Tail
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: sc in each st around (8)
    attach: { to: Shell, at: { round: 17, side: back } }
    direction: back
view: { background: peach, azimuth: 52, elevation: 12 }
