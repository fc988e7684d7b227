title: Garden Party Bunting
description: Five pennants, plain and striped, on a narrow tape to hang from a shelf. Each grows from its tip with one increase a row, and ends in a pompom.
difficulty: easy
access: pro
published: 2026-10-05
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
colors: { A: cream, B: coral, C: teal, D: sunflower }
stitchMultiple: { multiple: 20, offset: 11 }
notes:
  - For a longer string, add 20 chains to the tape for each extra pennant. Hang bunting well out of the reach of small children.
  - The ch 1 at the start of a row does not count as a stitch. An inc is 2 sc in the same stitch.
pieces:
  - name: Tape
    rows: |
      With A, ch 111.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (110)
      Row 2: Ch 1, hdc in each st across. (110)
    details:
      - {
          kind: loop,
          name: hanging loops,
          color: A,
          lengthCm: 9,
          at: [{ row: 2, stitch: 1 }, { row: 2, stitch: 110 }],
          direction: up,
        }
  - name: Plain pennant
    rows: |
      With B, ch 2.
      Row 1: 2 sc in 2nd ch from hook, turn. (2)
      Row 2: Ch 1, sc in each st to last st, inc, turn. (3)
      Rows 3-17: Repeat Row 2. (18)
    attach:
      {
        to: Tape,
        by: end,
        at: { row: 1, apart: 80 },
        note: 'First mark the middle of the tape, and space every pair of pennants equally from it.',
      }
    direction: down
    details:
      - { kind: pompom, color: A, sizeCm: 3, at: start }
  - name: Striped pennant
    rows: |
      With C, ch 2.
      Row 1: 2 sc in 2nd ch from hook, turn. (2)
      Row 2: Ch 1, sc in each st to last st, inc, turn. (3)
      Rows 3-5: With A, repeat Row 2. (6)
      Rows 6-8: With C, repeat Row 2. (9)
      Rows 9-11: With A, repeat Row 2. (12)
      Rows 12-14: With C, repeat Row 2. (15)
      Rows 15-17: With A, repeat Row 2. (18)
    attach: { to: Tape, by: end, at: { row: 1, apart: 40 } }
    direction: down
    details:
      - { kind: pompom, color: A, sizeCm: 3, at: start }
  - name: Centre pennant
    rows: |
      With D, ch 2.
      Row 1: 2 sc in 2nd ch from hook, turn. (2)
      Row 2: Ch 1, sc in each st to last st, inc, turn. (3)
      Rows 3-17: Repeat Row 2. (18)
    attach: { to: Tape, by: end, at: { row: 1 }, note: 'Sew it on by its last row, centred on the marker.' }
    direction: down
    details:
      - { kind: pompom, color: A, sizeCm: 3, at: start }
view: { pose: lying, zoom: 1.9, azimuth: 12, background: sky }
