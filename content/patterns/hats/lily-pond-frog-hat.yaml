title: Lily Pond Frog Hat
description: Two round eyes peer from the top of this frog hat, above a wide smile and pink cheeks. A short brim keeps off the sun.
difficulty: easy
access: free
published: 2026-05-04
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
fit: head child
colors: { A: pistachio, B: white, C: black, D: pink }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st, hdc 2] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 9 times, join. (63)
      Rnd 8: Ch 1, [hdc 3, 2 hdc in next st, hdc 3] 9 times, join. (72)
      Rnd 9: Ch 1, [hdc 23, 2 hdc in next st] 3 times, join. (75)
      Rnds 10-18: Ch 1, hdc in each st around, join. (75)
      Rnd 19: Ch 1, working in front loops only, [hdc 3, 2 hdc in next st, hdc 3] 10 times, hdc 5, join. (85)
      Rnd 20: Ch 1, [hdc 8, 2 hdc in next st, hdc 8] 5 times, join. (90)
      Rnd 21: Ch 1, [hdc 9, 2 hdc in next st] 9 times, join. (99)
      Rnd 22: Ch 1, [hdc 5, 2 hdc in next st, hdc 5] 9 times, join. (108)
      Rnd 23: Ch 1, hdc in each st around, join. (108)
      Rnd 24: Ch 1, sc in each st around, join. (108)
    details:
      - { kind: embroidery, shape: smile, size: 9, color: C, at: { round: 14, side: front } }
  - name: Eye
    rows: |
      Rnd 1: With B, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, 2 sc in each st around, join. (12)
      Rnd 3: Ch 1, [sc, inc] 6 times, join. (18)
      Rnd 4: With A, ch 1, [sc 2, inc] 6 times, join. (24)
      Rnds 5-7: Ch 1, sc in each st around, join. (24)
      Rnd 8: Ch 1, [sc 2, dec] 6 times, join. (18)
      Rnd 9: Ch 1, [sc, dec] 6 times, join. (12)
      Rnd 10: Ch 1, dec 6 times, join. (6)
    shape: stuffed
    attach: { to: Hat, at: { round: 7, side: front, apart: 19 }, by: side }
    direction: front
    details:
      - { kind: embroidery, name: pupil, shape: eye, size: 2.4, color: C, at: start }
  - name: Cheek
    rows: |
      Rnd 1: With D, ch 2, 12 dc in a magic ring, join. (12)
    attach: { to: Hat, at: { round: 14, side: front, apart: 17 } }
view: { background: blush, azimuth: 8, elevation: 12 }
