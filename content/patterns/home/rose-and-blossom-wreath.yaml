title: Rose and Blossom Wreath
description: A padded ring dressed with rolled roses, white blossoms and pointed leaves. It needs no wreath form, and hangs on an inside door all year.
difficulty: intermediate
access: pro
published: 2026-12-28
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: linen, B: raspberry, C: white, D: sunflower, E: moss }
notes:
  - The chains at the start of a row or round do not count as a stitch. Pin all the flowers and leaves in place before you sew any of them.
pieces:
  - name: Ring
    rows: |
      With A, ch 72, join with sl st to form a ring.
      Rnd 1: sc in each ch around (72)
      Rnd 2: sc in each st around (72)
      Rnd 3: [sc 11, inc] x 6 (78)
      Rnd 4: [sc 12, inc] x 6 (84)
      Rnd 5: [sc 13, inc] x 6 (90)
      Rnd 6: [sc 14, inc] x 6 (96)
      Rnd 7: [sc 15, inc] x 6 (102)
      Rnd 8: [sc 16, inc] x 6 (108)
      Rnds 9-13: sc in each st around (108)
      Rnd 14: [sc 16, dec] x 6 (102)
      Rnd 15: [sc 15, dec] x 6 (96)
      Rnd 16: [sc 14, dec] x 6 (90)
      Rnd 17: [sc 13, dec] x 6 (84)
      Rnd 18: [sc 12, dec] x 6 (78)
      Rnd 19: [sc 11, dec] x 6 (72)
      Rnds 20-21: sc in each st around (72)
    shape: ring
    direction: up
  - name: Leaf
    plural: Leaves
    rows: |
      With E, ch 9.
      Rnd 1: Sc in 2nd ch from hook, hdc in next ch, dc in next 3 ch, hdc in next ch, sc in next ch, 3 sc in last ch, working along the other side of the chain, sc in next ch, hdc in next ch, dc in next 3 ch, hdc in next ch, 2 sc in last ch, join. (18)
    shape: flat
    attach: { to: Ring, by: edge, at: { round: 8, around: 15 } }
    direction: [0.8, 0.15, 0.7]
    facing: up
  - name: Rose
    rows: |
      With B, ch 25.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (24)
      Row 2: Ch 1, [sl st in next st, 4 dc in next st] 12 times. (60)
    shape: rolled
    attach: { to: Ring, at: { round: 6, around: 5 } }
  - name: Blossom
    rows: |
      Rnd 1: With D, ch 1, 10 hdc in a magic ring, join. (10)
      Rnd 2: With C, [sl st in next st, 5 dc in next st] 5 times, join. (30)
    shape: flat
    attach:
      {
        to: Ring,
        by: face,
        at: { round: 6, side: back, around: 5 },
        note: 'Sew each in place around its edge, halfway between two roses.',
      }
finishing:
  - Tie a short loop of A through the back of the ring to hang it by.
view: { elevation: 70, background: sky }
