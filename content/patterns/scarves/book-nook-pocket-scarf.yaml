title: Book Nook Pocket Scarf
description: A wide, warm scarf with a square patch pocket at each end for cold hands or reading glasses. Ridged rows break up the quick double crochet, and a ring of puffs decorates each pocket.
difficulty: easy
access: pro
published: 2026-10-26
yarn: { weight: 5, fiber: alpaca-blend }
hookMm: 7
colors: { A: olive, B: oatmeal, C: rust }
stitchMultiple: { multiple: 1, offset: 2 }
notes:
  - The chains at the start of a row or round do not count as a stitch. Join each round of a pocket with a slip stitch in its first stitch.
  - The front loop is the strand nearer to you at the top of a stitch, and the back loop is the further one. The loops that you leave form ridges on the right side.
pieces:
  - name: Scarf
    rows: |
      With A, ch 26.
      Row 1 (RS): Dc in 3rd ch from hook and in each ch across, turn. (24)
      Row 2: Ch 1, sc in front loop only of each st across, turn. (24)
      Row 3: Ch 2, dc in back loop only of each st across, turn. (24)
      Rows 4-149: Repeat Rows 2-3. (24)
  - name: Pocket
    rows: |
      Rnd 1: With B, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: With C, ch 2, [puff in next st, ch 1] 12 times, join. (12)
      Rnd 3: Join B in any ch-1 sp, ch 2, (3 dc, ch 2, 3 dc) in same sp, (2 dc in next ch-1 sp) twice, [(3 dc, ch 2, 3 dc) in next ch-1 sp, (2 dc in next ch-1 sp) twice] 3 times, join. (40)
      Rnd 4: Ch 2, [dc in next 3 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp, dc in next 7 sts] 4 times, join. (56)
      Rnd 5: With C, ch 1, [sc in next 5 sts, 3 sc in next ch-2 sp, sc in next 9 sts] 4 times, join. (68)
    attach: { to: Scarf, by: face, worked: true, at: [{ row: 9 }, { row: 141 }] }
finishing:
  - Pin a pocket to the ridged side of the scarf at each end, midway between the sides, with its lower edge about 3 cm from the end. With C, sew along three sides, and leave open the side that faces the middle of the scarf. Take a few extra stitches at the two corners of each opening, and hide the tails inside.
view: { pose: looped, background: peach }
