title: Sunday Waffle Throw
description: Front post stitches build a grid of deep, square pockets that hold the warmth. It is worked in one golden shade, so the texture does all the work.
difficulty: easy
access: free
published: 2026-10-12
yarn: { weight: 5, fiber: wool-blend }
hookMm: 8
colors: { A: mustard }
fit: blanket throw
stitchMultiple: { multiple: 3, offset: 2 }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
  - After a post stitch, leave the top of the stitch behind it unworked. The waffle shows on the right side.
pieces:
  - name: Throw
    rows: |
      With A, ch 116.
      Row 1 (RS): Dc in 3rd ch from hook and in each ch across, turn. (114)
      Row 2: Ch 2, dc in first 2 sts, [FPdc around next 2 sts, dc in next st] 37 times, dc in last st, turn. (114)
      Row 3: Ch 2, dc in first st, [FPdc around next st, dc in next 2 sts] 37 times, FPdc around next st, dc in last st, turn. (114)
      Rows 4-89: Repeat Rows 2-3. (114)
      Row 90: Ch 1, sc in each st across. (114)
view: { pose: draped, zoom: 1.4, background: stone }
