title: Waffle Stitch Laptop Sleeve
description: Deep waffle stitch pads a small laptop on both sides. A broad tab buttons over the long edge to keep it in.
difficulty: intermediate
access: pro
published: 2026-01-26
yarn: { weight: 4, fiber: wool-blend }
hookMm: 4.5
colors: { A: ochre, B: charcoal }
stitchMultiple: { multiple: 3, offset: 2 }
notes:
  - The chains at the start of a row do not count as a stitch.
  - The even rows face outwards and show the raised grid. Hold the first panel against your laptop, where it should be about 1 cm larger on every side. If it is short, repeat Rows 2-3 before you change to B, and allow extra yarn.
pieces:
  - name: Panel
    rows: |
      With A, ch 53.
      Row 1: Dc in 3rd ch from hook and in each ch across, turn. (51)
      Row 2: Ch 2, [dc in next st, FPdc around next st, dc in next st] 17 times, turn. (51)
      Row 3: Ch 2, dc in first 2 sts, [FPdc around next 2 sts, dc in next st] 16 times, dc in last st, turn. (51)
      Rows 4-21: Repeat Rows 2-3. (51)
      Rows 22-24: With B, ch 1, sc in each st across, turn. (51)
    shape: pouch
    depth: 0.1
    details:
      - {
          kind: button,
          sizeMm: 25,
          at: { landmark: end, side: front, rise: -10 },
          note: First check where the buttonhole falls when the bag is closed.,
        }
  - name: Tab
    rows: |
      With B, ch 10.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (9)
      Rows 2-14: Ch 1, sc in each st across, turn. (9)
      Row 15: Ch 1, sc 3, ch 3, skip 3 sts, sc 3, turn. (6 sc, 3 ch)
      Row 16: Ch 1, sc in each st and ch across, turn. (9)
      Rows 17-18: Ch 1, sc2tog, sc in each st to last 2 sts, sc2tog, turn. (5)
    attach: { to: Panel, by: flap }
view: { azimuth: -20, background: sky }
