title: Sunshine Tummy Time Mat
description: A thick round floor mat with a smiling face and a ring of pointed rays to reach for. Super chunky yarn makes it soft to lie on and quick to finish.
difficulty: beginner
access: free
published: 2026-06-29
yarn: { weight: 6, fiber: cotton }
hookMm: 9
colors: { A: sunflower, B: orange, C: chocolate, D: coral }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The increases move from round to round, which keeps the circle from growing corners.
  - The mat is for play on the floor while the baby is awake and you are watching. For safe sleep, move them to a clear cot, on their back.
pieces:
  - name: Mat
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st, hdc 2] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 9 times, join. (63)
      Rnd 8: Ch 1, [hdc 3, 2 hdc in next st, hdc 3] 9 times, join. (72)
      Rnd 9: Ch 1, [hdc 7, 2 hdc in next st] 9 times, join. (81)
      Rnd 10: Ch 1, [hdc 4, 2 hdc in next st, hdc 4] 9 times, join. (90)
      Rnd 11: Ch 1, [hdc 9, 2 hdc in next st] 9 times, join. (99)
      Rnd 12: Ch 1, [hdc 5, 2 hdc in next st, hdc 5] 9 times, join. (108)
      Rnd 13: Ch 1, [hdc 11, 2 hdc in next st] 9 times, join. (117)
      Rnd 14: Ch 1, [hdc 6, 2 hdc in next st, hdc 6] 9 times, join. (126)
      Rnd 15: Ch 1, [hdc 13, 2 hdc in next st] 9 times, join. (135)
      Rnd 16: Ch 1, [hdc 7, 2 hdc in next st, hdc 7] 9 times, join. (144)
      Rnd 17: Ch 1, [hdc 15, 2 hdc in next st] 9 times, join. (153)
      Rnd 18: Ch 1, [hdc 8, 2 hdc in next st, hdc 8] 9 times, join. (162)
      Rnd 19: With B, ch 1, [sc 26, inc] 6 times, join. (168)
    details:
      - { kind: embroidery, shape: happyEye, size: 8, color: C, at: { landmark: center, apart: 19, rise: 5 } }
      - { kind: embroidery, shape: smile, size: 15, color: C, at: { landmark: center, rise: -8 } }
      - {
          kind: embroidery,
          name: cheeks,
          shape: oval,
          size: 5,
          color: D,
          at: { landmark: center, apart: 30, rise: -4 },
          note: Catch every long stitch down at short intervals so that no finger can slip under it.,
        }
  - name: Ray
    rows: |
      With the right side facing, join B to the next free stitch of Rnd 19 of the mat. Each ray uses 12 stitches. Start Row 1 in the stitch where you joined.
      Row 1: Ch 1, sc in next 12 sts, turn. (12)
      Row 2: Ch 1, dec, sc 8, dec, turn. (10)
      Row 3: Ch 1, sc in each st across, turn. (10)
      Row 4: Ch 1, dec, sc 6, dec, turn. (8)
      Row 5: Ch 1, dec, sc 4, dec, turn. (6)
      Row 6: Ch 1, sc in each st across, turn. (6)
      Row 7: Ch 1, dec, sc 2, dec, turn. (4)
      Row 8: Ch 1, dec twice, turn. (2)
      Row 9: Ch 1, dec. (1)
    attach: { to: Mat, at: { landmark: end, side: top, around: 14 }, worked: true }
    direction: up
view: { pose: lying, background: sky }
