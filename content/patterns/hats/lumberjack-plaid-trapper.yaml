title: Lumberjack Plaid Trapper Hat
description: A red and black check trapper hat with long ear flaps and a turned-up front panel. Loop stitch gives the trim the look of sheepskin.
difficulty: intermediate
access: pro
published: 2026-11-23
yarn: { weight: 4, fiber: wool }
hookMm: 5
fit: head man
colors: { A: black, B: burgundy, C: red, D: cream }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - In rounds with two colours, work over the unused yarn and keep it slack enough to stretch. Change colour in the last yarn over of the stitch before. An hdc inc is 2 hdc in one stitch.
  - Loops form on the side that faces away from you, so they are worked on wrong-side rows. Sew the front panel on with its loops outwards.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With B, ch 1, 10 hdc in a magic ring, join. (10)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (20)
      Rnd 3: Ch 1, [hdc 2, 2 hdc in next st] 6 times, hdc 2, join. (26)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st] 13 times, join. (39)
      Rnd 5: Ch 1, hdc in each st around, join. (39)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st] 13 times, join. (52)
      Rnd 7: Ch 1, [hdc 2 in A, hdc 2 in B] 13 times, join. (52)
      Rnd 8: Ch 1, [hdc in A, hdc inc in A, hdc 2 in B] 13 times, join. (65)
      Rnd 9: Ch 1, [hdc 3 in B, hdc in C, hdc inc in C] 13 times, join. (78)
      Rnd 10: Ch 1, [hdc 3 in B, hdc 3 in C] 13 times, join. (78)
      Rnds 11-12: Ch 1, [hdc 3 in A, hdc 3 in B] 13 times, join. (78)
      Rnds 13-14: Ch 1, [hdc 3 in B, hdc 3 in C] 13 times, join. (78)
      Rnds 15-16: Ch 1, [hdc 3 in A, hdc 3 in B] 13 times, join. (78)
      Rnds 17-18: Ch 1, [hdc 3 in B, hdc 3 in C] 13 times, join. (78)
      Rnds 19-20: Ch 1, [hdc 3 in A, hdc 3 in B] 13 times, join. (78)
      Rnd 21: With D, ch 1, sc in each st around, join. (78)
    depth: 0.9
  - name: Ear flap
    rows: |
      With the inside of the hat facing you, join D to Rnd 21, in the 12th stitch from the join for the first flap and the 53rd for the second. Start Row 1 in the stitch where you joined.
      Row 1: With D, ch 1, sc in next 15 sts, turn. (15)
      Row 2: Ch 1, sc in each st across, turn. (15)
      Row 3: Ch 1, loop st in each st across, turn. (15)
      Rows 4-11: Repeat Rows 2-3. (15)
      Row 12: Ch 1, dec, sc 11, dec, turn. (13)
      Row 13: Ch 1, dec, loop st in next 9 sts, dec, turn. (11)
      Row 14: Ch 1, dec, sc 7, dec, turn. (9)
      Row 15: Ch 1, dec, loop st in next 5 sts, dec. (7)
    attach: { to: Hat, at: { landmark: end, side: sides }, worked: true }
  - name: Front panel
    rows: |
      With D, ch 22.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (21)
      Row 2: Ch 1, loop st in each st across, turn. (21)
      Row 3: Ch 1, sc in each st across, turn. (21)
      Rows 4-7: Repeat Rows 2-3. (21)
      Row 8: Ch 1, dec, loop st in next 17 sts, dec. (19)
    attach: { to: Hat, at: { round: [16, 21], side: front }, by: face }
view: { background: sage, azimuth: 30 }
