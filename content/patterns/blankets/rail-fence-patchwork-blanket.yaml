title: Rail Fence Patchwork Blanket
description: One small square of three stripes is all you make, over and over. Laid upright and sideways by turns, the squares form staircases across the blanket.
difficulty: beginner
access: free
week: 7
yarn: { weight: 6, fiber: acrylic }
hookMm: 9
colors: { A: petrol, B: cream, C: ochre }
notes:
  - The ch 2 at the start of a row does not count as a stitch, so work the first hdc in the very first stitch.
  - Change colour on the last yarn over of a row. Fold your first square corner to corner to check that it is as tall as it is wide.
  - Before it is turned, a square lies with its A stripe at the bottom. Where stitches meet row ends, pin the corners together and space the sewing evenly.
pieces:
  - name: Square
    rows: |
      With A, ch 14.
      Row 1 (RS): Hdc in 3rd ch from hook and in each ch across, turn. (12)
      Rows 2-3: Ch 2, hdc in each st across, turn. (12)
      Rows 4-6: With B, ch 2, hdc in each st across, turn. (12)
      Rows 7-9: With C, repeat Row 2. (12)
    motifs:
      columns: 7
      rows: 9
      variants: [{}, { quarterTurns: 1 }]
      joinColor: B
view: { pose: draped, background: blush }
