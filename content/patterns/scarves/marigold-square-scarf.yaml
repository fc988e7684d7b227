title: Marigold Square Scarf
description: A single line of squares, each with a cluster-petalled marigold on a dark ground. The flowers take turns in three colours, and one square is small enough to make on the bus.
difficulty: easy
access: pro
published: 2026-04-20
yarn: { weight: 4, fiber: wool-blend }
hookMm: 5
colors: { A: chocolate, B: sunflower, C: petrol, D: orange, E: cream }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Keep the right side facing you throughout. Pin all the squares out to the same size and dampen them before joining.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: With B, ch 2, [cluster in next st, ch 2] 12 times, join. (12)
      Rnd 3: Join C in any ch-2 sp, ch 2, (3 dc, ch 2, 3 dc) in same sp, (2 hdc in next ch-2 sp) twice, [(3 dc, ch 2, 3 dc) in next ch-2 sp, (2 hdc in next ch-2 sp) twice] 3 times, join. (40)
      Rnd 4: Ch 2, [dc in next 3 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp, dc in next 7 sts] 4 times, join. (56)
      Rnd 5: Ch 1, [hdc in next 5 sts, 4 hdc in next ch-2 sp, hdc in next 9 sts] 4 times, join. (72)
    motifs:
      columns: 1
      rows: 12
      variants: [{}, { colors: [A, D, C] }, { colors: [B, E, C] }]
    details:
      - { kind: fringe, color: C, along: ends, lengthCm: 8 }
view: { pose: looped, background: cream }
