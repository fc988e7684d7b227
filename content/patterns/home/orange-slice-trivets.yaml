title: Orange Slice Trivets
description: A set of four thick round mats with nine juicy segments, a ring of pith and a darker peel. They sit under a teapot or a serving dish.
difficulty: easy
access: free
published: 2026-05-11
yarn: { weight: 5, fiber: cotton }
hookMm: 5
colors: { A: cream, B: apricot, C: orange }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Work over the unused colour, which also thickens the mat. Change colour on the last pull-through of the stitch before.
  - Use pure cotton. Acrylic can melt under a hot dish.
pieces:
  - name: Trivet
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 sc in each st around, join. (18)
      Rnd 3: Ch 1, [2 hdc in next st in B, hdc in A] 9 times, join. (27)
      Rnd 4: Ch 1, [2 hdc in next st in B, hdc in B, hdc in A] 9 times, join. (36)
      Rnd 5: Ch 1, [2 hdc in next st in B, hdc 2 in B, hdc in A] 9 times, join. (45)
      Rnd 6: Ch 1, [2 hdc in next st in B, hdc 3 in B, hdc in A] 9 times, join. (54)
      Rnd 7: Ch 1, [2 hdc in next st in B, hdc 4 in B, hdc in A] 9 times, join. (63)
      Rnd 8: With A, ch 1, [sc 6, inc] 9 times, join. (72)
      Rnd 9: With C, ch 1, [hdc 3, 2 hdc in next st, hdc 4] 9 times, join. (81)
    separate: 4
    details:
      - {
          kind: embroidery,
          name: pips,
          shape: oval,
          size: 0.8,
          color: A,
          at: [{ round: 5, stitch: 3 }, { round: 5, stitch: 18 }, { round: 5, stitch: 33 }],
        }
view: { background: sky }
