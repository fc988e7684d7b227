title: Fisherman Rib Beanie
description: A snug ribbed beanie that looks knitted but is one crocheted rectangle. Seam it, gather the top and turn up the brim, with no increases to count.
difficulty: beginner
access: free
published: 2026-10-19
yarn: { weight: 4, fiber: wool }
hookMm: 5.5
colors: { A: teal }
fit: head man
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The rows run from the brim to the crown, so the chain sets the height and the number of rows sets the width.
  - The back loop is the half of a stitch's top V that is further from you. The ch 1 at the start of a row does not count as a stitch.
  - For an hdc, yarn over, insert the hook and pull up a loop, then yarn over and pull through all three loops.
pieces:
  - name: Rectangle
    rows: |
      Ch 43.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (42)
      Rows 2-50: Ch 1, hdc in back loop only of each st across, turn. (42)
    shape: tube
    closeEnd: gather
    cuffCm: 6.5
    depth: 0.8
view: { background: butter }
