title: Rose Garden Sun Hat
description: A firm cotton sun hat with a wide, gently sloping brim and a contrasting band. A rolled rose and two leaves sit at one side.
difficulty: easy
access: pro
published: 2026-11-23
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: sand, B: petrol, C: coral, D: sage }
fit: head woman
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 4, 2 hdc in next st] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 9 times, join. (63)
      Rnd 8: Ch 1, [hdc 6, 2 hdc in next st] 9 times, join. (72)
      Rnd 9: Ch 1, [hdc 7, 2 hdc in next st] 9 times, join. (81)
      Rnd 10: Ch 1, [hdc 8, 2 hdc in next st] 9 times, join. (90)
      Rnds 11-18: Ch 1, hdc in each st around, join. (90)
      Rnds 19-21: With B, ch 1, hdc in each st around, join. (90)
      Rnd 22: With A, ch 1, working in front loops only, [hdc 9, 2 hdc in next st] 9 times, join. (99)
      Rnd 23: Ch 1, [hdc 10, 2 hdc in next st] 9 times, join. (108)
      Rnd 24: Ch 1, [hdc 11, 2 hdc in next st] 9 times, join. (117)
      Rnd 25: Ch 1, [hdc 12, 2 hdc in next st] 9 times, join. (126)
      Rnd 26: Ch 1, [hdc 17, 2 hdc in next st] 7 times, join. (133)
      Rnd 27: Ch 1, [hdc 18, 2 hdc in next st] 7 times, join. (140)
      Rnd 28: Ch 1, [hdc 19, 2 hdc in next st] 7 times, join. (147)
      Rnd 29: Ch 1, [hdc 20, 2 hdc in next st] 7 times, join. (154)
      Rnd 30: With B, ch 1, [sc 21, inc] 7 times, join. (161)
  - name: Leaf
    rows: |
      With D, ch 8.
      Rnd 1: Sc in 2nd ch from hook, hdc in next ch, dc in next 3 ch, hdc in next ch, 3 sc in last ch, working along the other side of the chain, hdc in next ch, dc in next 3 ch, hdc in next ch, 2 sc in last ch, join. (16)
    shape: flat
    attach: { to: Hat, at: { round: 19, side: front, apart: 11 } }
    direction: [1, 0.3, 0]
  - name: Rose
    rows: |
      With C, ch 32.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (31)
      Row 2: Ch 1, sc in first st, [5 dc in next st, skip 1 st, sc in next st] 10 times. (61)
    shape: rolled
    attach: { to: Hat, at: { round: 19, side: front } }
view: { azimuth: -24, elevation: 22, background: sky }
