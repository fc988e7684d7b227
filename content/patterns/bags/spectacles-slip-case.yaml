title: Spectacles Slip Case
description: A soft glasses case with a pair of round spectacles stitched on the front. The snug ribbed end holds your glasses in without a fastening.
difficulty: easy
access: pro
published: 2026-02-16
yarn: { weight: 2, fiber: cotton }
hookMm: 3
colors: { A: mint, B: petrol }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Case
    rows: |
      With A, ch 18.
      Rnd 1: Sc in 2nd ch from hook, sc in next 15 ch, 3 sc in last ch, working along the other side of the chain, sc in next 15 ch, 2 sc in last ch, join. (36)
      Rnd 2: Ch 1, inc, sc 15, inc 3 times, sc 15, inc twice, join. (42)
      Rnds 3-36: Ch 1, sc in each st around, join. (42)
      Rnd 37: With B, ch 2, [dc 19, dc2tog] twice, join. (40)
      Rnds 38-41: Ch 2, [FPdc around next st, BPdc around next st] 20 times, join. (40)
    depth: 0.35
    direction: left
    details:
      - kind: embroidery
        name: spectacles
        color: B
        at: { round: 19, side: front }
        shape:
          - [[-2, 0], [-3, 2.6], [-5.5, 3.6], [-8, 2.6], [-9, 0], [-8, -2.6], [-5.5, -3.6], [-3, -2.6], [-2, 0]]
          - [[2, 0], [3, 2.6], [5.5, 3.6], [8, 2.6], [9, 0], [8, -2.6], [5.5, -3.6], [3, -2.6], [2, 0]]
          - [[-2, 0.6], [0, 1.5], [2, 0.6]]
          - [[-9, 0.6], [-11.5, 1.5]]
          - [[9, 0.6], [11.5, 1.5]]
        note: With the case on its side, make two circles 8 rounds wide and 4 rounds apart, link them with an arch, and add a short arm at each side.
view: { azimuth: 16, elevation: 18, background: blush }
