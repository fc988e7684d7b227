title: Little Turban Headband
description: A stretchy ribbed band that keeps small ears warm, gathered at the front like a turban. It is one straight strip with one seam.
difficulty: beginner
access: free
published: 2026-12-14
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
colors: { A: coral }
fit: head baby
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The top of each stitch is a V. Its back loop is the half that is further from you, and working only into that half makes the ridges.
  - The ch 1 at the start of a row does not count as a stitch.
pieces:
  - name: Band
    rows: |
      Ch 63 loosely.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (62)
      Rows 2-9: Ch 1, hdc in back loop only of each st across, turn. (62)
    shape: tube
    seam: sides
    pinch: true
finishing:
  - Stitch through the wound yarn several times, so that no strand can work loose. Take the headband off before the baby sleeps.
view: { elevation: 24 }
