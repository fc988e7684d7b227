title: Big Bow Ribbed Wristlet
description: A ridged party purse with an oversized bow across the front and a loop for your wrist. The purse and the bow are both plain rectangles.
difficulty: beginner
access: pro
published: 2026-11-16
yarn: { weight: 5, fiber: cotton }
hookMm: 5.5
colors: { A: burgundy, B: pink }
stitchMultiple: { multiple: 1, offset: 1 }
notions: [2 sew-on press studs, Sewing needle and thread]
notes:
  - The chains at the start of a row do not count as a stitch.
  - The top of each stitch is a V. The back loop is the side of the V that is further from you, and working into it alone makes the ridges.
pieces:
  - name: Purse
    rows: |
      With A, ch 29.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (28)
      Rows 2-27: Ch 1, hdc in back loop only of each st across, turn. (28)
      Row 28: Ch 1, sc in each st across. (28)
    shape: folded
    details:
      - {
          kind: loop,
          name: wrist loop,
          color: B,
          lengthCm: 28,
          direction: [0.5, -1, 0],
          at: { landmark: end, side: right, rise: -1 },
        }
  - name: Bow
    rows: |
      With B, ch 23.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (22)
      Rows 2-13: Ch 1, sc in each st across, turn. (22)
    pinch: true
    attach:
      {
        to: Purse,
        by: side,
        at: { landmark: start, side: front, rise: 10 },
        note: Catch its four corners to the front with a stitch each.,
      }
finishing:
  - Sew the press studs inside the top edge, a third of the way in from each side.
view: { azimuth: 14, background: cream }
