title: Seafoam Granny Lace Shawlette
description: A light triangular shawlette that grows from the back of the neck in open clusters, shading from deep sea to foam. Tassels weight its three points.
difficulty: easy
access: pro
published: 2026-11-16
yarn: { weight: 3, fiber: cotton-bamboo }
hookMm: 5.5
colors: { A: petrol, B: turquoise, C: aqua, D: white }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. The last 3 dc of each row go into the top of the ch 3 below.
  - Keep a marker in the ch-2 space, which is the point of the shawl. Change colour on the last yarn over of a row, and cut the old yarn.
pieces:
  - name: Shawl
    rows: |
      With A, ch 4, join with sl st to form a ring.
      Row 1: Ch 3, 2 dc in ring, ch 2, 3 dc in ring, turn. (6 dc)
      Row 2: Ch 3, 2 dc in same st, ch 1, (3 dc, ch 2, 3 dc) in ch-2 sp, ch 1, 3 dc in last st, turn. (12 dc)
      Row 3: Ch 3, 2 dc in same st, ch 1, (3 dc, ch 1) in each ch-1 sp to ch-2 sp, (3 dc, ch 2, 3 dc) in ch-2 sp, ch 1, (3 dc, ch 1) in each ch-1 sp across, 3 dc in last st, turn. (18 dc)
      Rows 4-13: Repeat Row 3. (78 dc)
      Rows 14-19: With B, repeat Row 3. (114 dc)
      Rows 20-24: With C, repeat Row 3. (144 dc)
      Rows 25-27: With D, repeat Row 3. (162 dc)
    details:
      - { kind: tassel, color: A, lengthCm: 9, at: corners }
finishing:
  - Soak the shawl, pin it out as a triangle to open the lace, and leave it to dry.
view: { background: peach }
