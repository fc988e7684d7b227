title: Ember Spike Stitch Hat
description: Long spike stitches let each colour of this super chunky hat flicker into the one below. It fades from plum at the edge to gold at the tapered top.
difficulty: easy
access: pro
published: 2026-11-09
yarn: { weight: 6, fiber: wool }
hookMm: 9
fit: head woman
colors: { A: plum, B: raspberry, C: coral, D: sunflower }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Draw each spike up loosely, or it will pucker the fabric. Leave the stitch behind it unworked.
pieces:
  - name: Hat
    rows: |
      With A, ch 40 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (40)
      Rnd 2: Ch 1, [FPhdc around next st, BPhdc around next st] 20 times, join. (40)
      Rnds 3-4: Ch 1, sc in each st around, join. (40)
      Rnd 5: With B, ch 1, [sc, spike st] 20 times, join. (40)
      Rnds 6-7: Ch 1, sc in each st around, join. (40)
      Rnd 8: With C, ch 1, [spike st, sc] 20 times, join. (40)
      Rnds 9-10: Ch 1, sc in each st around, join. (40)
      Rnd 11: With D, ch 1, [sc, spike st] 20 times, join. (40)
      Rnd 12: Ch 1, sc in each st around, join. (40)
      Rnd 13: Ch 1, [sc 6, dec] 5 times, join. (35)
      Rnd 14: Ch 1, sc in each st around, join. (35)
      Rnd 15: Ch 1, [sc 5, dec] 5 times, join. (30)
      Rnd 16: Ch 1, [sc 4, dec] 5 times, join. (25)
      Rnd 17: Ch 1, [sc 3, dec] 5 times, join. (20)
      Rnd 18: Ch 1, [sc 2, dec] 5 times, join. (15)
      Rnd 19: Ch 1, [sc, dec] 5 times, join. (10)
      Rnd 20: Ch 1, dec 5 times, join. (5)
    depth: 0.85
    details:
      - { kind: pompom, color: A, sizeCm: 8, at: end }
view: { background: stone }
