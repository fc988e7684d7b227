title: Humbug Bias Scarf
description: An increase at one edge and a decrease at the other tilt these sweet-shop stripes onto the diagonal. The slanted ends hang in long points.
difficulty: easy
access: pro
published: 2026-03-09
yarn: { weight: 3, fiber: merino wool }
hookMm: 5
colors: { A: chocolate, B: cream, C: toffee, D: mint }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - Mark the edge where you make the first increase. Every increase falls on that edge and every decrease on the other, so the stitch count never changes.
specialStitches:
  Hdc2tog: Yarn over and pull up a loop in the next stitch, do the same in the stitch after it, then yarn over and pull through all 5 loops.
pieces:
  - name: Scarf
    rows: |
      With A, ch 35.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (34)
      Row 2: Ch 1, 2 hdc in first st, hdc in next 31 sts, hdc2tog, turn. (34)
      Row 3: Ch 1, sc2tog, sc in next 31 sts, 2 sc in last st, turn. (34)
      Rows 4-7: With A, repeat Rows 2-3. (34)
      Rows 8-9: With B, repeat Rows 2-3. (34)
      Rows 10-13: With C, repeat Rows 2-3. (34)
      Rows 14-15: With B, repeat Rows 2-3. (34)
      Rows 16-19: With D, repeat Rows 2-3. (34)
      Rows 20-21: With B, repeat Rows 2-3. (34)
      Rows 22-147: Repeat Rows 4-21. (34)
      Rows 148-153: With A, repeat Rows 2-3. (34)
    direction: [0.66, 0.75, 0]
view: { pose: looped, background: blush }
