title: Commuter Flip-Top Mittens
description: Fingerless mitts with a contrasting hood that pulls over the fingers. The hood is sewn across the back of the hand only, and folds down to a button when you need your fingertips.
difficulty: intermediate
access: pro
published: 2026-12-07
yarn: { weight: 4, fiber: wool }
hookMm: 4.5
colors: { A: slate, B: sunflower }
fit: hand man S
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Mitt
    rows: |
      With A, ch 30 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (30)
      Rnds 2-5: Ch 2, [BPdc around next st, FPdc around next st] 15 times, join. (30)
      Rnd 6: Ch 1, sc 14, inc twice, sc 14, join. (32)
      Rnds 7-8: Ch 1, sc in each st around, join. (32)
      Rnd 9: Ch 1, sc 14, inc 4 times, sc 14, join. (36)
      Rnds 10-12: Ch 1, sc in each st around, join. (36)
      Rnd 13: Ch 1, sc 15, inc, sc 4, inc, sc 15, join. (38)
      Rnds 14-15: Ch 1, sc in each st around, join. (38)
      Rnd 16: Ch 1, sc 15, ch 2, skip 8 sts, sc 15, join. (30 sc, 2 ch)
      Rnd 17: Ch 1, sc in each st and ch around, join. (32)
      Rnds 18-24: Ch 1, sc in each st around, join. (32)
    depth: 0.35
    details:
      - {
          kind: button,
          sizeMm: 18,
          at: { round: 3 },
          note: 'It goes on the back of the wrist, where the loop reaches when the hood is folded down.',
        }
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 8 skipped sts, work 4 sc evenly along the chain, join. (12)
      Rnds 2-7: Ch 1, sc in each st around, join. (12)
      Rnds 8-10: With B, ch 1, sc in each st around, join. (12)
      Rnd 11: Ch 1, dec 6 times, join. (6)
    attach: { to: Mitt, at: opening, worked: true }
    direction: [-0.95, 1, 0]
  - name: Hood
    rows: |
      Rnd 1: With B, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc 2, 2 hdc in next st] 6 times, join. (24)
      Rnd 4: Ch 1, [hdc 3, 2 hdc in next st] 6 times, join. (30)
      Rnd 5: Ch 1, [hdc 4, 2 hdc in next st] 6 times, join. (36)
      Rnds 6-10: Ch 1, hdc in each st around, join. (36)
      Rnds 11-12: Ch 2, [BPdc around next st, FPdc around next st] 18 times, join. (36)
    depth: 0.38
    attach:
      {
        to: Mitt,
        at: { round: 21 },
        note: 'First lay the pair with their thumbs facing each other, so that you get a left and a right. Sew only the 18 stitches across the back of the hand, and leave the palm side open.',
      }
    details:
      - { kind: loop, name: button loop, color: B, lengthCm: 5, at: start }
view: { background: cream }
