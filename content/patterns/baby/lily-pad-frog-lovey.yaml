title: Lily Pad Frog Lovey
description: A wide-mouthed frog peeps from a round lily pad with raised veins and a pink petal edge. The veins are post stitches, which small fingers like to trace.
difficulty: easy
access: pro
week: 7
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: teal, B: lime, C: pink, D: white }
notes:
  - On the lily pad, the chains at the start of a round do not count as a stitch, and each round is joined with a slip stitch in its first stitch. Work the frog tightly, so that no stuffing shows.
  - For safe sleep, keep this out of the cot for the first year, and take it away if the baby dozes off. Check every seam before each use.
pieces:
  - name: Lily pad
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [2 dc in next st, FPdc around next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc, 2 dc in next st, FPdc around next st] 12 times, join. (48)
      Rnd 5: Ch 2, [2 dc in next st, dc 2, FPdc around next st] 12 times, join. (60)
      Rnd 6: Ch 2, [dc 3, 2 dc in next st, FPdc around next st] 12 times, join. (72)
      Rnd 7: Ch 2, [2 dc in next st, dc 4, FPdc around next st] 12 times, join. (84)
      Rnd 8: Ch 2, [dc 5, 2 dc in next st, FPdc around next st] 12 times, join. (96)
      Rnd 9: Ch 2, [2 dc in next st, dc 6, FPdc around next st] 12 times, join. (108)
      Rnd 10: Ch 2, [dc 7, 2 dc in next st, FPdc around next st] 12 times, join. (120)
      Rnd 11: Ch 2, [2 dc in next st, dc 8, FPdc around next st] 12 times, join. (132)
      Rnd 12: With D, ch 1, [hdc 10, 2 hdc in next st] 12 times, join. (144)
      Rnd 13: With C, ch 1, [sc in next st, skip 2 sts, 7 dc in next st, skip 2 sts] 24 times, join. (192)
  - name: Head
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: sc in each st around (32)
      Rnd 6: [sc 3, inc] x 8 (40)
      Rnd 7: [sc 4, inc] x 8 (48)
      Rnd 8: sc in each st around (48)
      Rnd 9: [sc 5, inc] x 8 (56)
      Rnds 10-15: sc in each st around (56)
      Rnd 16: [sc 5, dec] x 8 (48)
      Rnd 17: [sc 6, dec] x 6 (42)
      Rnd 18: [sc 5, dec] x 6 (36)
      Rnd 19: [sc 4, dec] x 6 (30)
      Rnd 20: [sc 3, dec] x 6 (24)
      Rnd 21: [sc 2, dec] x 6 (18)
      Rnd 22: [sc, dec] x 6 (12)
      Rnd 23: dec x 6 (6)
    shape: stuffed
    attach:
      {
        to: Lily pad,
        at: center,
        by: side,
        note: 'Stitch around a circle about 3 cm across on its underside, twice, so that it cannot wobble or pull away.',
      }
    direction: [0, 1, 0.45]
    details:
      - { kind: embroidery, shape: smile, size: 8, at: { round: 13, side: front } }
      - { kind: embroidery, name: cheeks, shape: oval, size: 2.5, color: C, at: { round: 12, side: front, apart: 13 } }
  - name: Eye
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With B, [sc, inc] x 6 (18)
      Rnds 4-6: sc in each st around (18)
      Rnd 7: [sc, dec] x 6 (12)
      Rnd 8: dec x 6 (6)
    shape: stuffed
    attach: { to: Head, at: { round: [5, 7], side: sides, offset: 3 }, by: side }
    direction: [0, -0.45, 1]
    details:
      - { kind: embroidery, name: pupil, shape: eye, at: start }
  - name: Foot
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 2, inc] x 4 (16)
      Rnds 4-5: sc in each st around (16)
      Rnd 6: [sc 2, dec] x 4 (12)
      Rnds 7-9: sc in each st around (12)
    plural: Feet
    shape: flattened
    attach: { to: Head, at: { round: 19, side: front, apart: 9 } }
    direction: [0.7, -1, -0.3]
    details:
      - { kind: embroidery, shape: toes, color: A, at: { round: 3, side: front } }
finishing:
  - Sew round the eyes and the feet a second time, so that no part can be pulled or chewed off.
view: { pose: lying, elevation: 52, background: sky }
