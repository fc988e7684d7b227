title: Playground Six-Panel Cap
description: A child's baseball cap with six panels in three bright colours, all worked in one piece. It has a long peak and a button on top.
difficulty: intermediate
access: free
published: 2026-06-29
yarn: { weight: 4, fiber: cotton }
hookMm: 4
fit: head child
colors: { A: red, B: sunflower, C: cobalt, D: green }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - Work over the two unused colours all the way round, which also stiffens the crown. Change colour in the last yarn over of the stitch before.
pieces:
  - name: Cap
    rows: |
      Rnd 1: With D, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, [inc in A, inc in B, inc in C] twice, join. (12)
      Rnd 3: Ch 1, [sc in A, inc in A, sc in B, inc in B, sc in C, inc in C] twice, join. (18)
      Rnd 4: Ch 1, [sc in A, inc in A, sc in A, sc in B, inc in B, sc in B, sc in C, inc in C, sc in C] twice, join. (24)
      Rnd 5: Ch 1, [sc in A, inc in A, sc 2 in A, sc in B, inc in B, sc 2 in B, sc in C, inc in C, sc 2 in C] twice, join. (30)
      Rnd 6: Ch 1, [sc 2 in A, inc in A, sc 2 in A, sc 2 in B, inc in B, sc 2 in B, sc 2 in C, inc in C, sc 2 in C] twice, join. (36)
      Rnd 7: Ch 1, [sc 2 in A, inc in A, sc 3 in A, sc 2 in B, inc in B, sc 3 in B, sc 2 in C, inc in C, sc 3 in C] twice, join. (42)
      Rnd 8: Ch 1, [sc 3 in A, inc in A, sc 3 in A, sc 3 in B, inc in B, sc 3 in B, sc 3 in C, inc in C, sc 3 in C] twice, join. (48)
      Rnd 9: Ch 1, [sc 3 in A, inc in A, sc 4 in A, sc 3 in B, inc in B, sc 4 in B, sc 3 in C, inc in C, sc 4 in C] twice, join. (54)
      Rnd 10: Ch 1, [sc 4 in A, inc in A, sc 4 in A, sc 4 in B, inc in B, sc 4 in B, sc 4 in C, inc in C, sc 4 in C] twice, join. (60)
      Rnd 11: Ch 1, [sc 10 in A, sc 10 in B, sc 10 in C] twice, join. (60)
      Rnd 12: Ch 1, [sc 4 in A, inc in A, sc 5 in A, sc 4 in B, inc in B, sc 5 in B, sc 4 in C, inc in C, sc 5 in C] twice, join. (66)
      Rnd 13: Ch 1, [sc 11 in A, sc 11 in B, sc 11 in C] twice, join. (66)
      Rnd 14: Ch 1, [sc 5 in A, inc in A, sc 5 in A, sc 5 in B, inc in B, sc 5 in B, sc 5 in C, inc in C, sc 5 in C] twice, join. (72)
      Rnds 15-16: Ch 1, [sc 12 in A, sc 12 in B, sc 12 in C] twice, join. (72)
      Rnd 17: Ch 1, [sc 5 in A, inc in A, sc 6 in A, sc 5 in B, inc in B, sc 6 in B, sc 5 in C, inc in C, sc 6 in C] twice, join. (78)
      Rnds 18-19: Ch 1, [sc 13 in A, sc 13 in B, sc 13 in C] twice, join. (78)
      Rnd 20: Ch 1, [sc 6 in A, inc in A, sc 6 in A, sc 6 in B, inc in B, sc 6 in B, sc 6 in C, inc in C, sc 6 in C] twice, join. (84)
      Rnds 21-28: Ch 1, [sc 14 in A, sc 14 in B, sc 14 in C] twice, join. (84)
      Rnds 29-30: With D, ch 1, sc in each st around, join. (84)
    details:
      - { kind: button, sizeMm: 18, color: D, at: start }
  - name: Peak
    rows: |
      With the outside facing you, join D in the 31st stitch of Rnd 30. Work tightly, so that the peak holds itself out. Start Row 1 in the stitch where you joined.
      Row 1: With D, ch 1, sc in next 24 sts, turn. (24)
      Row 2: Ch 1, dec, sc 5, inc, sc 8, inc, sc 5, dec, turn. (24)
      Row 3: Ch 1, dec, sc 3, inc, sc 12, inc, sc 3, dec, turn. (24)
      Rows 4-9: Repeat Rows 2-3. (24)
      Row 10: Ch 1, dec, sc 20, dec, turn. (22)
      Row 11: Ch 1, dec twice, sc 14, dec twice. (18)
    attach: { to: Cap, at: { landmark: end, side: front }, worked: true, sink: 4 }
    direction: [0, -0.15, 1]
view: { background: cream, azimuth: -45, elevation: 18 }
