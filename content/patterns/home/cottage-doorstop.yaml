title: Cottage Doorstop
description: A square whitewashed cottage with a tiled roof, a chimney and a blue front door. A bag of gravel in the base gives it the weight to hold a door open.
difficulty: easy
access: pro
published: 2026-01-12
yarn: { weight: 5, fiber: cotton }
hookMm: 4.5
colors: { A: cream, B: terracotta, C: denim, D: sunflower }
notions:
  [
    'Clean, dry gravel, 1.5 kg, sealed in a strong bag',
    Square of stiff card for the base,
    'Extra stuffing for the walls and roof, about 80 g',
  ]
notes:
  - The 3-sc groups make the corners. Mark the middle stitch of each, and keep the corners in line from round to round.
pieces:
  - name: House
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: [sc 5, 3 sc in next st, sc 4] x 4 (48)
      Rnd 7: [sc 6, 3 sc in next st, sc 5] x 4 (56)
      Rnd 8: [sc 7, 3 sc in next st, sc 6] x 4 (64)
      Rnd 9: [sc 8, 3 sc in next st, sc 7] x 4 (72)
      Rnd 10: sc in back loop only of each st around (72)
      Rnds 11-28: sc in each st around (72)
      Put the card in the base, stand the bag of gravel on it and pack stuffing around the bag.
    shape: firm
  - name: Roof
    rows: |
      Rnd 1: With B, ch 1, 8 hdc in a magic ring (8)
      Rnd 2: [hdc, 3 hdc in next st] x 4 (16)
      Rnd 3: Working in back loops only, [hdc 2, 3 hdc in next st, hdc] x 4 (24)
      Rnd 4: Working in back loops only, [hdc 3, 3 hdc in next st, hdc 2] x 4 (32)
      Rnd 5: Working in back loops only, [hdc 4, 3 hdc in next st, hdc 3] x 4 (40)
      Rnd 6: Working in back loops only, [hdc 5, 3 hdc in next st, hdc 4] x 4 (48)
      Rnd 7: Working in back loops only, [hdc 6, 3 hdc in next st, hdc 5] x 4 (56)
      Rnd 8: Working in back loops only, [hdc 7, 3 hdc in next st, hdc 6] x 4 (64)
      Rnd 9: Working in back loops only, [hdc 8, 3 hdc in next st, hdc 7] x 4 (72)
      Rnd 10: Working in back loops only, [hdc 9, 3 hdc in next st, hdc 8] x 4 (80)
      Rnd 11: Working in back loops only, [hdc 10, 3 hdc in next st, hdc 9] x 4 (88)
    shape: firm
    attach:
      {
        to: House,
        at: { round: 28 },
        note: 'Line up the corners, stitch into the underside of Rnd 9 so that the eaves overhang, and stuff the roof before you close the seam.',
      }
  - name: Chimney
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: With A, sc in back loop only of each st around (10)
      Rnds 4-7: sc in each st around (10)
    shape: stuffed
    direction: up
    attach: { to: Roof, at: { round: [5, 7], side: right } }
  - name: Door
    rows: |
      With C, ch 6.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (5)
      Rows 2-8: Ch 1, sc in each st across, turn. (5)
      Row 9: Ch 1, dec, sc, dec. (3)
    attach: { to: House, by: face, at: { round: [11, 18], side: front } }
    details:
      - { kind: embroidery, name: doorknob, shape: knot, size: 0.9, color: D, at: { row: 4, offset: 1.3 } }
  - name: Window
    rows: |
      With D, ch 5.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (4)
      Rows 2-4: Ch 1, sc in each st across, turn. (4)
    attach:
      {
        to: House,
        by: face,
        at: [{ round: [21, 24], apart: 9 }, { round: [18, 21], side: sides }],
        note: 'The first pair goes above the door, and the second on the side walls.',
      }
    details:
      - {
          kind: embroidery,
          name: glazing bars,
          shape: [[[-1.8, 0], [1.8, 0]], [[0, -1.7], [0, 1.7]]],
          color: C,
          at: center,
          note: One upright bar and one across divide the window into four panes.,
        }
view: { azimuth: 26, elevation: 14, background: sage }
