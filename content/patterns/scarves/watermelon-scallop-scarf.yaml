title: Watermelon Scallop Scarf
description: A light cotton scarf in melon pink, with puffy black pips and a scalloped green rind down one side. It is worked lengthways, so there are only eleven rows.
difficulty: easy
access: free
published: 2026-07-13
yarn: { weight: 4, fiber: cotton }
hookMm: 5.5
colors: { A: coral, B: white, C: lime, D: green, E: black }
stitchMultiple: { multiple: 6, offset: 3 }
notes:
  - The chains at the start of a row do not count as a stitch. Put a marker in every 20th starting chain to help you count.
  - In the two pip rows, crochet over E between the puffs, and change colour on the last yarn over of the stitch before.
pieces:
  - name: Scarf
    rows: |
      With A, ch 183 loosely.
      Row 1 (RS): Dc in 3rd ch from hook and in each ch across, turn. (181)
      Row 2: Ch 2, dc in each st across, turn. (181)
      Row 3: Ch 2, [dc 3 in A, puff in next st in E, dc 2 in A] 30 times, dc in A, turn. (181)
      Row 4: With A, ch 2, dc in each st across, turn. (181)
      Row 5: Ch 2, dc 6 in A, [puff in next st in E, dc 5 in A] 29 times, dc in A, turn. (181)
      Rows 6-7: With A, ch 2, dc in each st across, turn. (181)
      Row 8: With B, ch 1, hdc in each st across, turn. (181)
      Row 9: With C, ch 1, hdc in each st across, turn. (181)
      Row 10: With D, ch 1, hdc in each st across, turn. (181)
      Row 11: Ch 1, sc in first st, [skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st] 30 times. (181)
view: { pose: looped, background: butter }
