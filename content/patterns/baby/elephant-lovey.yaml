title: Little Elephant Lovey
description: An elephant with wide ears and a curling trunk looks out from the middle of a small square blanket. The ears and the scalloped edge give a baby plenty to hold.
difficulty: intermediate
access: pro
published: 2026-02-23
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: silver, B: teal, C: white, D: pink }
fit: blanket lovey
notes:
  - On the blanket, the chains at the start of a round do not count as a stitch, and each round is joined with a slip stitch in its first stitch. Work the head tightly, so that no stuffing shows.
  - For safe sleep, keep this out of the cot for the first year, and take it away if the baby dozes off. Check every seam before each use.
pieces:
  - name: Blanket
    rows: |
      Rnd 1: With B, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, [dc, 5 dc in next st, dc] 4 times, join. (28)
      Rnd 3: Ch 2, [dc 3, 5 dc in next st, dc 3] 4 times, join. (44)
      Rnd 4: Ch 2, [dc 5, 5 dc in next st, dc 5] 4 times, join. (60)
      Rnd 5: Ch 2, [dc 7, 5 dc in next st, dc 7] 4 times, join. (76)
      Rnd 6: Ch 2, [dc 9, 5 dc in next st, dc 9] 4 times, join. (92)
      Rnd 7: Ch 2, [dc 11, 5 dc in next st, dc 11] 4 times, join. (108)
      Rnd 8: Ch 2, [dc 13, 5 dc in next st, dc 13] 4 times, join. (124)
      Rnd 9: With C, ch 2, [dc 15, 5 dc in next st, dc 15] 4 times, join. (140)
      Rnd 10: With B, ch 2, [dc 17, 5 dc in next st, dc 17] 4 times, join. (156)
      Rnd 11: With C, ch 2, [dc 19, 5 dc in next st, dc 19] 4 times, join. (172)
      Rnd 12: With B, ch 2, [dc 21, 5 dc in next st, dc 21] 4 times, join. (188)
      Rnd 13: Ch 2, [dc 23, 5 dc in next st, dc 23] 4 times, join. (204)
      Rnd 14: With D, ch 1, [sc in next st, skip 1 st, 5 hdc in next st, skip 1 st] 51 times, join. (306)
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 6, inc] x 6 (48)
      Rnd 9: [sc 7, inc] x 6 (54)
      Rnds 10-17: sc in each st around (54)
      Rnd 18: [sc 7, dec] x 6 (48)
      Rnd 19: [sc 6, dec] x 6 (42)
      Rnd 20: [sc 5, dec] x 6 (36)
      Rnd 21: [sc 4, dec] x 6 (30)
      Rnd 22: [sc 3, dec] x 6 (24)
      Rnd 23: [sc 2, dec] x 6 (18)
      Rnd 24: [sc, dec] x 6 (12)
      Rnd 25: dec x 6 (6)
    shape: stuffed
    attach:
      {
        to: Blanket,
        at: center,
        by: side,
        note: 'Stitch around a circle about 3 cm across on its underside, twice, so that it cannot wobble or pull away.',
      }
    direction: [0, 1, 0.4]
    details:
      - { kind: embroidery, shape: eye, at: { round: 11, side: front, apart: 10 } }
      - { kind: embroidery, name: cheeks, shape: oval, color: D, at: { round: 14, side: front, apart: 14 } }
  - name: Trunk
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc in back loop only of each st around (10)
      Rnds 4-8: sc in each st around (10)
      Rnd 9: [sc 4, inc] x 2 (12)
      Rnds 10-12: sc in each st around (12)
      Rnd 13: [sc 3, inc] x 3 (15)
      Rnd 14: [sc 4, inc] x 3 (18)
    shape: stuffed
    attach: { to: Head, at: { round: [12, 16], side: front }, sink: -1.5 }
    direction: [-0.15, -1, 0.12]
    bend: { degrees: 95, toward: [1, 0, 0.1] }
  - name: Ear
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnds 7-11: sc in each st around (36)
      Rnd 12: [sc 4, dec] x 6 (30)
      Rnd 13: [sc 3, dec] x 6 (24)
      Rnd 14: [sc 2, dec] x 6 (18)
    shape: flattened
    cup: 0.4
    attach: { to: Head, at: { round: [8, 16], side: sides } }
finishing:
  - Sew round the trunk and the ears a second time, so that no part can be pulled or chewed off.
view: { pose: lying, azimuth: -12, elevation: 66, zoom: 1.05, background: peach }
