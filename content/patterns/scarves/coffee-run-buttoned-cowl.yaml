title: Coffee Run Buttoned Cowl
description: A chunky ridged rectangle is sewn into a ring and trimmed with three big wooden buttons. The buttons are only for show, so there are no buttonholes to make.
difficulty: beginner
access: pro
published: 2026-10-12
yarn: { weight: 6, fiber: wool-blend }
hookMm: 9
colors: { A: teal }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - The rows stand upright in the finished cowl, so the starting chain sets its height. Before you sew the seam, check that the strip goes easily around your head.
  - The back loop is the strand further from you at the top of a stitch. Work the first and last stitch of each row under both strands, which gives firm edges.
pieces:
  - name: Cowl
    rows: |
      With A, ch 17.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (16)
      Row 2: Ch 1, hdc in first st, hdc in back loop only of next 14 sts, hdc in last st, turn. (16)
      Row 3: Ch 1, sc in first st, sc in back loop only of next 14 sts, sc in last st, turn. (16)
      Rows 4-47: Repeat Rows 2-3. (16)
    shape: tube
    depth: 0.7
    details:
      - kind: button
        sizeMm: 30
        note: They make one upright line at the front, opposite the seam.
        at: [{ landmark: center, rise: 4 }, { landmark: center }, { landmark: center, rise: -4 }]
view: { pose: standing, elevation: 24, azimuth: -18, background: butter }
