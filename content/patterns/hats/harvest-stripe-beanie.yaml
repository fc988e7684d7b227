title: Harvest Stripe Beanie
description: A warm top-down beanie in broad autumn stripes, with a deep ribbed cuff and a generous pompom. Tall stitches make it an evening's work.
difficulty: easy
access: free
published: 2026-10-05
yarn: { weight: 4, fiber: wool }
hookMm: 5
colors: { A: rust, B: cream, C: mustard, D: teal }
fit: head woman
notes:
  - The ch 2 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc in next st, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc in next 2 sts, 2 dc in next st] 12 times, join. (48)
      Rnd 5: With B, ch 2, [dc in next 5 sts, 2 dc in next st] 8 times, join. (56)
      Rnd 6: With C, ch 2, [dc in next 6 sts, 2 dc in next st] 8 times, join. (64)
      Rnd 7: Ch 2, [dc in next 15 sts, 2 dc in next st] 4 times, join. (68)
      Rnd 8: With B, ch 2, [dc in next 16 sts, 2 dc in next st] 4 times, join. (72)
      Rnds 9-10: With D, ch 2, dc in each st around, join. (72)
      Rnd 11: With B, ch 2, dc in each st around, join. (72)
      Rnds 12-13: With C, ch 2, dc in each st around, join. (72)
      Rnd 14: With B, ch 2, dc in each st around, join. (72)
      Rnds 15-16: With A, ch 2, dc in each st around, join. (72)
      Rnds 17-22: Ch 2, [FPdc around next st, BPdc around next st] 36 times, join. (72)
    cuffCm: 5.5
    depth: 0.8
    details:
      - { kind: pompom, color: A, sizeCm: 7.5, at: start }
