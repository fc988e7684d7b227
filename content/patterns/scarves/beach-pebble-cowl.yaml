title: Beach Pebble Block Stitch Cowl
description: Little blocks of blue and sand sit in a white frame, like pebbles set in a seaside wall. The cowl is wide and loose, in a cotton blend for mild days.
difficulty: beginner
access: pro
published: 2026-06-22
yarn: { weight: 4, fiber: cotton-blend }
hookMm: 5.5
colors: { A: white, B: denim, C: sand, D: aqua }
stitchMultiple: { multiple: 3, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - 'Two rounds make the pattern: a round of small chain loops in A, then a round of three dc in each loop. Work into the gap under the chains, not into the chains themselves.'
  - Leave A hanging inside the cowl until you need it again, and cut the other colours after each round. The totals leave out chains.
pieces:
  - name: Cowl
    rows: |
      With A, ch 96, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (96)
      Rnd 2: With A, ch 1, [sc in next st, ch 2, skip 2 sts] 32 times, join. (32 sc)
      Rnd 3: With B, ch 2, [3 dc in next ch-2 sp] 32 times, join. (96)
      Rnd 4: Repeat Rnd 2. (32 sc)
      Rnd 5: With C, ch 2, [3 dc in next ch-2 sp] 32 times, join. (96)
      Rnd 6: Repeat Rnd 2. (32 sc)
      Rnd 7: With D, ch 2, [3 dc in next ch-2 sp] 32 times, join. (96)
      Rnds 8-25: Repeat Rnds 2-7. (96)
      Rnds 26-27: Repeat Rnds 2-3. (96)
      Rnd 28: With A, ch 1, hdc in each st around, join. (96)
view: { background: peach }
