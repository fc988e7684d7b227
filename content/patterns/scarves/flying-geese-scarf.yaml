title: Flying Geese Patchwork Scarf
description: Squares split corner to corner into two colours are paired up to make a quilter’s line of flying geese. The triangles change from rust to gold to teal along a cream ground.
difficulty: intermediate
access: pro
published: 2026-03-23
yarn: { weight: 3, fiber: merino wool }
hookMm: 4.5
colors: { A: cream, B: rust, C: mustard, D: teal }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Change colour on the last yarn over of the stitch before. Lay the resting yarn along the top of the stitches below and crochet over it, loosely enough that the fabric does not pucker.
  - The colours meet at two opposite corners. There, make the second chain of the corner with the new colour. The totals count only the dc.
  - Before it is turned, a square lies right side up with its coloured triangle at the bottom right. Each pair then makes one large triangle that points up the scarf.
pieces:
  - name: Square
    rows: |
      With A, ch 4, join with sl st to form a ring.
      Rnd 1: Ch 2, [3 dc in ring in A, ch 2] twice, [3 dc in ring in B, ch 2] twice, join. (12)
      Rnd 2: With A, ch 2, dc 3 in A, (2 dc, ch 2, 2 dc) in next ch-2 sp, dc 3 in A, 2 dc in next ch-2 sp, ch 2, change to B, 2 dc in same sp, dc 3 in B, (2 dc, ch 2, 2 dc) in next ch-2 sp, dc 3 in B, 2 dc in next ch-2 sp, ch 2, change to A, 2 dc in same sp, join. (28)
      Rnd 3: With A, ch 2, dc 5 in A, (2 dc, ch 2, 2 dc) in next ch-2 sp, dc 7 in A, 2 dc in next ch-2 sp, ch 2, change to B, 2 dc in same sp, dc 7 in B, (2 dc, ch 2, 2 dc) in next ch-2 sp, dc 7 in B, 2 dc in next ch-2 sp, ch 2, change to A, 2 dc in same sp, dc 2 in A, join. (44)
      Rnd 4: With A, ch 2, dc 7 in A, (2 dc, ch 2, 2 dc) in next ch-2 sp, dc 11 in A, 2 dc in next ch-2 sp, ch 2, change to B, 2 dc in same sp, dc 11 in B, (2 dc, ch 2, 2 dc) in next ch-2 sp, dc 11 in B, 2 dc in next ch-2 sp, ch 2, change to A, 2 dc in same sp, dc 4 in A, join. (60)
    motifs:
      columns: 2
      rows: 15
      variants:
        - {}
        - { quarterTurns: 1 }
        - { colors: [A, C] }
        - { colors: [A, C], quarterTurns: 1 }
        - { colors: [A, D] }
        - { colors: [A, D], quarterTurns: 1 }
      tile: [[1, 2], [3, 4], [5, 6]]
      joinColor: A
view: { pose: looped, background: sky }
