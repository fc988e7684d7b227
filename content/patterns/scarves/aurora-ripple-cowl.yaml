title: Aurora Ripple Cowl
description: Ribbons of green and violet ripple around a midnight-blue cowl. A puff stitch sits like a star on every crest of the palest stripe.
difficulty: easy
access: pro
published: 2026-01-12
yarn: { weight: 3, fiber: merino-silk }
hookMm: 4.5
colors: { A: navy, B: violet, C: turquoise, D: mint }
stitchMultiple: { multiple: 13, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - Each repeat gains two stitches at its crest and loses two in its trough. The ripples draw the cowl in, so it ends up narrower than the starting ring.
specialStitches:
  Dc2tog: Work a dc in each of the next 2 stitches, leaving the last loop of each on the hook, then yarn over and pull through all 3 loops.
pieces:
  - name: Cowl
    rows: |
      With A, ch 117, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (117)
      Rnd 2: Ch 2, [dc2tog, dc in next 4 sts, 3 dc in next st, dc in next 4 sts, dc2tog] 9 times, join. (117)
      Rnds 3-4: Repeat Rnd 2. (117)
      Rnds 5-6: With B, repeat Rnd 2. (117)
      Rnds 7-8: With C, repeat Rnd 2. (117)
      Rnd 9: With D, ch 2, [dc2tog, dc in next 4 sts, (dc, puff, dc) in next st, dc in next 4 sts, dc2tog] 9 times, join. (117)
      Rnds 10-12: With A, repeat Rnd 2. (117)
      Rnds 13-20: Repeat Rnds 5-12. (117)
view: { background: lilac }
