title: High-Top Baby Trainers
description: Soft pram shoes dressed up as canvas high-tops, with a pinstriped sole, a white toe cap and ankle patches. The laces are embroidered flat, so they never come undone.
difficulty: intermediate
access: pro
published: 2026-05-25
yarn: { weight: 2, fiber: cotton }
hookMm: 2.75
colors: { A: white, B: red, C: navy }
fit: foot 3-6 months
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Where a round says join, sl st in its first stitch.
  - These are for babies who are not yet walking, as the soles have no grip. Work Rnds 17-25 loosely, so that the heel slips in.
pieces:
  - name: Shoe
    rows: |
      With A, ch 16.
      Rnd 1: Sc in 2nd ch from hook, sc in next 13 ch, 3 sc in last ch, working along the other side of the chain, sc in next 13 ch, 2 sc in last ch, join. (32)
      Rnd 2: Ch 1, inc, sc 13, inc x 3, sc 13, inc x 2, join. (38)
      Rnd 3: Ch 1, sc, inc, sc 13, [sc, inc] x 3, sc 13, [sc, inc] x 2, join. (44)
      Rnd 4: Ch 1, sc 2, inc, sc 13, [sc 2, inc] x 3, sc 13, [sc 2, inc] x 2, join. (50)
      Rnd 5: Ch 1, sc 3, inc, sc 13, [sc 3, inc] x 3, sc 13, [sc 3, inc] x 2, join. (56)
      Rnd 6: Ch 1, sc 4, inc, sc 13, [sc 4, inc] x 3, sc 13, [sc 4, inc] x 2, join. (62)
      Rnd 7: Ch 1, sc in back loop only of each st around, join. (62)
      Rnd 8: With C, ch 1, sc in each st around, join. (62)
      Rnd 9: With A, ch 1, sc in each st around, join. (62)
      Work over B across the toe cap.
      Rnds 10-11: Ch 1, sc 17 in B, sc 18 in A, sc 27 in B, join. (62)
      Rnd 12: Ch 1, sc 17 in B, [dec in A, sc in A] 6 times, sc 27 in B, join. (56)
      Rnd 13: Ch 1, sc 17 in B, [dec in A] 6 times, sc 27 in B, join. (50)
      Rnd 14: With B, ch 1, sc 14, dec 6 times, sc 24, join. (44)
      Rnd 15: Ch 1, sc 13, dec 4 times, sc 23, join. (40)
      Rnd 16: Ch 1, sc 11, dec 4 times, sc 21, join. (36)
      Rnds 17-24: Ch 1, sc in each st around, join. (36)
      Rnd 25: With A, ch 1, sc in each st around, join. (36)
    details:
      - {
          kind: embroidery,
          name: laces,
          shape: dash,
          size: 4,
          color: A,
          at:
            [
              { round: 15, side: front },
              { round: 17, side: front },
              { round: 19, side: front },
              { round: 21, side: front },
              { round: 23, side: front },
            ],
          note: Leave no loops inside.,
        }
  - name: Patch
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
    plural: Patches
    attach: { to: Shoe, by: face, at: { round: [19, 22], side: sides } }
    details:
      - { kind: embroidery, name: dot, shape: oval, size: 1.5, color: C, at: center }
view: { azimuth: 38, elevation: 22, background: sky }
