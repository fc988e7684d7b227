title: Big Yellow Pencil Case
description: A pencil case in the shape of a stubby pencil, from its dark point to its pink rubber. The ridged barrel is worked flat, so the zip goes in between two straight, dark edges.
difficulty: intermediate
access: pro
published: 2026-08-31
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: sunflower, B: sand, C: charcoal, D: pink, E: silver }
stitchMultiple: { multiple: 1, offset: 1 }
notions: ['Zip, 18 cm', Sewing needle and thread]
notes:
  - The chains at the start of a row do not count as a stitch. The rows run along the length of the barrel.
pieces:
  - name: Barrel
    rows: |
      With C, ch 39.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (38)
      Rows 2-4: With A, ch 1, hdc in each st across, turn. (38)
      Row 5: Ch 1, hdc in back loop only of each st across, turn. (38)
      Rows 6-29: Repeat Rows 2-5. (38)
      Row 30: With C, ch 1, sc in each st across. (38)
    shape: tube
    depth: 1
    direction: right
    facing: back
    note: Sew only the 2 stitches at each end of this seam, and backstitch the zip into the gap between them.
  - name: Point
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: With B, [sc 4, inc] x 3 (18)
      Rnd 7: [sc 5, inc] x 3 (21)
      Rnd 8: [sc 6, inc] x 3 (24)
      Rnd 9: [sc 7, inc] x 3 (27)
      Rnd 10: [sc 8, inc] x 3 (30)
      Rnd 11: [sc 9, inc] x 3 (33)
      Rnd 12: [sc 10, inc] x 3 (36)
      Rnd 13: [sc 8, inc] x 4 (40)
    shape: firm
    attach: { to: Barrel, at: end, note: 'Either end will do. Leave the point empty, so that long pencils fit.' }
  - name: Rubber
    rows: |
      Rnd 1: With D, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 7, inc] x 4 (36)
      Rnd 6: [sc 8, inc] x 4 (40)
      Rnds 7-11: sc in each st around (40)
      Rnds 12-15: With E, sc in back loop only of each st around (40)
    shape: firm
    attach:
      {
        to: Barrel,
        at: start,
        note: Its last round meets the other open end of the barrel all the way around. Do not stuff it.,
      }
view: { azimuth: -28, elevation: 24, background: sky }
