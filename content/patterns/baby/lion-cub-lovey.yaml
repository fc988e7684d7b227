title: Lion Cub Cuddle Cloth
description: A lion's head with a ruffled mane sits on top of a flat, kite-shaped body with two small paws. The body is unstuffed, so it drapes over a shoulder and scrunches up in a fist.
difficulty: intermediate
access: pro
published: 2027-01-04
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: mustard, B: rust, C: cream }
notes:
  - The chains at the start of a row or round do not count as a stitch.
  - For safe sleep, keep this out of the cot for the first year, and take it away if the baby dozes off. Check every seam before each use.
  - On the body, a stripe of one row leaves its yarn at the far edge. Cut it at each change, and work over the tails as you go.
pieces:
  - name: Head
    rows: |
      The head is worked from the nose to the back.
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With A, [sc 2, inc] x 6 (24)
      Rnd 5: [sc 2, inc] x 8 (32)
      Rnd 6: [sc 3, inc] x 8 (40)
      Rnd 7: [sc 4, inc] x 8 (48)
      Rnd 8: sc in each st around (48)
      Rnd 9: [sc 7, inc] x 6 (54)
      Rnds 10-12: sc in each st around (54)
      Rnd 13: sc in back loop only of each st around (54)
      Rnd 14: sc in each st around (54)
      Rnd 15: [sc 7, dec] x 6 (48)
      Rnd 16: [sc 6, dec] x 6 (42)
      Rnd 17: [sc 5, dec] x 6 (36)
      Rnd 18: [sc 4, dec] x 6 (30)
      Rnd 19: [sc 3, dec] x 6 (24)
      Rnd 20: [sc 2, dec] x 6 (18)
      Rnd 21: [sc, dec] x 6 (12)
      Rnd 22: dec x 6 (6)
    shape: stuffed
    direction: front
    details:
      - { kind: embroidery, shape: noseAndMouth, at: { landmark: start, rise: 0.8 } }
      - { kind: embroidery, shape: eye, at: { landmark: start, apart: 8, rise: 2.5 } }
  - name: Mane
    rows: |
      With the face towards you, join B to any free loop of Rnd 12 of the head.
      Rnd 1: Working in the front loops of Rnd 12, ch 2, [dc, 2 dc in next st] 27 times, join. (81)
      Rnd 2: Ch 2, [dc 2, 2 dc in next st] 27 times, join. (108)
      Rnd 3: Ch 1, 2 hdc in each st around, join. (216)
    attach: { to: Head, at: { round: 13 }, worked: true }
  - name: Ear
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-5: sc in each st around (12)
    shape: flattened
    cup: 0.6
    attach: { to: Head, at: { round: 10, side: top, apart: 13 } }
  - name: Body
    rows: |
      With A, ch 9.
      Row 1: Dc in 3rd ch from hook and in each ch across, turn. (7)
      Row 2: Ch 2, 3 dc in first st, dc in each st to last st, 3 dc in last st, turn. (11)
      Rows 3-11: Repeat Row 2. (47)
      Row 12: With C, ch 2, dc in each st across, turn. (47)
      Row 13: With B, ch 2, dc3tog, dc in each st to last 3 sts, dc3tog, turn. (43)
      Row 14: With C, ch 2, dc2tog, dc in each st to last 2 sts, dc2tog, turn. (41)
      Rows 15-26: Repeat Rows 13-14. (5)
      Row 27: With B, repeat Row 14. (3)
    attach: { to: Head, at: { round: 16, side: bottom }, by: start }
    direction: down
  - name: Paw
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-5: sc in each st around (12)
      Rnd 6: With A, sc in each st around (12)
      Rnd 7: [sc 2, dec] x 3 (9)
    shape: stuffed
    attach: { to: Body, at: { row: 11, side: sides } }
finishing:
  - Sew round the ears, the paws and the neck a second time, so that no part can be pulled or chewed off.
view: { pose: lying, background: sage }
