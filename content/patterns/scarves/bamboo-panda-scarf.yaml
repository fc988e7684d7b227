title: Bamboo Panda Scarf
description: A child’s scarf ridged like a bamboo cane, with a round panda face at one end. The face is sewn on as a pocket, just big enough for a conker or a tissue.
difficulty: easy
access: free
week: 8
yarn: { weight: 4, fiber: acrylic }
hookMm: 5
colors: { A: green, B: pistachio, C: white, D: black }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The ch 1 at the start of a row or round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The loops that you leave free in Rows 8 and 9 make the joints of the bamboo on the right side. Carry A up the edge past each stripe, and cut B.
  - This is for a child of school age. Take it off for sleep and for climbing.
pieces:
  - name: Scarf
    rows: |
      With A, ch 22.
      Row 1 (RS): Hdc in 2nd ch from hook and in each ch across, turn. (21)
      Rows 2-7: Ch 1, hdc in each st across, turn. (21)
      Row 8: With B, ch 1, sc in front loop only of each st across, turn. (21)
      Row 9: Ch 1, sc in back loop only of each st across, turn. (21)
      Rows 10-17: With A, ch 1, hdc in each st across, turn. (21)
      Rows 18-147: Repeat Rows 8-17. (21)
  - name: Face
    rows: |
      Rnd 1: With C, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st, hdc 2] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 9 times, join. (63)
    attach:
      {
        to: Scarf,
        by: face,
        at: { row: 140 },
        note: 'First turn the scarf ridged side up. Sew it on around the edge, leaving 8 cm open on the side nearest the middle of the scarf. Hold the last row uppermost for the next steps: the panda is upside down now, and upright when worn.',
      }
    details:
      - { kind: embroidery, name: nose, shape: oval, size: 2.5, color: D, at: { landmark: center, rise: 3 } }
      - { kind: embroidery, name: mouth, shape: happyEye, size: 4, color: D, at: { landmark: center, rise: 5 } }
  - name: Eye patch
    plural: Eye patches
    rows: |
      Rnd 1: With D, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 sc in each st around, join. (16)
    attach: { to: Face, by: face, at: { landmark: center, apart: 9, rise: -1 }, note: Stitch through the face only. }
    details:
      - { kind: embroidery, name: eye, shape: oval, size: 1.2, color: C, at: center }
  - name: Ear
    rows: |
      Rnd 1: With D, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
    attach:
      {
        to: Face,
        by: side,
        at: { landmark: center, apart: 14, rise: -8 },
        note: 'Sew each to the edge of the face, clear of the pocket opening.',
      }
view: { pose: looped, azimuth: 18, background: blush }
