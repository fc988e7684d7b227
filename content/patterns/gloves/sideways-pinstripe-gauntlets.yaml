title: Sideways Pinstripe Gauntlets
description: Long ribbed warmers worked in rows that run from knuckle to forearm. Taller stitches at one end of the dark stripes make them flare to fit the arm without a single increase.
difficulty: beginner
access: pro
published: 2026-11-23
yarn: { weight: 4, fiber: wool-blend }
hookMm: 5
colors: { A: petrol, B: ice }
fit: hand woman L
pair: true
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The ch 1 at the start of a row or round does not count as a stitch. The back loop is the half of a stitch's top V that is further from you.
  - The sc end of each row is the hand, and the hdc end is the arm. A marker where the stitch changes saves counting.
  - Carry the unused colour loosely up the edge.
pieces:
  - name: Gauntlet
    rows: |
      With A, ch 37.
      Row 1: Hdc in 2nd ch from hook, hdc in next 13 ch, sc in next 22 ch, turn. (36)
      Row 2: Ch 1, working in back loops only, sc 22, hdc 14, turn. (36)
      Row 3: With B, ch 1, sc in back loop only of each st across, turn. (36)
      Row 4: Ch 1, sc in back loop only of each st across, turn. (36)
      Row 5: With A, ch 1, working in back loops only, hdc 14, sc 22, turn. (36)
      Row 6: Ch 1, working in back loops only, sc 22, hdc 14, turn. (36)
      Rows 7-30: Repeat Rows 3-6. (36)
      Rows 31-32: Repeat Rows 3-4. (36)
    shape: tube
    depth: 0.4
    note: Counting from the narrow end, sew 6 stitches, leave the next 6 open for the thumb, and sew the rest.
  - name: Thumb
    rows: |
      Join A at the bottom of the gap in the seam. In Rnd 1, put one sc in each of the six free stitches on both sides.
      Rnd 1: Ch 1, work 12 sc evenly around the opening, join. (12)
      Rnds 2-4: Ch 1, sc in each st around, join. (12)
      Rnd 5: With B, ch 1, sc in each st around, join. (12)
    attach: { to: Gauntlet, at: { landmark: end, side: left, rise: -9 }, by: start, worked: true }
    direction: [-1, 0.8, 0]
view: { background: peach }
