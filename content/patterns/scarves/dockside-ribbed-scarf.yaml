title: Dockside Ribbed Scarf
description: A long, thick scarf with deep ridges that look like knitted ribbing, and one off-centre racing stripe. It is worked lengthways in a single stitch.
difficulty: beginner
access: free
published: 2026-01-19
yarn: { weight: 5, fiber: wool }
hookMm: 6.5
colors: { A: navy, B: ochre, C: oatmeal }
stitchMultiple: { multiple: 1, offset: 2 }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
  - The top of each stitch looks like a V. The back loop is the strand further from you. Working under that strand alone leaves the other standing as a ridge.
  - Each row runs the full length of the scarf. Put a marker in the first stitch of every row, so that you know where the next row ends.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
  - For another length, start with any number of chains. Every 11 add about 10 cm.
pieces:
  - name: Scarf
    rows: |
      With A, ch 182.
      Row 1: Hdc in 3rd ch from hook and in each ch across, turn. (180)
      Rows 2-9: Ch 2, hdc in back loop only of each st across, turn. (180)
      Rows 10-11: With B, repeat Row 2. (180)
      Row 12: With C, repeat Row 2. (180)
      Rows 13-16: With A, repeat Row 2. (180)
view: { pose: wrapped, background: stone }
