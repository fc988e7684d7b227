title: Tumbling Blocks Hexagon Throw
description: Each hexagon is divided into a light, a middle and a dark diamond, so that it reads as a cube. Joined the same way up, they stack into a staircase that tricks the eye.
difficulty: intermediate
access: pro
published: 2026-02-16
yarn: { weight: 4, fiber: wool-blend }
hookMm: 6
colors: { A: cream, B: apricot, C: plum }
notes:
  - The ch 2 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Change colour on the last yarn over of the stitch before, and work over the two resting yarns.
  - Lay out every hexagon with its A diamond in the same position, or the cubes will not appear.
pieces:
  - name: Hexagon
    rows: |
      Rnd 1: With A, ch 2, 4 dc in a magic ring, with B, 4 dc in ring, with C, 4 dc in ring, join. (12)
      Rnd 2: With A, ch 2, [dc 1, 3 dc in next st] twice, with B, [dc 1, 3 dc in next st] twice, with C, [dc 1, 3 dc in next st] twice, join. (24)
      Rnd 3: With A, ch 2, dc 2, 3 dc in next st, dc 3, 3 dc in next st, with B, [dc 3, 3 dc in next st] twice, with C, [dc 3, 3 dc in next st] twice, with A, dc 1, join. (36)
      Rnd 4: With A, ch 2, dc 3, 3 dc in next st, dc 5, 3 dc in next st, with B, [dc 5, 3 dc in next st] twice, with C, [dc 5, 3 dc in next st] twice, with A, dc 2, join. (48)
      Rnd 5: With A, ch 2, dc 4, 3 dc in next st, dc 7, 3 dc in next st, with B, [dc 7, 3 dc in next st] twice, with C, [dc 7, 3 dc in next st] twice, with A, dc 3, join. (60)
    motifs: { grid: hexagon, columns: 8, rows: 11, joinColor: B }
view: { pose: lying, zoom: 1.08, elevation: 62, azimuth: -30, background: sage }
