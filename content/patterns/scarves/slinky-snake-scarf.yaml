title: Slinky Snake Scarf
description: A banded snake for a child to wear, with round yellow eyes and its tongue out. Paired increases and decreases make the body wriggle from side to side.
difficulty: easy
access: pro
published: 2026-08-03
yarn: { weight: 4, fiber: acrylic }
hookMm: 5
colors: { A: green, B: lime, C: sunflower, D: red }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - Cut the yarn at each colour change, and crochet over the tails as you go.
  - This is for a child of school age. Take any scarf off for sleep and for climbing.
specialStitches:
  Hdc2tog: Yarn over and pull up a loop in the next stitch, do the same in the stitch after it, then yarn over and pull through all 5 loops.
pieces:
  - name: Snake
    rows: |
      With A, ch 7.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (6)
      Rows 2-8: Ch 1, inc, sc to last st, inc, turn. (20)
      Rows 9-17: Ch 1, sc in each st across, turn. (20)
      Rows 18-20: Ch 1, dec, sc to last 2 sts, dec, turn. (14)
      Row 21: With B, ch 1, 2 hdc in first st, hdc 11, hdc2tog, turn. (14)
      Row 22: With C, ch 1, hdc2tog, hdc 11, 2 hdc in last st, turn. (14)
      Row 23: With B, ch 1, 2 hdc in first st, hdc 11, hdc2tog, turn. (14)
      Rows 24-27: With A, ch 1, hdc in each st across, turn. (14)
      Rows 28-118: Repeat Rows 21-27. (14)
      Row 119: With B, ch 1, hdc2tog, hdc to last 2 sts, hdc2tog, turn. (12)
      Rows 120-122: With A, ch 1, hdc in each st across, turn. (12)
      Rows 123-138: Repeat Rows 119-122. (4)
      Row 139: With C, ch 1, hdc2tog twice, turn. (2)
      Row 140: Ch 1, hdc2tog. (1)
  - name: Eye
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
    attach: { to: Snake, at: { row: 11, apart: 10 } }
    details:
      - { kind: embroidery, name: pupil, shape: eye, size: 2, at: center }
  - name: Tongue
    rows: |
      With D, ch 3.
      Row 1: Sc in 2nd ch from hook and in next ch, turn. (2)
      Rows 2-6: Ch 1, sc in each st across, turn. (2)
      Row 7: Ch 1, dec. (1)
    attach: { to: Snake, by: start, at: { row: 1 }, note: It sticks straight out from the middle of the snout. }
    direction: down
view: { pose: wrapped, background: butter }
