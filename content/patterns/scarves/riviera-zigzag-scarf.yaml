title: Riviera Zigzag Scarf
description: Fine, ridged zigzags in five holiday colours make a slim scarf to wear with a jacket. Skipped stitches open a tiny eyelet in every valley.
difficulty: easy
access: pro
published: 2026-05-18
yarn: { weight: 2, fiber: merino-silk }
hookMm: 4
colors: { A: navy, B: white, C: turquoise, D: coral, E: mustard }
stitchMultiple: { multiple: 11, offset: 2 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - After Row 1, work every stitch in the back loop only. Crochet over the tails as you go, since the stripes leave many.
pieces:
  - name: Scarf
    rows: |
      With A, ch 46.
      Row 1: 2 sc in 2nd ch from hook, [sc in next 4 ch, skip 2 ch, sc in next 4 ch, 3 sc in next ch] 3 times, sc in next 4 ch, skip 2 ch, sc in next 4 ch, 2 sc in last ch, turn. (45)
      Row 2: Ch 1, working in back loops only, 2 sc in first st, [sc in next 4 sts, skip 2 sts, sc in next 4 sts, 3 sc in next st] 3 times, sc in next 4 sts, skip 2 sts, sc in next 4 sts, 2 sc in last st, turn. (45)
      Rows 3-4: Repeat Row 2. (45)
      Rows 5-6: With B, repeat Row 2. (45)
      Rows 7-10: With C, repeat Row 2. (45)
      Rows 11-12: With E, repeat Row 2. (45)
      Rows 13-16: With D, repeat Row 2. (45)
      Rows 17-18: With B, repeat Row 2. (45)
      Rows 19-22: With A, repeat Row 2. (45)
      Rows 23-220: Repeat Rows 5-22. (45)
view: { pose: folded, zoom: 1.25, background: cream }
