title: Copse Fox Hat
description: A fox's white cheeks are worked into this hat in colourwork, narrowing the rust to a point at the nose. Tall dark-tipped ears stand on top.
difficulty: intermediate
access: pro
published: 2026-09-28
yarn: { weight: 4, fiber: wool }
hookMm: 5
fit: head child
colors: { A: rust, B: cream, C: charcoal }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In rounds with two colours, work over the unused yarn and keep it slack enough to stretch. Change colour in the last yarn over of the stitch before.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, 2 sc in each st around, join. (12)
      Rnd 3: Ch 1, [sc, inc] 6 times, join. (18)
      Rnd 4: Ch 1, [sc, inc, sc] 6 times, join. (24)
      Rnd 5: Ch 1, [sc 3, inc] 6 times, join. (30)
      Rnd 6: Ch 1, [sc 2, inc, sc 2] 6 times, join. (36)
      Rnd 7: Ch 1, [sc 5, inc] 6 times, join. (42)
      Rnd 8: Ch 1, [sc 3, inc, sc 3] 6 times, join. (48)
      Rnd 9: Ch 1, [sc 7, inc] 6 times, join. (54)
      Rnd 10: Ch 1, sc in each st around, join. (54)
      Rnd 11: Ch 1, [sc 4, inc, sc 4] 6 times, join. (60)
      Rnd 12: Ch 1, sc in each st around, join. (60)
      Rnd 13: Ch 1, [sc 9, inc] 6 times, join. (66)
      Rnds 14-18: Ch 1, sc in each st around, join. (66)
      Rnd 19: Ch 1, sc 21 in A, sc 5 in B, sc 14 in A, sc 5 in B, sc 21 in A, join. (66)
      Rnd 20: Ch 1, sc 19 in A, sc 9 in B, sc 10 in A, sc 9 in B, sc 19 in A, join. (66)
      Rnds 21-22: Ch 1, sc 17 in A, sc 12 in B, sc 8 in A, sc 12 in B, sc 17 in A, join. (66)
      Rnds 23-24: Ch 1, sc 16 in A, sc 14 in B, sc 6 in A, sc 14 in B, sc 16 in A, join. (66)
      Rnds 25-26: Ch 1, sc 15 in A, sc 16 in B, sc 4 in A, sc 16 in B, sc 15 in A, join. (66)
      Rnds 27-28: Ch 1, sc 15 in A, sc 17 in B, sc 2 in A, sc 17 in B, sc 15 in A, join. (66)
      Rnds 29-31: Ch 1, sc 15 in A, sc 36 in B, sc 15 in A, join. (66)
    depth: 0.85
    front: { round: 27, stitch: 33 }
    details:
      - { kind: embroidery, shape: sleepingEye, size: 3.6, color: C, at: { round: 24, side: front, apart: 14 } }
  - name: Ear
    rows: |
      Rnd 1: With C, ch 1, 4 sc in a magic ring, join. (4)
      Rnd 2: Ch 1, [sc, inc] twice, join. (6)
      Rnd 3: Ch 1, [sc, inc] 3 times, join. (9)
      Rnd 4: Ch 1, [sc 2, inc] 3 times, join. (12)
      Rnd 5: With A, ch 1, [sc 3, inc] 3 times, join. (15)
      Rnd 6: Ch 1, [sc 4, inc] 3 times, join. (18)
      Rnd 7: Ch 1, [sc 5, inc] 3 times, join. (21)
      Rnds 8-10: Ch 1, sc in each st around, join. (21)
    shape: flattened
    cup: 0.6
    attach: { to: Hat, at: { round: [5, 14], side: sides } }
  - name: Nose
    rows: |
      Rnd 1: With C, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, 2 sc in each st around, join. (12)
    attach: { to: Hat, at: { round: 28, side: front } }
view: { background: sage, azimuth: 6 }
