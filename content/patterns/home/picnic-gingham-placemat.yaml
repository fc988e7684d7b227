title: Picnic Gingham Placemat
description: A checked placemat in three shades, with a small scalloped border. The mid tone runs through every row, which gives the look of woven gingham.
difficulty: intermediate
access: free
published: 2026-11-23
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: cherry, B: pink, C: white }
stitchMultiple: { multiple: 8, offset: 5 }
notes:
  - The chains at the start of a row do not count as a stitch. Work over the unused colour. Change colour on the last pull-through of the stitch before.
pieces:
  - name: Placemat
    rows: |
      With A, ch 69.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (68)
      Rows 2-4: Ch 1, [hdc 4 in A, hdc 4 in B] 8 times, hdc 4 in A, turn. (68)
      Rows 5-7: Ch 1, [hdc 4 in B, hdc 4 in C] 8 times, hdc 4 in B, turn. (68)
      Rows 8-31: Repeat Rows 2-7. (68)
      Rows 32-34: Repeat Row 2. (68)
  - name: Border
    rows: |
      With the right side facing, join A at a corner. In Rnd 1, put 68 stitches along each long edge, 44 along each short edge and 2 more in each corner.
      Rnd 1: Ch 1, work 232 sc evenly around the edge, join. (232)
      Rnd 2: With C, ch 1, [sc in next st, skip 1 st, 5 hdc in next st, skip 1 st] 58 times, join. (348)
    attach: { to: Placemat, along: all }
view: { pose: lying, background: sage }
