title: Kantha Spike Stitch Blanket
description: Long stitches dip into the stripe below, like the running stitches on a kantha quilt. The rest is single crochet, in indigo, madder red and turmeric.
difficulty: easy
access: pro
published: 2026-05-11
yarn: { weight: 5, fiber: cotton }
hookMm: 8
colors: { A: navy, B: cream, C: rust, D: mustard }
fit: blanket toddler or lapghan
stitchMultiple: { multiple: 4, offset: 0 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - A spike stitch takes the place of the stitch that it covers. Draw its loop up loosely, or the stripe will pucker.
pieces:
  - name: Blanket
    rows: |
      With A, ch 88.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (87)
      Rows 2-4: Ch 1, sc in each st across, turn. (87)
      Row 5: With B, ch 1, sc 3, [spike st, sc 3] 21 times, turn. (87)
      Row 6: Ch 1, sc in each st across, turn. (87)
      Row 7: With C, ch 1, sc 1, [spike st, sc 3] 21 times, spike st, sc 1, turn. (87)
      Rows 8-10: Ch 1, sc in each st across, turn. (87)
      Rows 11-12: With D, repeat Rows 5-6. (87)
      Rows 13-16: With A, repeat Rows 7-10. (87)
      Rows 17-124: Repeat Rows 5-16. (87)
view: { pose: turnedBack, zoom: 1.3, background: cream }
