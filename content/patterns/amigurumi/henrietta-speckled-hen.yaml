title: Henrietta the Speckled Hen
description: A broody hen settled low on her round body, with a red comb and a fan of tail feathers. Single stitches of white are dotted through the grey as you work.
difficulty: easy
access: pro
published: 2026-03-23
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: slate, B: white, C: red, D: sunflower }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
pieces:
  - name: Body
    rows: |
      The body is worked from the breast to the tail. The decreases in Rnds 17 to 20 go underneath and tip the tail up.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 5 in A, sc in B] x 7 (42)
      Rnd 9: With A, sc in each st around (42)
      Rnd 10: [sc 2 in A, sc in B, sc 3 in A] x 7 (42)
      Rnd 11: With A, sc in each st around (42)
      Rnd 12: [sc 5 in A, sc in B] x 7 (42)
      Rnd 13: With A, sc in each st around (42)
      Rnd 14: [sc 2 in A, sc in B, sc 3 in A] x 7 (42)
      Rnd 15: With A, sc in each st around (42)
      Rnd 16: [sc 5 in A, sc in B] x 7 (42)
      Rnd 17: With A, [dec, sc] x 3, sc 24, [sc, dec] x 3 (36)
      Rnd 18: [dec, sc] x 3, sc 18, [sc, dec] x 3 (30)
      Rnd 19: [dec, sc] x 3, sc 12, [sc, dec] x 3 (24)
      Rnd 20: [dec, sc] x 3, sc 6, [sc, dec] x 3 (18)
      Rnd 21: [sc, dec] x 6 (12)
      Rnd 22: dec x 6 (6)
    direction: front
  - name: Head
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 7, inc] x 3 (27)
      Rnds 6-10: sc in each st around (27)
      Rnd 11: [sc 4, inc, sc 4] x 3 (30)
      Rnd 12: sc in each st around (30)
      Rnd 13: [sc 2 in B, sc in A] x 10 (30)
      Rnd 14: With A, sc in each st around (30)
    attach: { to: Body, at: { round: [3, 11], side: top }, sink: 0.6 }
    direction: [0, 1, 0.25]
    facing: [0.5, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 6, apart: 7 } }
  - name: Beak
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
    attach: { to: Head, at: { round: [6, 8] }, note: 'Sew it on by the open end, centred between the eyes.' }
  - name: Comb lobe
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnds 2-3: sc in each st around (6)
    attach: { to: Head, at: [{ landmark: start }, { round: 3, side: front }, { round: 3, side: back }], sink: -0.3 }
  - name: Wattle
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: sc in each st around (6)
      Rnd 3: [sc, dec] x 2 (4)
    attach: { to: Head, at: { round: 9, apart: 1.5 } }
    direction: [0, -1, 0.6]
    shape: flattened
  - name: Wing
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: [sc 2, inc, sc 2] x 3 (18)
      Rnds 7-9: sc in each st around (18)
      Rnd 10: [sc, dec] x 6 (12)
      Rnd 11: dec x 6 (6)
    attach: { to: Body, at: { round: [9, 15], side: sides }, by: side, sink: -0.3 }
    shape: flattened
    direction: [0.15, 0.2, -1]
    facing: right
  - name: Tail feather
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-5: sc in each st around (10)
      Rnd 6: [sc 3, dec] x 2 (8)
      Rnd 7: [sc 2, dec] x 2 (6)
    attach:
      {
        to: Body,
        at: [{ round: 18, side: top }, { round: 20, side: top }, { round: 22, side: top }],
        note: Set them edge to edge like a fan.,
      }
    shape: flattened
    facing: right
view: { background: butter, azimuth: 62, elevation: 10 }
