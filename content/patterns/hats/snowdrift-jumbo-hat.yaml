title: Snowdrift Jumbo Pompom Hat
description: A thick winter hat in jumbo yarn, with a contrasting edge and an outsize pompom. It has only eleven rounds, and every stitch is large enough to see clearly.
difficulty: beginner
access: free
published: 2026-01-19
yarn: { weight: 7, fiber: wool roving }
hookMm: 15
fit: head woman
colors: { A: cream, B: lavender }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The hat grows from the edge upwards. Make the starting chain loosely, and check that the ring is not twisted and goes round your head.
  - Roving pulls apart if you tug it. Close the top gently, and tie the pompom with a strong, thin yarn.
notions: [Strong thin yarn for tying the pompom]
pieces:
  - name: Hat
    rows: |
      With A, ch 24 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (24)
      Rnd 2: Ch 1, sc in back loop only of each st around, join. (24)
      Rnd 3: With B, ch 1, hdc in each st around, join. (24)
      Rnd 4: Ch 1, sc in each st around, join. (24)
      Rnds 5-6: Repeat Rnds 3-4. (24)
      Each dec makes one stitch out of two, which draws in the top.
      Rnd 7: Ch 1, [sc 6, dec] 3 times, join. (21)
      Rnd 8: Ch 1, [sc 5, dec] 3 times, join. (18)
      Rnd 9: Ch 1, [sc 4, dec] 3 times, join. (15)
      Rnd 10: Ch 1, [sc, dec] 5 times, join. (10)
      Rnd 11: Ch 1, dec 5 times, join. (5)
    depth: 0.85
    details:
      - { kind: pompom, color: A, sizeCm: 11, at: end }
view: { background: sky }
