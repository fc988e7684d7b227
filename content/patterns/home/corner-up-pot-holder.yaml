title: Corner-Up Striped Pot Holder
description: A dense cotton square that grows from one corner and shrinks to the other, plain on one half and striped on the rest. It teaches increasing and decreasing, and hangs from a loop at its tip.
difficulty: beginner
access: free
published: 2026-08-31
yarn: { weight: 6, fiber: cotton }
hookMm: 6
colors: { A: denim, B: cream, C: rust }
notes:
  - Use pure cotton and keep the stitches tight, with no gap that a fingertip can pass through. Acrylic can melt, and a damp holder lets heat through.
  - An inc is 2 sc in the same stitch. For a dec, pull up a loop in each of the next two stitches, then yarn over and pull through all three loops. The ch 1 at the start of a row does not count as a stitch.
  - The finished size is measured from corner to corner. Each side is about 19 cm long.
pieces:
  - name: Pot holder
    rows: |
      With A, ch 2.
      Row 1: 3 sc in 2nd ch from hook, turn. (3)
      Rows 2-14: Ch 1, inc, sc in each st to last st, inc, turn. (29)
      This is the widest point. After the next row, every row is two stitches shorter.
      Row 15: With C, ch 1, sc in each st across, turn. (29)
      Row 16: Ch 1, dec, sc in each st to last 2 sts, dec, turn. (27)
      Rows 17-18: With B, repeat Row 16. (23)
      Rows 19-20: With C, repeat Row 16. (19)
      Rows 21-22: With B, repeat Row 16. (15)
      Rows 23-24: With C, repeat Row 16. (11)
      Rows 25-26: With B, repeat Row 16. (7)
      Rows 27-28: With C, repeat Row 16. (3)
    details:
      - { kind: loop, name: hanging loop, color: A, lengthCm: 11, at: end, direction: up }
view: { pose: lying, background: butter }
