title: Carry-Along Cottage Bag
description: A little house with a blue door, two windows and a tiled roof that lifts up as the flap. A handle on the ridge makes it a carrying case for small toys.
difficulty: easy
access: pro
published: 2026-10-26
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: green, B: cream, C: terracotta, D: cobalt, E: sky }
notions: [2 sew-on press studs, Sewing needle and thread]
notes:
  - The chains at the start of a round or row do not count as a stitch, except where the instruction says that they do. Join each round with a slip stitch in its first stitch.
  - The bag is for children over three.
pieces:
  - name: House
    rows: |
      With A, ch 23.
      Rnd 1: Sc in 2nd ch from hook, sc in next 20 ch, 3 sc in last ch, working along the other side of the chain, sc in next 20 ch, 2 sc in last ch, join. (46)
      Rnd 2: Ch 1, inc, sc 20, inc 3 times, sc 20, inc twice, join. (52)
      Rnd 3: Ch 1, sc, inc, sc 20, [sc, inc] 3 times, sc 20, [sc, inc] twice, join. (58)
      Rnd 4: Ch 1, sc 2, inc, sc 20, [sc 2, inc] 3 times, sc 20, [sc 2, inc] twice, join. (64)
      Rnd 5: Ch 1, sc in back loop only of each st around, join. (64)
      Rnd 6: Ch 1, sc in each st around, join. (64)
      Rnd 7: Ch 1, [bobble in next st, sc in next st] 32 times, join. (64)
      Rnds 8-36: With B, ch 1, sc in each st around, join. (64)
  - name: Roof
    rows: |
      With C, ch 32.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (31)
      Rows 2-5: Ch 1, sc in each st across, turn. (31)
      Row 6: Ch 1, sc in first st, [skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st] 5 times, turn. (31)
      Row 7: Ch 3 (counts as dc), 2 dc in same st, skip 2 sts, sc in next st, [skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st] 4 times, skip 2 sts, 3 dc in last st, turn. (31)
      Rows 8-11: Repeat Rows 6-7. (31)
      Row 12: Repeat Row 6. (31)
    attach: { to: House, by: flap }
  - name: Door
    rows: |
      With D, ch 8.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (7)
      Rows 2-10: Ch 1, sc in each st across, turn. (7)
      Rows 11-12: Ch 1, sc2tog, sc in each st to last 2 sts, sc2tog, turn. (3)
    attach: { to: House, by: face, at: { round: [8, 19], side: front } }
    details:
      - { kind: embroidery, name: doorknob, shape: knot, color: B, at: { row: 6, stitch: 2 } }
  - name: Window
    rows: |
      With E, ch 6.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (5)
      Rows 2-7: Ch 1, sc in each st across, turn. (5)
    attach: { to: House, by: face, at: { round: [13, 19], apart: 17 }, note: One goes on each side of the door. }
    details:
      - {
          kind: embroidery,
          name: glazing bars,
          color: D,
          shape: [[[-2.4, 0], [2.4, 0]], [[0, -3], [0, 3]]],
          at: center,
          note: One line runs across and one from top to bottom.,
        }
  - name: Handle
    rows: |
      With C, ch 35.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (34)
      Row 2: Ch 1, sc in each st across, turn. (34)
      Row 3: Ch 1, sc in each st across. (34)
    attach: { to: House, by: ends, at: { round: 36, side: back, apart: 16 } }
finishing:
  - Sew a press stud under each front corner of the roof, and its other half to the wall beneath.
view: { azimuth: -16, background: sky }
