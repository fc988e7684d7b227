title: Sunset Giant Granny Square Throw
description: One granny square keeps on growing, from a golden centre out through coral to dusk purple. There are no seams, and you can stop after any round.
difficulty: beginner
access: free
published: 2026-08-10
yarn: { weight: 6, fiber: acrylic }
hookMm: 9
colors: { A: sunflower, B: apricot, C: coral, D: raspberry, E: plum, F: cream }
notes:
  - The ch 3 at the start of a round counts as a dc throughout. Join each round with a slip stitch in the top of it.
  - The ch-2 spaces are the corners and the ch-1 spaces lie along the sides. Check that you have four corners before you join each round.
  - To change colour, fasten off and join the new yarn in the next corner, in place of the slip stitches that lead there.
  - To "sl st to next ch-2 sp", work a slip stitch in each of the next 2 dc and one in the corner space.
pieces:
  - name: Throw
    rows: |
      With A, ch 5, join with sl st to form a ring.
      Rnd 1: Ch 3, 2 dc in ring, ch 2, [3 dc in ring, ch 2] 3 times, join. (12 dc)
      Rnd 2: Sl st to next ch-2 sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1] 3 times, join. (24 dc)
      Rnd 3: Sl st to next ch-2 sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, [(3 dc, ch 1) in each ch-1 sp to next ch-2 sp, (3 dc, ch 2, 3 dc) in ch-2 sp, ch 1] 3 times, (3 dc, ch 1) in each ch-1 sp to end, join. (36 dc)
      Rnds 4-5: Repeat Rnd 3. (60 dc)
      Rnds 6-9: With B, repeat Rnd 3. (108 dc)
      Rnd 10: With F, repeat Rnd 3. (120 dc)
      Rnds 11-14: With C, repeat Rnd 3. (168 dc)
      Rnd 15: With F, repeat Rnd 3. (180 dc)
      Rnds 16-19: With D, repeat Rnd 3. (228 dc)
      Rnd 20: With F, repeat Rnd 3. (240 dc)
      Rnds 21-24: With E, repeat Rnd 3. (288 dc)
view: { pose: lying, azimuth: 18, zoom: 1.1, background: cream }
