title: Little Fox Satchel
description: The pointed flap of this child's satchel is a fox's face, and its nose is the button that holds it shut. The body and face are one folded piece.
difficulty: intermediate
access: pro
published: 2026-10-05
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: forest, B: orange, C: cream, D: black }
notes:
  - The chains at the start of a row do not count as a stitch.
  - Use a separate small ball of C for each cheek and a short length of D for each eye, and change colour in the last yarn over of the stitch before.
  - The satchel is for children over three. Take it off before they climb or sleep.
pieces:
  - name: Satchel
    rows: |
      With A, ch 29.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (28)
      Rows 2-36: Ch 1, hdc in each st across, turn. (28)
      Rows 37-44: With B, ch 1, sc in each st across, turn. (28)
      Row 45: Ch 1, sc 4 in C, sc 20 in B, sc 4 in C, turn. (28)
      Row 46: Ch 1, sc 7 in C, sc 14 in B, sc 7 in C, turn. (28)
      Row 47: Ch 1, sc 9 in C, sc 10 in B, sc 9 in C, turn. (28)
      Row 48: Ch 1, sc2tog in C, sc 4 in C, sc 2 in D, sc 2 in C, sc 8 in B, sc 2 in C, sc 2 in D, sc 4 in C, sc2tog in C, turn. (26)
      Row 49: Ch 1, sc2tog in C, sc 3 in C, sc 2 in D, sc 3 in C, sc 6 in B, sc 3 in C, sc 2 in D, sc 3 in C, sc2tog in C, turn. (24)
      Row 50: Ch 1, sc2tog in C, sc 7 in C, sc 6 in B, sc 7 in C, sc2tog in C, turn. (22)
      Row 51: Ch 1, sc2tog in C, sc 7 in C, sc 4 in B, sc 7 in C, sc2tog in C, turn. (20)
      Row 52: Ch 1, sc2tog in C, sc 6 in C, sc 4 in B, sc 6 in C, sc2tog in C, turn. (18)
      Row 53: Ch 1, sc2tog in C, sc 5 in C, sc 4 in B, sc 5 in C, sc2tog in C, turn. (16)
      Row 54: Ch 1, sc3tog in C, sc 4 in C, sc 2 in B, sc 4 in C, sc3tog in C, turn. (12)
      Row 55: Ch 1, sc3tog in C, sc 2 in C, sc 2 in B, sc 2 in C, sc3tog in C, turn. (8)
      Row 56: With C, ch 1, sc2tog, sc, ch 2, skip 2 sts, sc, sc2tog, turn. (4 sc, 2 ch)
      Row 57: Ch 1, sc2tog, 2 sc in next ch-2 sp, sc2tog. (4)
    shape: folded
    flapRows: 21
    details:
      - {
          kind: button,
          name: nose,
          color: D,
          sizeMm: 18,
          at: { landmark: end, side: front, rise: -15 },
          note: First check where the buttonhole falls when the bag is closed.,
        }
  - name: Ear
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: With B, [sc 2, inc] x 3 (12)
      Rnd 5: [sc 5, inc] x 2 (14)
      Rnd 6: [sc 6, inc] x 2 (16)
      Rnds 7-8: sc in each st around (16)
    shape: flattened
    direction: up
    attach:
      {
        to: Satchel,
        at: { landmark: end, side: front, apart: 17 },
        note: 'Sew their open ends to the fold of the flap only, so that the satchel still opens.',
      }
  - name: Strap
    rows: |
      With A, ch 131.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (130)
      Row 2: Ch 1, sc in each st across. (130)
    attach: { to: Satchel, by: ends, at: { landmark: end, side: sides, rise: -2 } }
view: { azimuth: -10, background: butter }
