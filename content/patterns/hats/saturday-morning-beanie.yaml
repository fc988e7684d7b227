title: Saturday Morning Beanie
description: A chunky colour-block beanie worked from the top down in half double crochet. A ridged band with two wooden buttons finishes the edge.
difficulty: beginner
access: free
published: 2026-01-12
yarn: { weight: 5, fiber: wool blend }
hookMm: 6.5
fit: head woman
colors: { A: blush, B: terracotta }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The number in brackets is how many stitches you should have at the end of the round. Do not work into the joining sl st, or you will gain one.
  - Try the hat on after Rnd 14. The band adds about 4 cm, so work a round more or fewer there to suit you.
  - For a magic ring, loop the yarn around two fingers, pull the working yarn through the loop, and work Rnd 1 over both the loop and its tail. Pull the tail to close the hole.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (16)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 8 times, join. (24)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] 8 times, join. (32)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 8 times, join. (40)
      Rnd 6: Ch 1, [hdc 7, 2 hdc in next st] 5 times, join. (45)
      Rnd 7: Ch 1, [hdc 8, 2 hdc in next st] 5 times, join. (50)
      Rnd 8: Ch 1, [hdc 9, 2 hdc in next st] 5 times, join. (55)
      Rnds 9-10: Ch 1, hdc in each st around, join. (55)
      Rnds 11-14: With B, ch 1, hdc in each st around, join. (55)
      For the band, work only into the back loop, the half of each stitch's top V that is further from you.
      Rnds 15-19: Ch 1, sc in back loop only of each st around, join. (55)
    depth: 0.85
    details:
      - { kind: button, sizeMm: 24, at: [{ round: 17, side: front, offset: 3 }, { round: 17, side: front, offset: 7 }] }
view: { background: sage, azimuth: 10 }
