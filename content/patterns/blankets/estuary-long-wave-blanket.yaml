title: Estuary Long Wave Blanket
description: Stitches grow from single crochet to treble and shrink again, leaving pools of blue between thin lines of cream. There are no increases or decreases, so the edges stay straight.
difficulty: easy
access: pro
published: 2026-06-22
yarn: { weight: 4, fiber: merino }
hookMm: 5.5
colors: { A: cream, B: denim, C: aqua }
stitchMultiple: { multiple: 14, offset: 2 }
notes:
  - The ch 4 at the start of a row counts as a tr; the ch 1 does not count.
  - The tallest stitches of each wave sit above the shortest ones of the wave before. Carry A loosely up the side, and cut the other colours after each stripe.
pieces:
  - name: Blanket
    rows: |
      With A, ch 142.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (141)
      Row 2: Ch 1, sc in each st across, turn. (141)
      Rows 3-4: With B, ch 1, sc in first st, [sc 1, hdc 2, dc 2, tr 3, dc 2, hdc 2, sc 2] 10 times, turn. (141)
      Rows 5-6: With A, repeat Row 2. (141)
      Rows 7-8: With C, ch 4 (counts as tr), [tr 1, dc 2, hdc 2, sc 3, hdc 2, dc 2, tr 2] 10 times, turn. (141)
      Rows 9-10: With A, repeat Row 2. (141)
      Rows 11-130: Repeat Rows 3-10. (141)
view: { pose: turnedBack, background: peach }
