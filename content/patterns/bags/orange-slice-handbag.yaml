title: Orange Slice Handbag
description: Two tapestry circles with eight juicy segments, a ring of pith and a bright rind make a small summer bag. It has a leafy green handle and a zip along the top.
difficulty: intermediate
access: free
published: 2026-07-27
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
colors: { A: cream, B: orange, C: green }
notions: ['Zip, 20 cm', Sewing needle and thread]
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - Work over the unused yarn, and change colour in the last yarn over of the stitch before.
pieces:
  - name: Slice
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 sc in each st around, join. (16)
      Rnd 3: Ch 1, [2 hdc in next st in B, hdc in A] 8 times, join. (24)
      Rnd 4: Ch 1, [hdc in B, 2 hdc in next st in B, hdc in A] 8 times, join. (32)
      Rnd 5: Ch 1, [2 hdc in next st in B, hdc 2 in B, hdc in A] 8 times, join. (40)
      Rnd 6: Ch 1, [hdc 3 in B, 2 hdc in next st in B, hdc in A] 8 times, join. (48)
      Rnd 7: Ch 1, [2 hdc in next st in B, hdc 4 in B, hdc in A] 8 times, join. (56)
      Rnd 8: Ch 1, [hdc 5 in B, 2 hdc in next st in B, hdc in A] 8 times, join. (64)
      Rnd 9: Ch 1, [hdc 3 in B, 2 hdc in next st in B, hdc 3 in B, hdc in A] 8 times, join. (72)
      Rnd 10: With A, ch 1, [hdc 8, 2 hdc in next st] 8 times, join. (80)
      Rnd 11: With B, ch 1, [sc 4, inc, sc 5] 8 times, join. (88)
      Rnd 12: Ch 1, [sc 10, inc] 8 times, join. (96)
    shape: pouch
  - name: Leaf
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc 3, inc] x 2 (10)
      Rnd 4: [sc 4, inc] x 2 (12)
      Rnds 5-8: sc in each st around (12)
      Rnd 9: [sc 2, dec] x 3 (9)
      Rnd 10: [sc, dec] x 3 (6)
    shape: flattened
    direction: [0.7, 1, 0.2]
    attach:
      { to: Slice, at: { landmark: center, offset: 2, rise: 14 }, note: Sew its open end to the front slice only. }
  - name: Handle
    rows: |
      With C, ch 61.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (60)
      Row 2: Ch 1, sc in each st across, turn. (60)
      Row 3: Ch 1, sc in each st across. (60)
    attach:
      {
        to: Slice,
        by: ends,
        at: { landmark: center, apart: 27, rise: 8 },
        note: Each end lies at the top of a side seam; sew through both slices.,
      }
finishing:
  - Open the zip, pin it inside the opening, and backstitch each tape to one slice with sewing thread.
view: { pose: standing, azimuth: -16, background: sky }
