title: Pinwheel Patchwork Tablet Sleeve
description: Small squares, each split corner to corner into two colours, are turned to make quilters' pinwheels. The two panels form a flat sleeve for a tablet, closed with a button and loop.
difficulty: intermediate
access: free
published: 2026-09-28
yarn: { weight: 2, fiber: cotton }
hookMm: 3.25
colors: { A: cream, B: teal, C: rust }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Odd rows are the right side, and an unturned square has Row 1 at the bottom.
  - Change colour in the last yarn over of the stitch before. Drop the old yarn on the wrong side, and pick it up again on the next row.
  - Before you sew, check that the dark triangles in every block of four chase each other around its centre.
pieces:
  - name: Square
    rows: |
      With B, ch 11.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (10)
      Row 2: Ch 1, sc 9 in B, sc in A, turn. (10)
      Row 3: Ch 1, sc 2 in A, sc 8 in B, turn. (10)
      Row 4: Ch 1, sc 7 in B, sc 3 in A, turn. (10)
      Row 5: Ch 1, sc 4 in A, sc 6 in B, turn. (10)
      Row 6: Ch 1, sc 5 in B, sc 5 in A, turn. (10)
      Row 7: Ch 1, sc 6 in A, sc 4 in B, turn. (10)
      Row 8: Ch 1, sc 3 in B, sc 7 in A, turn. (10)
      Row 9: Ch 1, sc 8 in A, sc 2 in B, turn. (10)
      Row 10: Ch 1, sc in B, sc 9 in A, turn. (10)
      Row 11: With A, ch 1, sc in each st across. (10)
    shape: pouch
    depth: 0.1
    motifs:
      columns: 4
      rows: 6
      joinColor: A
      variants:
        - {}
        - { quarterTurns: 1 }
        - { quarterTurns: 2 }
        - { quarterTurns: 3 }
        - { colors: [A, C] }
        - { colors: [A, C], quarterTurns: 1 }
        - { colors: [A, C], quarterTurns: 2 }
        - { colors: [A, C], quarterTurns: 3 }
      tile: [[1, 2, 5, 6], [4, 3, 8, 7], [5, 6, 1, 2], [8, 7, 4, 3]]
    details:
      - { kind: button, sizeMm: 22, at: { landmark: end, side: front, rise: -4 } }
      - {
          kind: loop,
          name: button loop,
          color: B,
          lengthCm: 10,
          direction: up,
          at: { landmark: end, side: back, rise: -1 },
        }
finishing:
  - To close the top, bring the loop over to the front and slip it around the button.
view: { azimuth: -14, background: sage }
