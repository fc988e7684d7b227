title: Festival Fringe Crossbody Bag
description: Spike stitches bite into each other in desert stripes above a long, swinging fringe. The bag is a simple tube sewn shut at the bottom, with a button and loop at the top.
difficulty: easy
access: pro
published: 2026-06-22
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: toffee, B: cream, C: turquoise }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Draw each spike up loosely, or the fabric will pucker. Take care not to twist the chain when you join it.
pieces:
  - name: Bag
    rows: |
      With A, ch 64, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (64)
      Rnds 2-5: Ch 1, sc in each st around, join. (64)
      Rnd 6: With B, ch 1, [sc, spike st] 32 times, join. (64)
      Rnds 7-8: Ch 1, sc in each st around, join. (64)
      Rnd 9: With C, ch 1, [sc 3, spike st] 16 times, join. (64)
      Rnds 10-11: Ch 1, sc in each st around, join. (64)
      Rnd 12: With B, ch 1, [sc, spike st, sc 2] 16 times, join. (64)
      Rnds 13-14: Ch 1, sc in each st around, join. (64)
      Rnd 15: With A, ch 1, [spike st, sc] 32 times, join. (64)
      Rnds 16-20: Ch 1, sc in each st around, join. (64)
      Rnds 21-35: Repeat Rnds 6-20. (64)
    closeStart: seam
    depth: 0.22
    details:
      - { kind: fringe, color: A, lengthCm: 10, along: bottom }
      - { kind: button, color: C, sizeMm: 18, at: { round: 33, side: front } }
      - { kind: loop, name: button loop, color: A, lengthCm: 8, direction: up, at: { round: 35, side: back } }
  - name: Strap
    rows: |
      With A, ch 181.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (180)
      Row 2: Ch 1, sc in each st across, turn. (180)
      Row 3: Ch 1, sc in each st across. (180)
    attach: { to: Bag, by: ends, at: { round: 33, side: sides } }
finishing:
  - To close the top, bring the loop over to the front and slip it around the button.
view: { pose: lying, azimuth: -24, elevation: 36, zoom: 1.05, background: peach }
