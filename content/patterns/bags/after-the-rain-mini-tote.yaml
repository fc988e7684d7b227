title: After the Rain Mini Tote
description: A child’s sky-blue tote with a rainbow on the front and a pompom cloud at each end of it. The bag is two plain panels, and the rainbow is a first try at increasing.
difficulty: beginner
access: pro
published: 2026-05-18
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: sky, B: white, C: violet, D: green, E: sunflower, F: orange, G: red }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The chains at the start of a row do not count as a stitch, so work the first stitch at their base.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
  - Each row of the rainbow gains six stitches, which spreads it into a half circle. The tote is for children over three.
pieces:
  - name: Panel
    rows: |
      With D, ch 35.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (34)
      Rows 2-4: Ch 1, hdc in each st across, turn. (34)
      Rows 5-21: With A, ch 1, hdc in each st across, turn. (34)
      Rows 22-24: With E, ch 1, sc in each st across, turn. (34)
    shape: pouch
    details:
      - { kind: pompom, name: clouds, color: B, sizeCm: 4.5, at: { landmark: start, side: front, apart: 18, rise: 7 } }
  - name: Rainbow
    rows: |
      With A, ch 3.
      Row 1: 6 dc in 3rd ch from hook, turn. (6)
      Row 2: With C, ch 2, 2 dc in each st across, turn. (12)
      Row 3: With D, ch 2, [dc in next st, 2 dc in next st] 6 times, turn. (18)
      Row 4: With E, ch 2, [dc in next st, 2 dc in next st, dc in next st] 6 times, turn. (24)
      Row 5: With F, ch 2, [dc in next 3 sts, 2 dc in next st] 6 times, turn. (30)
      Row 6: With G, ch 2, [dc in next 2 sts, 2 dc in next st, dc in next 2 sts] 6 times. (36)
    attach:
      {
        to: Panel,
        by: face,
        at: { landmark: start, side: front, rise: 12 },
        note: 'Rest its straight edge on the green stripe, and sew through the front panel only.',
      }
  - name: Handle
    rows: |
      With E, ch 47.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (46)
      Row 2: Ch 1, hdc in each st across. (46)
    attach:
      {
        to: Panel,
        by: ends,
        at: [{ landmark: end, side: front, apart: 16, rise: -2 }, { landmark: end, side: back, apart: 16, rise: -2 }],
      }
view: { azimuth: 14, background: blush }
