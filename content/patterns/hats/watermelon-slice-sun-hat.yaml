title: Watermelon Slice Sun Hat
description: A child's sun hat with a pink crown dotted with embroidered pips and a green brim for the rind. Extra stitches make the brim fall into waves by itself.
difficulty: beginner
access: pro
published: 2026-06-22
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
fit: head child
colors: { A: coral, B: white, C: pistachio, D: green, E: black }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Count your stitches after every round. The number in brackets is how many you should have.
  - Try the hat on after Rnd 13. It should reach the top of the ears before you start the brim.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc 2, 2 dc in next st] 12 times, join. (48)
      Rnd 5: Ch 2, [dc 3, 2 dc in next st] 12 times, join. (60)
      Rnd 6: Ch 2, [dc 9, 2 dc in next st] 6 times, join. (66)
      Rnd 7: Ch 2, [dc 10, 2 dc in next st] 6 times, join. (72)
      Rnds 8-12: Ch 2, dc in each st around, join. (72)
      Rnd 13: With B, ch 1, hdc in each st around, join. (72)
      Rnd 14: With C, ch 1, sc in each st around, join. (72)
      Rnd 15: Ch 2, [dc 3, 2 dc in next st] 18 times, join. (90)
      Rnd 16: With D, ch 2, 2 dc in each st around, join. (180)
      Rnds 17-18: Ch 2, dc in each st around, join. (180)
    details:
      - {
          kind: embroidery,
          name: pips,
          shape: oval,
          size: 1,
          color: E,
          at: [{ round: 6, around: 7 }, { round: 8, around: 9, offset: 4 }, { round: 11, around: 9 }],
        }
view: { background: sky, elevation: 20 }
