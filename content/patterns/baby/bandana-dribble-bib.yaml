title: Bandana Dribble Bib
description: A spotted cotton triangle that catches dribbles and looks like a neckerchief. It grows from the point upwards, and hangs from a soft band that closes with a patch of hook-and-loop tape.
difficulty: beginner
access: free
week: 2
yarn: { weight: 2, fiber: cotton }
hookMm: 3.5
colors: { A: red, B: white }
stitchMultiple: { multiple: 1, offset: 1 }
notions: [3 cm of soft sew-on hook-and-loop tape, Sewing needle and thread]
notes:
  - The ch 1 at the start of a row does not count as a stitch. Put a marker in the first stitch of each row, so that you can find it on the way back.
  - The finished size is measured with the band fastened.
pieces:
  - name: Bib
    rows: |
      With A, ch 4.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
      Row 2: Ch 1, inc, sc in each st to last st, inc, turn. (5)
      Rows 3-4: Repeat Row 2. (9)
      Rows 5-6: With B, repeat Row 2. (13)
      Rows 7-20: With A, repeat Row 2. (41)
      Row 21: Ch 1, sc in each st across. (41)
      Fasten off, leaving a long tail for sewing.
    attach:
      {
        to: Neck band,
        by: face,
        at: { row: 37, rise: -9.5 },
        sink: 0.5,
        worked: true,
        note: 'Centre Row 21 of the bib on one long edge of the neck band, and sew it on along its whole length.',
      }
    details:
      - {
          kind: embroidery,
          name: spots,
          shape: oval,
          size: 1.4,
          color: B,
          at:
            [
              { row: 9 },
              { row: 13, apart: 7 },
              { row: 13, apart: 19 },
              { row: 17 },
              { row: 17, apart: 14 },
              { row: 17, apart: 26 },
            ],
        }
  - name: Neck band
    rows: |
      With A, ch 4.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
      Rows 2-73: Ch 1, sc in each st across, turn. (3)
    direction: right
    bend: { degrees: 355, toward: back }
finishing:
  - Overlap the ends of the band behind the neck so that two fingers fit under it. Sew one half of the tape to each, with the hooks facing away from the skin.
  - Stay with the baby while the bib is on, and take it off before they sleep.
view: { pose: standing, elevation: 30, background: sky }
