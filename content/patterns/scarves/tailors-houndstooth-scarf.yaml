title: Tailor’s Houndstooth Scarf
description: Short and tall stitches interlock in one-row stripes to make a small houndstooth check. Plain camel ends keep it smart enough for an overcoat.
difficulty: easy
access: pro
published: 2026-01-26
yarn: { weight: 3, fiber: merino wool }
hookMm: 5
colors: { A: caramel, B: charcoal, C: cream }
stitchMultiple: { multiple: 2, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - In the check, each sc sits on a dc and each dc on an sc. The colour changes every row, so lay the resting yarn along the row and crochet over it to bring it to the other edge.
pieces:
  - name: Scarf
    rows: |
      With A, ch 31.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (30)
      Rows 2-10: Ch 1, sc in back loop only of each st across, turn. (30)
      Row 11: With B, ch 1, [sc in next st, dc in next st] 15 times, turn. (30)
      Row 12: With C, ch 1, [sc in next st, dc in next st] 15 times, turn. (30)
      Rows 13-168: Repeat Rows 11-12. (30)
      Row 169: Repeat Row 11. (30)
      Row 170: With A, ch 1, sc in each st across, turn. (30)
      Rows 171-179: With A, repeat Row 2. (30)
view: { pose: folded, zoom: 1.25, background: sky }
