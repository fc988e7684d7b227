title: Little Fox Mittens
description: Children’s mittens that taper to a cream snout and a dark nose, with two pointed ears on the back of each hand. The sleepy eyes are embroidered, so they survive the wash.
difficulty: easy
access: pro
published: 2026-06-01
yarn: { weight: 3, fiber: superwash wool }
hookMm: 3.5
colors: { A: chocolate, B: orange, C: cream }
fit: hand child 4-6 years
pair: true
notes:
  - The ch 2 at the start of a cuff round does not count as a stitch. After the cuff, work in a spiral.
pieces:
  - name: Mitten
    rows: |
      With A, ch 28 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (28)
      Rnds 2-4: Ch 2, [FPdc around next st, BPdc around next st] 14 times, join. (28)
      Rnd 5: With B, [sc 6, inc] x 4 (32)
      Rnds 6-7: sc in each st around (32)
      Rnd 8: sc 15, inc x 2, sc 15 (34)
      Rnds 9-10: sc in each st around (34)
      Rnd 11: sc 15, inc, sc 2, inc, sc 15 (36)
      Rnds 12-13: sc in each st around (36)
      Rnd 14: sc 14, ch 4, skip 8 sts, sc 14 (28 sc, 4 ch)
      Rnd 15: sc in each st and ch around (32)
      Rnds 16-24: sc in each st around (32)
      Rnd 25: [sc 5 in C, sc 6 in B, sc 5 in C] x 2 (32)
      Rnd 26: [sc 6 in C, sc 4 in B, sc 6 in C] x 2 (32)
      Rnd 27: [sc 7 in C, sc 2 in B, sc 7 in C] x 2 (32)
      Rnd 28: With C, [dec, sc 12, dec] x 2 (28)
      Rnd 29: [dec, sc 10, dec] x 2 (24)
      Rnd 30: [dec, sc 8, dec] x 2 (20)
      Rnd 31: [dec, sc 6, dec] x 2 (16)
      Rnd 32: With A, [dec, sc 4, dec] x 2 (12)
      Rnd 33: sc in each st around (12)
      Rnd 34: dec x 6 (6)
    depth: 0.35
    direction: up
    details:
      - { kind: embroidery, shape: sleepingEye, size: 2.6, color: A, at: { round: 22, apart: 7 } }
  - name: Thumb
    rows: |
      Join B to the first skipped stitch of the opening.
      Rnd 1: sc in each of the 8 skipped sts, work 4 sc evenly along the chain (12)
      Rnds 2-9: sc in each st around (12)
      Rnd 10: dec x 6 (6)
    attach: { to: Mitten, at: opening, worked: true }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnd 5: With B, [sc 4, inc] x 2 (12)
      Rnd 6: [sc 5, inc] x 2 (14)
      Rnd 7: sc in each st around (14)
    shape: flattened
    attach:
      {
        to: Mitten,
        at: { round: 17, apart: 8 },
        note: 'First lay the pair with their thumbs facing each other, so that you get a left and a right. The tips point towards the cuff.',
      }
    direction: [0.3, 1, 0.55]
view: { elevation: 62, background: sage }
