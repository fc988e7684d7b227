title: Deckchair Stripe First Mitts
description: Straight fingerless mitts in bold stripes of half double crochet. A few chains make the thumb hole, so there is no shaping and nothing to sew.
difficulty: beginner
access: free
published: 2026-03-30
yarn: { weight: 4, fiber: wool-blend }
hookMm: 5
colors: { A: cobalt, B: white, C: coral }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Check that the starting chain is not twisted before you join it, and that the ring slips over your hand.
  - To change colour, make the joining sl st with the new yarn. Let the other colour hang inside until you need it again.
pieces:
  - name: Mitt
    rows: |
      With A, ch 26 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, hdc in each ch around, join. (26)
      Rnd 2: Ch 2, hdc in each st around, join. (26)
      Rnds 3-4: With B, ch 2, hdc in each st around, join. (26)
      Rnds 5-6: With A, ch 2, hdc in each st around, join. (26)
      Rnds 7-10: Repeat Rnds 3-6. (26)
      Rnds 11-12: With B, ch 2, hdc in each st around, join. (26)
      The chains in the next round bridge the thumb hole. Keep them loose.
      Rnd 13: With A, ch 2, hdc 11, ch 4, skip 5 sts, hdc 10, join. (21 hdc, 4 ch)
      Rnd 14: Ch 2, hdc in each st and ch around, join. (25)
      Rnds 15-16: With B, ch 2, hdc in each st around, join. (25)
      Rnds 17-18: With C, ch 1, sc in each st around, join. (25)
    depth: 0.45
  - name: Thumb
    rows: |
      Join C to the first skipped stitch of the thumb hole. The six stitches along the chain are one in each chain and one in each corner.
      Rnd 1: Ch 1, sc in each of the 5 skipped sts, work 6 sc evenly along the chain, join. (11)
      Rnds 2-4: Ch 2, hdc in each st around, join. (11)
    attach: { to: Mitt, at: opening, worked: true }
view: { background: butter }
