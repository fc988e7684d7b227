title: Deckchair Stripe Scarf
description: Seaside stripes run the whole length of this cotton scarf, on either side of a line of eyelets. It is worked in a few long rows and finished with a fringe.
difficulty: beginner
access: free
published: 2026-06-08
yarn: { weight: 3, fiber: cotton-blend }
hookMm: 4.5
colors: { A: cobalt, B: white, C: coral, D: sunflower }
stitchMultiple: { multiple: 2, offset: 1 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. Skip the stitch at its base unless told otherwise, and work the last stitch of each row into the top of the ch 3 below. In Row 1, the chains that you pass over count as the first dc.
  - The ch 1 at the start of a single crochet row does not count as a stitch.
  - The starting chain is as long as the scarf. Keep it loose, and clip a marker into every 50th chain so that you never have to count from the beginning.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
pieces:
  - name: Scarf
    rows: |
      With A, ch 243.
      Row 1: Dc in 4th ch from hook and in each ch across, turn. (241)
      Row 2: Ch 3, dc in each st across, turn. (241)
      Row 3: With B, ch 3, dc in each st across, turn. (241)
      Rows 4-5: With C, ch 3, dc in each st across, turn. (241)
      Rows 6-7: With B, ch 1, sc in each st across, turn. (241)
      Row 8: With D, ch 1, sc in each st across, turn. (241)
      Row 9: Ch 3, [ch 1, skip 1 st, dc in next st] 120 times, turn. (121 dc)
      Row 10: Ch 1, sc in first st, [sc in next ch-1 sp, sc in next dc] 120 times, turn. (241)
      Rows 11-12: With B, ch 1, sc in each st across, turn. (241)
      Rows 13-14: With C, ch 3, dc in each st across, turn. (241)
      Row 15: With B, ch 3, dc in each st across, turn. (241)
      Rows 16-17: With A, ch 3, dc in each st across, turn. (241)
    details:
      - {
          kind: fringe,
          color: B,
          along: sides,
          lengthCm: 10,
          note: 'The rows run lengthways, so the side edges are the two short ends.',
        }
view: { pose: looped, background: sky }
