title: Chequerboard Shoulder Bag
description: A slim bag in bold lilac and cherry checks, with a short strap that tucks it under the arm. The hidden colour is carried inside the stitches and stiffens the fabric.
difficulty: intermediate
access: pro
published: 2026-03-09
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: cherry, B: lilac }
notions: [Sew-on magnetic clasp, Sewing needle and thread]
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Work over the unused yarn, and change colour in the last yarn over of the stitch before.
pieces:
  - name: Bag
    rows: |
      With A, ch 39.
      Rnd 1: Sc in 2nd ch from hook, sc in next 36 ch, 3 sc in last ch, working along the other side of the chain, sc in next 36 ch, 2 sc in last ch, join. (78)
      Rnd 2: Ch 1, inc, sc 36, inc 3 times, sc 36, inc twice, join. (84)
      Rnd 3: Ch 1, sc, inc, sc 36, [sc, inc] 3 times, sc 36, [sc, inc] twice, join. (90)
      Rnd 4: Ch 1, sc 2, inc, sc 36, [sc 2, inc] 3 times, sc 36, [sc 2, inc] twice, join. (96)
      Rnd 5: Ch 1, hdc in back loop only of each st around, join. (96)
      Rnds 6-9: Ch 1, [hdc 6 in A, hdc 6 in B] 8 times, join. (96)
      Rnds 10-13: Ch 1, [hdc 6 in B, hdc 6 in A] 8 times, join. (96)
      Rnds 14-21: Repeat Rnds 6-13. (96)
      Rnds 22-24: With A, ch 1, sc in each st around, join. (96)
  - name: Strap
    rows: |
      With A, ch 101.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (100)
      Row 2: Ch 1, hdc in each st across, turn. (100)
      Row 3: Ch 1, hdc in each st across. (100)
    attach: { to: Bag, by: ends, at: { round: 22, side: sides } }
finishing:
  - Sew the two halves of the clasp inside the top edge, at the centre of the front and of the back.
view: { azimuth: -22, background: butter }
