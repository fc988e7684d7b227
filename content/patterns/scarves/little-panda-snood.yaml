title: Little Panda Snood
description: A child’s pull-on snood with a panda’s face on the front and two round ears on the rim. The features are crocheted or embroidered, and there are no ends to tie.
difficulty: easy
access: pro
week: 8
yarn: { weight: 4, fiber: acrylic }
hookMm: 5
colors: { A: white, B: black }
stitchMultiple: { multiple: 2, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a sl st in its first stitch. The joins go at the back.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - This is for a child of school age. Take it off for sleep and for climbing.
pieces:
  - name: Snood
    rows: |
      With B, ch 76, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (76)
      Rnds 2-3: Ch 2, [FPdc around next st, BPdc around next st] 38 times, join. (76)
      Rnds 4-23: With A, ch 1, sc in each st around, join. (76)
    depth: 0.6
    details:
      - { kind: embroidery, shape: noseAndMouth, size: 4, color: B, at: { round: 11, side: front } }
  - name: Eye patch
    rows: |
      Rnd 1: With B, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, inc x 6, join. (12)
      Rnd 3: Ch 1, [sc, inc] x 6, join. (18)
      Rnd 4: Ch 1, [sc 2, inc] x 6, join. (24)
    plural: Eye patches
    attach: { to: Snood, at: { round: 15, apart: 14 } }
    details:
      - { kind: embroidery, shape: happyEye, size: 3, color: A, at: center }
  - name: Ear
    rows: |
      Rnd 1: With B, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, inc x 6, join. (12)
      Rnd 3: Ch 1, [sc 2, inc] x 4, join. (16)
      Rnds 4-6: Ch 1, sc in each st around, join. (16)
      Rnd 7: Ch 1, [sc 2, dec] x 4, join. (12)
    shape: flattened
    attach: { to: Snood, at: { round: 23, apart: 21 } }
    direction: [0.2, 1, 0]
view: { pose: standing, elevation: 20, background: sage }
