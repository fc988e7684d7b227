title: Moss Stitch Paperback Sleeve
description: A woven-looking striped sleeve that keeps a paperback's corners flat in your bag. It is one folded strip, closed with a chain loop and a button.
difficulty: beginner
access: pro
published: 2026-03-02
yarn: { weight: 3, fiber: cotton }
hookMm: 4
colors: { A: denim, B: cream, C: rose }
stitchMultiple: { multiple: 2, offset: 0 }
notes:
  - The chains at the start of a row do not count as a stitch.
  - Work into the gap under each chain, not into the chain itself. The totals of those rows count only the single crochets.
  - Carry the resting colour loosely up the side, where the seam will hide it.
pieces:
  - name: Sleeve
    rows: |
      With C, ch 28.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (27)
      Rows 2-4: Ch 1, hdc in each st across, turn. (27)
      Row 5: With A, ch 1, sc in first st, [ch 1, skip 1 st, sc in next st] 13 times, turn. (14 sc)
      Row 6: Ch 1, sc in first st, sc in next ch-1 sp, [ch 1, sc in next ch-1 sp] 12 times, sc in last st, turn. (15 sc)
      Row 7: With B, ch 1, sc in first st, [ch 1, sc in next ch-1 sp] 12 times, ch 1, skip 1 st, sc in last st, turn. (14 sc)
      Row 8: With B, repeat Row 6. (15 sc)
      Row 9: With A, ch 1, sc in first st, [ch 1, sc in next ch-1 sp] 12 times, ch 1, skip 1 st, sc in last st, turn. (14 sc)
      Row 10: Repeat Row 6. (15 sc)
      Rows 11-12: Repeat Rows 9-10. (15 sc)
      Rows 13-78: Repeat Rows 7-12. (15 sc)
      Row 79: With C, ch 1, hdc in each st and ch across, turn. (27)
      Rows 80-82: Ch 1, hdc in each st across, turn. (27)
    shape: folded
    details:
      - { kind: button, sizeMm: 22, at: { landmark: end, side: front, rise: -3 } }
      - {
          kind: loop,
          name: button loop,
          color: C,
          lengthCm: 12,
          direction: up,
          at: { landmark: end, side: back, rise: -1 },
          note: Bring it over the book and around the button.,
        }
view: { azimuth: 22, background: butter }
