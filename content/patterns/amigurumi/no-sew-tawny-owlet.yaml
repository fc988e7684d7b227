title: No-Sew Tawny Owlet
description: A stout little owl whose top is crocheted shut and finished with two ear tufts. The pale eye rings, dark wings and speckled breast are all worked in as you go.
difficulty: intermediate
access: free
published: 2026-10-19
yarn: { weight: 4, fiber: wool }
hookMm: 3.5
colors: { A: toffee, B: cream, C: chocolate, D: mustard }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Owl
    rows: |
      The owl is worked from the base upwards.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc 17 in A, bobble in D, sc 6 in A, bobble in D, sc 17 in A (42)
      Rnd 9: sc 8 in A, sc 3 in C, sc 6 in A, sc 8 in B, sc 6 in A, sc 3 in C, sc 8 in A (42)
      Rnd 10: sc 7 in A, sc 5 in C, sc 4 in A, sc 2 in B, sc in A, sc 4 in B, sc in A, sc 2 in B, sc 4 in A, sc 5 in C, sc 7 in A (42)
      Rnd 11: sc 6 in A, sc 7 in C, sc 2 in A, sc 12 in B, sc 2 in A, sc 7 in C, sc 6 in A (42)
      Rnd 12: sc 6 in A, sc 7 in C, sc in A, [sc in A, sc 2 in B] x 3, sc in B, sc in A, sc 2 in B, sc 2 in A, sc 7 in C, sc 6 in A (42)
      Rnd 13: sc 6 in A, sc 7 in C, sc 3 in A, sc 10 in B, sc 3 in A, sc 7 in C, sc 6 in A (42)
      Rnd 14: sc 7 in A, sc 5 in C, sc 5 in A, sc 8 in B, sc 5 in A, sc 5 in C, sc 7 in A (42)
      Rnd 15: With A, sc in each st around (42)
      Rnd 16: sc 15 in A, sc 4 in B, sc 4 in A, sc 4 in B, sc 15 in A (42)
      Rnds 17-18: sc 14 in A, sc 6 in B, sc 2 in D, sc 6 in B, sc 14 in A (42)
      Rnds 19-20: sc 14 in A, sc 6 in B, sc 2 in A, sc 6 in B, sc 14 in A (42)
      Rnd 21: sc 15 in A, sc 4 in B, sc 4 in A, sc 4 in B, sc 15 in A (42)
      Rnd 22: With A, [sc 8, dec x 2, sc 9] x 2 (38)
      Rnd 23: [sc 7, dec x 2, sc 8] x 2 (34)
      Rnd 24: [sc 6, dec x 2, sc 7] x 2 (30)
      Stuff firmly. Flatten the top with the face centred, sc along to the nearest fold, then close the opening with a row of sc through both layers. Fasten off and hide the tail inside.
    direction: down
    closeEnd: seam
    details:
      - { kind: safetyEyes, sizeMm: 12, at: { round: 18, apart: 8 } }
      - { kind: tuft, name: ears, color: C, lengthCm: 1.5, at: { round: 24, side: sides }, direction: [0.7, 1, 0] }
view: { background: sage, azimuth: 6, elevation: 8 }
