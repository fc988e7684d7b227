title: Shetland Feather and Fan Throw
description: Fans of eyelets open between feathery columns of decreases, bending each row into a soft wave. Fine wool in natural fleece shades keeps it light enough to wear round the shoulders.
difficulty: intermediate
access: pro
published: 2026-02-02
yarn: { weight: 2, fiber: Shetland wool }
hookMm: 4
colors: { A: chocolate, B: taupe, C: oatmeal, D: white }
stitchMultiple: { multiple: 17, offset: 4 }
specialStitches:
  Dc2tog: Work a dc in each of the next 2 stitches, leaving the last loop of each on the hook, then yarn over and pull through all 3 loops.
notes:
  - The ch 1 or ch 2 at the start of a row does not count as a stitch. On the sc rows, work one stitch in every stitch and one in every chain.
pieces:
  - name: Throw
    rows: |
      With A, ch 242.
      Row 1 (RS): Dc in 3rd ch from hook and in each ch across, turn. (240)
      Row 2: Ch 1, sc in each st across, turn. (240)
      Row 3: Ch 2, dc in first st, [dc2tog 3 times, (ch 1, dc in next st) 5 times, ch 1, dc2tog 3 times] 14 times, dc in last st, turn. (156 sts, 84 ch)
      Row 4: Ch 1, sc in each st and ch across, turn. (240)
      Rows 5-8: With B, repeat Rows 3-4. (240)
      Rows 9-10: With C, repeat Rows 3-4. (240)
      Rows 11-16: With D, repeat Rows 3-4. (240)
      Rows 17-18: With A, repeat Rows 3-4. (240)
      Rows 19-144: Repeat Rows 5-18. (240)
finishing:
  - Soak the throw, press out the water in a towel, and pin out each wave at both ends. Leave it to dry flat.
view: { pose: draped, background: sky }
