title: Quayside Docker Cap
description: A short, close cap that leaves the earlobes free, with fine ridges circling the crown. Its narrow turn-up carries two pale stripes.
difficulty: beginner
access: free
published: 2026-03-09
yarn: { weight: 3, fiber: cotton and wool blend }
hookMm: 4
fit: head man
colors: { A: navy, B: cream }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The back loop is the half of a stitch's top V that is further from you. Working only into it leaves the other half standing as a ridge.
  - The cap is meant to be shallow. To cover the ears, repeat Rnd 25 four more times before you start the turn-up, and allow extra yarn.
pieces:
  - name: Cap
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (16)
      Rnd 3: Ch 1, working in back loops only, [hdc, 2 hdc in next st] 8 times, join. (24)
      Rnd 4: Ch 1, working in back loops only, [hdc 2, 2 hdc in next st] 8 times, join. (32)
      Rnd 5: Ch 1, working in back loops only, [hdc 3, 2 hdc in next st] 8 times, join. (40)
      Rnd 6: Ch 1, working in back loops only, [hdc 4, 2 hdc in next st] 8 times, join. (48)
      Rnd 7: Ch 1, working in back loops only, [hdc 5, 2 hdc in next st] 8 times, join. (56)
      Rnd 8: Ch 1, working in back loops only, [hdc 6, 2 hdc in next st] 8 times, join. (64)
      Rnd 9: Ch 1, working in back loops only, [hdc 7, 2 hdc in next st] 8 times, join. (72)
      Rnd 10: Ch 1, working in back loops only, [hdc 8, 2 hdc in next st] 8 times, join. (80)
      Rnd 11: Ch 1, working in back loops only, [hdc 9, 2 hdc in next st] 8 times, join. (88)
      Rnd 12: Ch 1, working in back loops only, [hdc 21, 2 hdc in next st] 4 times, join. (92)
      Rnds 13-25: Ch 1, hdc in back loop only of each st around, join. (92)
      Work the turn-up in both loops.
      Rnd 26: Ch 1, [sc 22, inc] 4 times, join. (96)
      Rnds 27-29: Ch 1, sc in each st around, join. (96)
      Rnd 30: With B, ch 1, sc in each st around, join. (96)
      Rnd 31: With A, ch 1, sc in each st around, join. (96)
      Rnd 32: With B, ch 1, sc in each st around, join. (96)
      Rnds 33-34: With A, ch 1, sc in each st around, join. (96)
    cuffCm: 4
    depth: 0.9
view: { background: peach, elevation: 18 }
