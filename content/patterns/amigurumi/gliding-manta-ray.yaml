title: Gliding Manta Ray
description: A soft, spotted ray made from two flat diamonds worked in rows. It suits anyone who has made a scarf and is ready to try shaping.
difficulty: beginner
access: pro
published: 2026-05-11
yarn: { weight: 5, fiber: acrylic }
hookMm: 4.5
colors: { A: denim, B: white }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - The body is worked from the tail end to the nose. The ch 1 at the start of a row does not count as a stitch. Where several rows share a line, the count is for the last of them.
pieces:
  - name: Diamond
    rows: |
      With A, ch 4.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
      Rows 2-4: Ch 1, inc, sc to last st, inc, turn. (9)
      Row 5: Ch 1, inc x 2, sc 5, inc x 2, turn. (13)
      Row 6: Ch 1, inc x 2, sc 9, inc x 2, turn. (17)
      Row 7: Ch 1, inc x 2, sc 13, inc x 2, turn. (21)
      Row 8: Ch 1, inc x 2, sc 17, inc x 2, turn. (25)
      Row 9: Ch 1, inc x 2, sc 21, inc x 2, turn. (29)
      Row 10: Ch 1, inc x 2, sc 25, inc x 2, turn. (33)
      Rows 11-13: Ch 1, dec x 2, sc to last 4 sts, dec x 2, turn. (21)
      Rows 14-19: Ch 1, dec, sc to last 2 sts, dec, turn. (9)
    shape: pillow
    depth: 0.3
    direction: front
    details:
      - { kind: safetyEyes, sizeMm: 12, at: { row: 16, apart: 8 } }
      - { kind: embroidery, shape: smile, size: 3, at: { row: 18 } }
      - {
          kind: embroidery,
          name: spots,
          shape: knot,
          size: 1.2,
          color: B,
          at:
            [
              { row: 11, apart: 20 },
              { row: 12, apart: 13 },
              { row: 9, apart: 12 },
              { row: 11, apart: 5 },
              { row: 7, apart: 5 },
            ],
        }
  - name: Head fin
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnds 2-4: sc in each st around (6)
    attach: { to: Diamond, at: { landmark: end, apart: 7 } }
    shape: flattened
    direction: [0.2, 0, 1]
    bend: { degrees: 50, toward: left }
  - name: Tail
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnds 2-8: sc in each st around (4)
      Rnd 9: sc 3, inc (5)
      Rnds 10-14: sc in each st around (5)
      Rnd 15: sc 4, inc (6)
      Do not stuff.
    attach: { to: Diamond, at: start }
    direction: back
    bend: { degrees: 60, toward: right }
view: { azimuth: 14, elevation: 48, background: peach }
