title: Fir Forest Tapestry Throw
description: Staggered lines of fir trees in two greens stand on a snowy ground. Each row needs at most two yarns, and a dark border frames the wood.
difficulty: intermediate
access: pro
published: 2026-11-23
yarn: { weight: 5, fiber: wool-blend }
hookMm: 7
colors: { A: cream, B: forest, C: moss, D: chestnut }
stitchMultiple: { multiple: 16, offset: 2 }
notes:
  - The ch 1 at the start of a row or round does not count as a stitch.
  - Change colour on the last yarn over of the stitch before, and work over the resting yarn. Pull the green taut after each tree, so that it does not peep through the cream.
pieces:
  - name: Throw
    rows: |
      With A, ch 114.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (113)
      Row 2: Ch 1, sc in each st across, turn. (113)
      Row 3: Ch 1, sc 8 in A, [sc 1 in D, sc 15 in A] 6 times, sc 1 in D, sc 8 in A, turn. (113)
      Row 4: Ch 1, sc 8 in A, [sc 1 in D, sc 15 in A] 6 times, sc 1 in D, sc 8 in A, turn. (113)
      Row 5: Ch 1, sc 3 in A, [sc 11 in B, sc 5 in A] 6 times, sc 11 in B, sc 3 in A, turn. (113)
      Row 6: Ch 1, sc 4 in A, [sc 9 in B, sc 7 in A] 6 times, sc 9 in B, sc 4 in A, turn. (113)
      Row 7: Ch 1, sc 5 in A, [sc 7 in B, sc 9 in A] 6 times, sc 7 in B, sc 5 in A, turn. (113)
      Row 8: Ch 1, sc 6 in A, [sc 5 in B, sc 11 in A] 6 times, sc 5 in B, sc 6 in A, turn. (113)
      Row 9: Ch 1, sc 4 in A, [sc 9 in B, sc 7 in A] 6 times, sc 9 in B, sc 4 in A, turn. (113)
      Row 10: Ch 1, sc 5 in A, [sc 7 in B, sc 9 in A] 6 times, sc 7 in B, sc 5 in A, turn. (113)
      Row 11: Ch 1, sc 6 in A, [sc 5 in B, sc 11 in A] 6 times, sc 5 in B, sc 6 in A, turn. (113)
      Row 12: Ch 1, sc 7 in A, [sc 3 in B, sc 13 in A] 6 times, sc 3 in B, sc 7 in A, turn. (113)
      Row 13: Ch 1, sc 5 in A, [sc 7 in B, sc 9 in A] 6 times, sc 7 in B, sc 5 in A, turn. (113)
      Row 14: Ch 1, sc 6 in A, [sc 5 in B, sc 11 in A] 6 times, sc 5 in B, sc 6 in A, turn. (113)
      Row 15: Ch 1, sc 7 in A, [sc 3 in B, sc 13 in A] 6 times, sc 3 in B, sc 7 in A, turn. (113)
      Row 16: Ch 1, sc 8 in A, [sc 1 in B, sc 15 in A] 6 times, sc 1 in B, sc 8 in A, turn. (113)
      Row 17: Ch 1, sc in each st across, turn. (113)
      Row 18: Ch 1, sc in each st across, turn. (113)
      Row 19: Ch 1, sc in each st across, turn. (113)
      Row 20: Ch 1, sc in each st across, turn. (113)
      Row 21: Ch 1, sc 16 in A, [sc 1 in D, sc 15 in A] 5 times, sc 1 in D, sc 16 in A, turn. (113)
      Row 22: Ch 1, sc 16 in A, [sc 1 in D, sc 15 in A] 5 times, sc 1 in D, sc 16 in A, turn. (113)
      Row 23: Ch 1, sc 11 in A, [sc 11 in C, sc 5 in A] 5 times, sc 11 in C, sc 11 in A, turn. (113)
      Row 24: Ch 1, sc 12 in A, [sc 9 in C, sc 7 in A] 5 times, sc 9 in C, sc 12 in A, turn. (113)
      Row 25: Ch 1, sc 13 in A, [sc 7 in C, sc 9 in A] 5 times, sc 7 in C, sc 13 in A, turn. (113)
      Row 26: Ch 1, sc 14 in A, [sc 5 in C, sc 11 in A] 5 times, sc 5 in C, sc 14 in A, turn. (113)
      Row 27: Ch 1, sc 12 in A, [sc 9 in C, sc 7 in A] 5 times, sc 9 in C, sc 12 in A, turn. (113)
      Row 28: Ch 1, sc 13 in A, [sc 7 in C, sc 9 in A] 5 times, sc 7 in C, sc 13 in A, turn. (113)
      Row 29: Ch 1, sc 14 in A, [sc 5 in C, sc 11 in A] 5 times, sc 5 in C, sc 14 in A, turn. (113)
      Row 30: Ch 1, sc 15 in A, [sc 3 in C, sc 13 in A] 5 times, sc 3 in C, sc 15 in A, turn. (113)
      Row 31: Ch 1, sc 13 in A, [sc 7 in C, sc 9 in A] 5 times, sc 7 in C, sc 13 in A, turn. (113)
      Row 32: Ch 1, sc 14 in A, [sc 5 in C, sc 11 in A] 5 times, sc 5 in C, sc 14 in A, turn. (113)
      Row 33: Ch 1, sc 15 in A, [sc 3 in C, sc 13 in A] 5 times, sc 3 in C, sc 15 in A, turn. (113)
      Row 34: Ch 1, sc 16 in A, [sc 1 in C, sc 15 in A] 5 times, sc 1 in C, sc 16 in A, turn. (113)
      Row 35: Ch 1, sc in each st across, turn. (113)
      Row 36: Ch 1, sc in each st across, turn. (113)
      Row 37: Ch 1, sc in each st across, turn. (113)
      Rows 38-145: Repeat Rows 2-37. (113)
      Rows 146-163: Repeat Rows 2-19. (113)
  - name: Border
    rows: |
      With the right side facing, join B just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 111 sc evenly along the edge, 3 sc in corner, work 138 sc evenly along the edge, 3 sc in corner] twice, join. (510)
      Rnd 2: Ch 1, [hdc 112, 3 hdc in next st, hdc 140, 3 hdc in next st, hdc 1] twice, join. (518)
    attach: { to: Throw, along: all }
view: { pose: draped, zoom: 0.95, azimuth: 20, background: peach }
