title: Rosebud Ruffle Mitts
description: Fingerless mitts in a fine crumpled texture, with a flounce at the wrist and a rolled rose on each hand. The flounce is added last, worked down from the starting chain.
difficulty: easy
access: free
week: 4
yarn: { weight: 2, fiber: alpaca }
hookMm: 3.5
colors: { A: sage, B: cream, C: raspberry }
fit: hand woman S
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In the textured rounds, each sc sits on a dc and each dc on an sc.
pieces:
  - name: Mitt
    rows: |
      With A, ch 36 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (36)
      Rnds 2-3: Ch 2, dc in each st around, join. (36)
      Rnds 4-5: With C, ch 1, sc in each st around, join. (36)
      Rnd 6: With A, ch 1, [sc, dc] 18 times, join. (36)
      Rnd 7: Ch 2, [dc, sc] 18 times, join. (36)
      Rnds 8-11: Repeat Rnds 6-7. (36)
      Rnd 12: Ch 1, [sc, dc] 8 times, (sc, dc, sc) in next st, dc, sc, (dc, sc, dc) in next st, [sc, dc] 8 times, join. (40)
      Rnd 13: Ch 2, [dc, sc] 20 times, join. (40)
      Rnd 14: Ch 1, [sc, dc] 20 times, join. (40)
      Rnds 15-18: Repeat Rnds 13-14. (40)
      Rnd 19: Ch 2, [dc, sc] 8 times, ch 4, skip 8 sts, [dc, sc] 8 times, join. (32 sts, 4 ch)
      Rnd 20: Ch 1, [sc, dc] 8 times, hdc in next 4 ch, [sc, dc] 8 times, join. (36)
      Rnd 21: Ch 2, [dc, sc] 18 times, join. (36)
      Rnds 22-23: Repeat Rnds 6-7. (36)
      Rnd 24: With B, ch 1, [sc in next st, skip 1 st, 3 hdc in next st, skip 1 st] 9 times, join. (36)
    depth: 0.4
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 8 skipped sts, work 6 sc evenly along the chain, join. (14)
      Rnds 2-6: Ch 1, sc in each st around, join. (14)
      Rnd 7: With B, ch 1, sc in each st around, join. (14)
    attach: { to: Mitt, at: opening, worked: true }
    direction: [-1, 1, 0]
  - name: Flounce
    rows: |
      Hold the mitt wrist up and join B to the underside of the starting chain.
      Rnd 1: Ch 1, work 36 sc evenly around the edge, join. (36)
      Rnd 2: Ch 2, [dc 5, 2 dc in next st] 6 times, join. (42)
      Rnd 3: Ch 2, [dc 6, 2 dc in next st] 6 times, join. (48)
      Rnd 4: Ch 1, [sc in next st, skip 1 st, 5 dc in next st, skip 1 st] 12 times, join. (72)
    shape: soft
    depth: 0.4
    attach: { to: Mitt, at: start, by: start, worked: true }
  - name: Rose
    rows: |
      With C, ch 15.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (14)
      Row 2: Ch 1, [sc in next st, 5 dc in next st] 7 times. (42)
    shape: rolled
    attach:
      {
        to: Mitt,
        at: { round: 13, side: front },
        note: 'First lay the pair with their thumbs facing each other, so that you get a left and a right. Sew each in place around its base, through one layer only. That side is the back of the hand.',
      }
view: { background: blush }
