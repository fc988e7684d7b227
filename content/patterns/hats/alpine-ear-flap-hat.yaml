title: Alpine Ear-Flap Hat
description: A mountain hat worked from the brim up, with a band of snowy peaks in colourwork. Shaped ear flaps end in short tasselled cords.
difficulty: intermediate
access: pro
published: 2026-12-21
yarn: { weight: 4, fiber: wool }
hookMm: 5
colors: { A: cherry, B: cream, C: navy }
fit: head woman
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch. In two-colour rounds, work over the unused yarn.
pieces:
  - name: Hat
    rows: |
      With A, ch 72 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (72)
      Rnds 2-4: Ch 1, sc in each st around, join. (72)
      Rnd 5: Ch 1, [sc in B, sc in A] 36 times, join. (72)
      Rnds 6-7: With B, ch 1, sc in each st around, join. (72)
      Rnd 8: Ch 1, [sc 7 in B, sc in C] 9 times, join. (72)
      Rnd 9: Ch 1, [sc in C, sc 5 in B, sc 2 in C] 9 times, join. (72)
      Rnd 10: Ch 1, [sc 2 in C, sc 3 in B, sc 3 in C] 9 times, join. (72)
      Rnd 11: Ch 1, [sc 3 in C, sc in B, sc 4 in C] 9 times, join. (72)
      Rnd 12: With C, ch 1, sc in each st around, join. (72)
      Rnd 13: Ch 1, [sc 7 in C, sc in B] 9 times, join. (72)
      Rnds 14-15: With C, ch 1, sc in each st around, join. (72)
      Rnd 16: With B, ch 1, sc in each st around, join. (72)
      Rnds 17-20: With A, ch 1, sc in each st around, join. (72)
      Rnd 21: Ch 1, [sc 7, dec] 8 times, join. (64)
      Rnd 22: Ch 1, sc in each st around, join. (64)
      Rnd 23: Ch 1, [sc 6, dec] 8 times, join. (56)
      Rnd 24: Ch 1, sc in each st around, join. (56)
      Rnd 25: Ch 1, [sc 5, dec] 8 times, join. (48)
      Rnd 26: Ch 1, sc in each st around, join. (48)
      Rnd 27: Ch 1, [sc 4, dec] 8 times, join. (40)
      Rnd 28: Ch 1, [sc 3, dec] 8 times, join. (32)
      Rnd 29: Ch 1, [sc 2, dec] 8 times, join. (24)
      Rnd 30: Ch 1, [sc, dec] 8 times, join. (16)
      Rnd 31: Ch 1, dec 8 times, join. (8)
    depth: 0.6
    details:
      - { kind: pompom, color: B, sizeCm: 6, at: end }
  - name: Ear flap
    rows: |
      Hold the hat upside down with the outside facing you. Join A to the starting chain, in the 11th stitch from the join for the first flap and the 49th for the second. Start Row 1 in the stitch where you joined.
      Row 1: Ch 1, sc in next 14 sts, turn. (14)
      Rows 2-5: Ch 1, sc in each st across, turn. (14)
      Row 6: Ch 1, dec, sc 10, dec, turn. (12)
      Row 7: Ch 1, sc in each st across, turn. (12)
      Row 8: Ch 1, dec, sc 8, dec, turn. (10)
      Row 9: Ch 1, dec, sc 6, dec, turn. (8)
      Row 10: Ch 1, dec, sc 4, dec, turn. (6)
      Row 11: Ch 1, dec, sc 2, dec, turn. (4)
      Row 12: Ch 1, dec twice. (2)
    attach: { to: Hat, at: { landmark: start, side: sides }, worked: true }
    details:
      - { kind: cord, name: cord, color: B, lengthCm: 8, tip: tassel, at: end, direction: [-0.15, -1, 0] }
view: { pose: lying, elevation: 85, zoom: 1.08, background: sky }
