title: Fireside Basketweave Throw
description: A thick, heavy throw in which front and back post stitches weave over and under like a log basket. Wide bands of rust and oatmeal show off the texture.
difficulty: intermediate
access: pro
published: 2027-01-04
yarn: { weight: 6, fiber: wool-blend }
hookMm: 9
colors: { A: rust, B: oatmeal }
fit: blanket throw
stitchMultiple: { multiple: 8, offset: 4 }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
  - Work an FPdc around the upright post of the stitch below from the front, and a BPdc from the back. Leave the top of that stitch unworked.
  - Change colour on the last yarn over of a row, and cut the old yarn.
pieces:
  - name: Throw
    rows: |
      With A, ch 100.
      Row 1: Dc in 3rd ch from hook and in each ch across, turn. (98)
      Rows 2-3: Ch 2, dc in first st, [FPdc around next 4 sts, BPdc around next 4 sts] 12 times, dc in last st, turn. (98)
      Rows 4-5: Ch 2, dc in first st, [BPdc around next 4 sts, FPdc around next 4 sts] 12 times, dc in last st, turn. (98)
      Rows 6-9: Repeat Rows 2-5. (98)
      Rows 10-17: With B, repeat Rows 2-5. (98)
      Rows 18-25: With A, repeat Rows 2-5. (98)
      Rows 26-89: Repeat Rows 10-25. (98)
      Row 90: Ch 1, sc in each st across. (98)
view: { pose: draped, background: sage }
