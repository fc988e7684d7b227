title: Weekend Jumbo Ridge Throw
description: Jumbo yarn and one stitch worked in the back loop make a deeply ridged throw that grows by the minute. It has a pair of dark stripes at each end and a fat tassel on every corner.
difficulty: beginner
access: free
published: 2026-01-05
yarn: { weight: 7, fiber: wool-blend }
hookMm: 15
colors: { A: cream, B: charcoal }
fit: blanket throw
stitchMultiple: { multiple: 1, offset: 0 }
notes:
  - The ch 2 at the start of a row does not count as a stitch, so work the first hdc in the very first stitch.
  - The top of each stitch is a V. The back loop is the half of the V that is further from you, and the half you leave forms the ridge.
  - To change colour, work the last yarn over of a row with the new yarn. Rest the throw on a table as it gets heavy.
  - For another width, start with any number of chains. Each one adds a little over 2 cm.
pieces:
  - name: Throw
    rows: |
      With A, ch 56.
      Row 1 (RS): Hdc in 3rd ch from hook and in each ch across, turn. (54)
      Rows 2-5: Ch 2, hdc in first st, hdc in back loop only of next 52 sts, hdc in last st, turn. (54)
      Rows 6-7: With B, repeat Row 2. (54)
      Rows 8-9: With A, repeat Row 2. (54)
      Row 10: With B, repeat Row 2. (54)
      Rows 11-36: With A, repeat Row 2. (54)
      Row 37: With B, repeat Row 2. (54)
      Rows 38-39: With A, repeat Row 2. (54)
      Rows 40-41: With B, repeat Row 2. (54)
      Rows 42-46: With A, repeat Row 2. (54)
    details:
      - {
          kind: tassel,
          color: B,
          lengthCm: 18,
          at: corners,
          note: Stop winding sooner if the bundle grows too thick to tie.,
        }
finishing:
  - If the yarn is too thick for a needle, tuck the ends through the backs of the stitches with your fingers.
view: { pose: draped, zoom: 0.8, background: sage }
