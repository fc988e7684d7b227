title: Slipway Barrel Bag
description: A small holdall in sailor stripes, with round red ends and two carrying handles. The barrel is worked flat, so the zip goes in between two straight edges.
difficulty: intermediate
access: pro
published: 2026-08-31
yarn: { weight: 5, fiber: cotton cord }
hookMm: 4.5
colors: { A: navy, B: cream, C: red, D: toffee }
stitchMultiple: { multiple: 8, offset: 5 }
notions: ['Zip, 28 cm', Sewing needle and thread]
notes:
  - The ch 1 at the start of a row or round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The rows run along the length of the barrel. Work over the unused yarn, which stiffens the bag, and change colour in the last yarn over of the stitch before.
pieces:
  - name: Barrel
    rows: |
      With C, ch 45.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (44)
      Rows 2-53: Ch 1, [hdc 4 in A, hdc 4 in B] 5 times, hdc 4 in A, turn. (44)
      Row 54: With C, ch 1, sc in each st across. (44)
    shape: tube
    depth: 1
    direction: right
    facing: down
    note: First backstitch the zip between the last row and the starting edge, leaving 2 stitches free at each end. Sew those free stitches together to complete the tube, and stand it on one end.
  - name: End panel
    rows: |
      Rnd 1: With C, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st, hdc 2] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 9 times, join. (63)
      Rnd 8: Ch 1, [hdc 3, 2 hdc in next st, hdc 3] 9 times, join. (72)
      Rnd 9: With D, ch 1, sc in back loop only of each st around, join. (72)
      Rnd 10: Ch 1, sc in each st around, join. (72)
    shape: firm
    attach:
      {
        to: Barrel,
        at: [{ landmark: start }, { landmark: end }],
        note: 'Sew the last round of each to the row ends all the way round, so that it closes the barrel.',
      }
  - name: Handle stay
    rows: |
      With D, ch 29.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (28)
      Rows 2-3: Ch 1, sc in each st across, turn. (28)
    attach:
      {
        to: Barrel,
        by: face,
        at: [{ landmark: center, side: front, rise: 8 }, { landmark: center, side: back, rise: 8 }],
        note: 'First lay the barrel on its side, with the zip on top. They lie parallel to the zip, and spread the pull of the handles.',
      }
  - name: Handle
    rows: |
      With D, ch 57.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (56)
      Row 2: Ch 1, sc in each st across, turn. (56)
      Row 3: Ch 1, sc in each st across. (56)
    direction: up
    attach: { to: Handle stay, by: ends, at: { row: 2, apart: 22 } }
view: { azimuth: 28, elevation: 22, background: butter }
