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
      Row 3: Ch 2, dc in each st across, turn. (4)
      Rows 4-31: Repeat Rows 2-3. (18)
      Rows 32-49: With D, repeat Rows 2-3. (27)
      Row 50: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 13 times, turn. (15 dc)
      Row 51: Ch 2, [dc in next dc, dc in next ch-1 sp] 13 times, dc in last 2 sts, turn. (28)
      Rows 52-65: With C, repeat Rows 2-3. (35)
      Row 66: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 17 times, turn. (19 dc)
      Row 67: Ch 2, [dc in next dc, dc in next ch-1 sp] 17 times, dc in last 2 sts, turn. (36)
      Rows 68-81: With A, repeat Rows 2-3. (43)
      Row 82: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 21 times, turn. (23 dc)
      Row 83: Ch 2, [dc in next dc, dc in next ch-1 sp] 21 times, dc in last 2 sts, turn. (44)
      Rows 84-97: With D, repeat Rows 2-3. (51)
      Row 98: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 25 times, turn. (27 dc)
      Row 99: Ch 2, [dc in next dc, dc in next ch-1 sp] 25 times, dc in last 2 sts, turn. (52)
      Rows 100-113: With C, repeat Rows 2-3. (59)
      Row 114: With B, ch 2, 2 dc in first st, [ch 1, skip 1 st, dc in next st] 29 times, turn. (31 dc)
      Row 115: Ch 2, [dc in next dc, dc in next ch-1 sp] 29 times, dc in last 2 sts, turn. (60)
      Rows 116-123: With A, repeat Rows 2-3. (64)
    details:
      - { kind: fringe, color: B, lengthCm: 10, along: top }
view: { pose: lying, azimuth: -145, elevation: 38, zoom: 1.1, background: sky }
