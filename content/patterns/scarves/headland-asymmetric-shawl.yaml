title: Headland Asymmetric Shawl
description: A long, lopsided triangle that grows along one edge only, in wide blocks of colour divided by eyelets. Start at the narrow tip, and wrap the finished shawl like a scarf.
difficulty: beginner
access: pro
published: 2026-08-10
yarn: { weight: 3, fiber: alpaca-blend }
hookMm: 5
colors: { A: charcoal, B: cream, C: ochre, D: blush }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
  - Put a marker on the edge where you make the first increase. All the increases fall on that edge, and the other stays straight.
  - In an eyelet row, each ch 1 stands in for the stitch that you skip. In the next row, work one dc into each of those gaps and one into each dc.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
pieces:
  - name: Shawl
    rows: |
      With A, ch 5.
      Row 1: Dc in 3rd ch from hook and in each ch across, turn. (3)
      Row 2: Ch 2, 2 dc in first st, dc in each st across, turn. (4)
      Row 3: Ch 2, dc in each st to last st, 2 dc in last st, turn. (5)
      Rows 4-39: Repeat Rows 2-3. (41)
      Row 40: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 20 times, turn. (22 dc)
      Row 41: Ch 2, [dc in next dc, dc in next ch-1 sp] 20 times, dc in next st, 2 dc in last st, turn. (43)
      Rows 42-57: With C, repeat Rows 2-3. (59)
      Row 58: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 29 times, turn. (31 dc)
      Row 59: Ch 2, [dc in next dc, dc in next ch-1 sp] 29 times, dc in next st, 2 dc in last st, turn. (61)
      Rows 60-73: With D, repeat Rows 2-3. (75)
      Row 74: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 37 times, turn. (39 dc)
      Row 75: Ch 2, [dc in next dc, dc in next ch-1 sp] 37 times, dc in next st, 2 dc in last st, turn. (77)
      Rows 76-87: With A, repeat Rows 2-3. (89)
      Row 88: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 44 times, turn. (46 dc)
      Row 89: Ch 2, [dc in next dc, dc in next ch-1 sp] 44 times, dc in next st, 2 dc in last st, turn. (91)
      Rows 90-97: With C, repeat Rows 2-3. (99)
      Row 98: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 49 times, turn. (51 dc)
      Row 99: Ch 2, [dc in next dc, dc in next ch-1 sp] 49 times, dc in next st, 2 dc in last st, turn. (101)
      Rows 100-105: With D, repeat Rows 2-3. (107)
    details:
      - { kind: tassel, color: C, lengthCm: 10, at: corners }
    direction: [0.88, -0.48, 0]
view: { pose: lying, azimuth: 35, elevation: 80, background: sky }
