title: Wide-Eyed Owl Mittens
description: Children’s mittens with an owl on the back of each hand, from its speckled breast to its pointed ear tufts. The thumbs are the wings, so they flap.
difficulty: easy
access: free
week: 3
yarn: { weight: 3, fiber: acrylic }
hookMm: 3.5
colors: { A: chestnut, B: caramel, C: cream, D: sunflower }
fit: hand child 6-8 years
pair: true
notes:
  - The ch 1 at the start of a cuff round does not count as a stitch. After the cuff, work in a spiral.
  - In the speckled rounds, work over the unused yarn, and change colour in the last yarn over of the stitch before.
  - Before you add the faces, lay the pair with their thumbs facing each other, so that you get a left and a right. The side that is now uppermost is the front of the owl, and is worn on the back of the hand.
pieces:
  - name: Mitten
    rows: |
      With A, ch 32 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (32)
      Rnds 2-6: Ch 1, [FPdc around next st, hdc] 16 times, join. (32)
      Rnd 7: With B, sc 14, inc x 4, sc 14 (36)
      Rnd 8: sc in each st around (36)
      Rnd 9: [sc 2 in B, sc in C] x 12 (36)
      Rnd 10: With B, sc in each st around (36)
      Rnd 11: [sc in C, sc 2 in B] x 12 (36)
      Rnd 12: With B, sc 15, [inc, sc] x 3, sc 15 (39)
      Rnd 13: [sc 2 in B, sc in C] x 13 (39)
      Rnd 14: With B, sc in each st around (39)
      Rnd 15: [sc in C, sc 2 in B] x 13 (39)
      Rnd 16: With B, sc 19, inc, sc 19 (40)
      Rnd 17: sc 16, ch 4, skip 8 sts, sc 16 (32 sc, 4 ch)
      Rnd 18: sc in each st and ch around (36)
      Rnds 19-21: Repeat Rnds 9-11. (36)
      Rnd 22: With B, sc in each st around (36)
      Rnds 23-37: With A, sc in each st around (36)
      Rnd 38: [dec, sc 14, dec] x 2 (32)
      Rnd 39: [dec, sc 12, dec] x 2 (28)
      Rnd 40: [dec, sc 10, dec] x 2 (24)
    depth: 0.3
    closeEnd: seam
    details:
      - { kind: embroidery, name: beak, shape: nose, size: 3, color: D, at: { round: 26, side: front } }
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: sc in each of the 8 skipped sts, work 4 sc evenly along the chain (12)
      Rnds 2-10: sc in each st around (12)
      Rnd 11: dec x 6 (6)
    attach: { to: Mitten, at: opening, worked: true }
  - name: Eye
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With C, [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
    attach:
      {
        to: Mitten,
        by: face,
        at: { round: 31, apart: 7.5 },
        note: 'Sew each in place around the edge, through one layer only.',
      }
    details:
      - { kind: embroidery, name: pupil, shape: eye, size: 2, at: center }
  - name: Ear tuft
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [inc, sc] x 2 (6)
      Rnd 3: [inc, sc 2] x 2 (8)
      Rnd 4: [inc, sc 3] x 2 (10)
      Rnd 5: sc in each st around (10)
    shape: flattened
    attach: { to: Mitten, at: { round: 39, side: sides } }
    direction: [0.6, 1, 0]
view: { background: sky }
