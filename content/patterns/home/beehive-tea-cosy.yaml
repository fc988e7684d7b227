title: Beehive Tea Cosy
description: A ridged dome like a straw skep, with a little doorway and three bees. It drops over a small teapot, spout and all, and lifts off by the loop on top.
difficulty: intermediate
access: pro
week: 8
yarn: { weight: 5, fiber: wool }
hookMm: 5.5
colors: { A: ochre, B: chocolate, C: lemon, D: white }
notes:
  - The chains at the start of a round do not count as a stitch. Where a round says join, sl st in its first stitch. Only the bees are worked in a spiral.
  - Measure around your pot, over the spout and the handle, before you start. The cosy fits a pot of up to about 58 cm.
pieces:
  - name: Hive
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 1, BPsc around each st around, join. (24)
      Rnd 4: Ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 5: Repeat Rnd 3. (36)
      Rnd 6: Ch 2, [dc 2, 2 dc in next st] 12 times, join. (48)
      Rnd 7: Repeat Rnd 3. (48)
      Rnd 8: Ch 2, [dc 3, 2 dc in next st] 12 times, join. (60)
      Rnd 9: Repeat Rnd 3. (60)
      Rnd 10: Ch 2, [dc 9, 2 dc in next st] 6 times, join. (66)
      Rnd 11: Repeat Rnd 3. (66)
      Rnd 12: Ch 2, [dc 10, 2 dc in next st] 6 times, join. (72)
      Rnd 13: Repeat Rnd 3. (72)
      Rnd 14: Ch 2, dc in each st around, join. (72)
      Rnds 15-22: Repeat Rnds 13-14. (72)
      Rnd 23: Ch 1, sc in each st around, join. (72)
    shape: soft
    direction: up
    details:
      - { kind: loop, color: A, lengthCm: 10, at: start, name: handle }
  - name: Doorway
    rows: |
      With B, ch 7.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (6)
      Rows 2-4: Ch 1, sc in each st across, turn. (6)
      Row 5: Ch 1, dec, sc 2, dec, turn. (4)
      Row 6: Ch 1, dec twice. (2)
    attach: { to: Hive, by: face, at: { round: [19, 22], side: front } }
  - name: Bee
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: With C, [inc, sc] x 2, inc (8)
      Rnd 3: With B, sc in each st around (8)
      Rnd 4: With C, sc in each st around (8)
      Rnd 5: With B, sc in each st around (8)
      Rnd 6: With C, dec x 4 (4)
    shape: stuffed
    direction: [1, 0.3, 0]
    attach: { to: Hive, by: side, at: [{ round: 9, offset: -3 }, { round: 14, offset: 6 }, { round: 18, offset: -9 }] }
  - name: Wing
    rows: |
      Rnd 1: With D, 6 sc in a magic ring, join. (6)
    attach: { to: Bee, by: edge, at: [{ round: 3, side: top }, { round: 5, side: top }] }
view: { elevation: 14, background: sky }
