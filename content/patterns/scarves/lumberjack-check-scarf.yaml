title: Lumberjack Check Scarf
description: Red, black and the burgundy between them make a buffalo check that looks woven. Only two yarns are in use in any row, and a dark fringe finishes the ends.
difficulty: intermediate
access: pro
published: 2026-11-16
yarn: { weight: 4, fiber: wool-blend }
hookMm: 5.5
colors: { A: burgundy, B: black, C: red }
stitchMultiple: { multiple: 8, offset: 6 }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
  - Change colour on the last yarn over of the stitch before. Lay the resting yarn along the top of the stitches below and crochet over it, loosely enough that the fabric does not pucker.
  - A is used in every row. Cut B or C at the end of its band, and make each turning chain in the colour of the first block.
pieces:
  - name: Scarf
    rows: |
      With B, ch 30.
      Row 1: Hdc in 3rd ch from hook and in each ch across, turn. (28)
      Rows 2-4: Ch 2, [hdc 4 in A, hdc 4 in C] 3 times, hdc 4 in A, turn. (28)
      Rows 5-7: Ch 2, [hdc 4 in B, hdc 4 in A] 3 times, hdc 4 in B, turn. (28)
      Rows 8-157: Repeat Rows 2-7. (28)
      Rows 158-160: Repeat Row 2. (28)
      Row 161: With B, ch 2, hdc in each st across. (28)
    details:
      - { kind: fringe, color: B, along: ends, lengthCm: 8 }
view: { pose: looped, background: stone }
