title: Orange Slice Weaning Bib
description: A cotton bib like half a slice of orange, with pale segment lines and a bright rind. Two wide shoulders curve around the neck and meet with a patch of hook-and-loop tape that pulls open easily.
difficulty: easy
access: pro
published: 2026-07-27
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: cream, B: apricot, C: orange }
notions: [3 cm of soft sew-on hook-and-loop tape, Sewing needle and thread]
notes:
  - The chains at the start of a row do not count as a stitch. In two-colour rows, work over the unused yarn.
pieces:
  - name: Bib
    rows: |
      Row 1: With A, ch 2, 7 dc in a magic ring, turn. (7)
      Row 2: Ch 2, dc, 2 dc in each of next 6 sts, turn. (13)
      Row 3: Ch 2, dc in A, [2 dc in next st in B, dc in A] 6 times, turn. (19)
      Row 4: Ch 2, dc in A, [2 dc in next st in B, dc in B, dc in A] 6 times, turn. (25)
      Row 5: Ch 2, dc in A, [2 dc in next st in B, dc 2 in B, dc in A] 6 times, turn. (31)
      Row 6: Ch 2, dc in A, [2 dc in next st in B, dc 3 in B, dc in A] 6 times, turn. (37)
      Row 7: Ch 2, dc in A, [2 dc in next st in B, dc 4 in B, dc in A] 6 times, turn. (43)
      Row 8: Ch 2, dc in A, [2 dc in next st in B, dc 5 in B, dc in A] 6 times, turn. (49)
      Row 9: Ch 2, dc in A, [2 dc in next st in B, dc 6 in B, dc in A] 6 times, turn. (55)
      Row 10: With A, ch 1, hdc, [2 hdc in next st, hdc 8] 6 times, turn. (61)
      Row 11: With C, ch 2, dc, [2 dc in next st, dc 9] 6 times. (67)
    direction: [0.08, -1, 0]
    details:
      - { kind: embroidery, shape: eye, size: 2, at: { landmark: center, apart: 10, rise: 2 } }
      - { kind: embroidery, shape: smile, size: 5, at: { landmark: center, rise: -1 } }
  - name: Shoulder
    rows: |
      With C, ch 10.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (9)
      Row 2: Ch 1, hdc in each st across, turn. (9)
      The short stitches all fall on the neck edge, so that the piece curves. Turn the second shoulder over to curve the other way.
      Row 3: Ch 2, dc 3, hdc 3, sc 3, turn. (9)
      Row 4: Ch 1, sc 3, hdc 3, dc 3, turn. (9)
      Rows 5-6: Repeat Row 2. (9)
      Rows 7-18: Repeat Rows 3-6. (9)
      Row 19: Ch 1, dec, sc 5, dec, turn. (7)
      Row 20: Ch 1, dec, sc 3, dec. (5)
    attach:
      {
        to: Bib,
        by: start,
        at: { landmark: start, apart: 31 },
        sink: 3,
        note: 'Sew the starting edge of each to the straight edge of the bib, with its outer edge in line with the rind.',
      }
    direction: up
    bend: { degrees: 66, toward: left }
finishing:
  - Overlap the ends of the shoulders so that two fingers fit between the bib and the neck. Sew one half of the tape to each, with the hooks facing away from the skin.
  - Stay with the baby while the bib is on, and take it off before they sleep.
view: { pose: lying, background: sky }
