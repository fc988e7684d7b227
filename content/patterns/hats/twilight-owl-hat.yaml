title: Twilight Owl Hat
description: A wide-eyed owl hat with a breast of V-stitch feathers and a tuft at each corner of its flat top seam. The eyes and beak are simple shapes sewn on at the end.
difficulty: easy
access: pro
published: 2026-10-12
yarn: { weight: 4, fiber: wool }
hookMm: 5.5
fit: head child
colors: { A: plum, B: lilac, C: cream, D: black, E: mustard }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - Keep the joins at the centre back when you press the top flat.
pieces:
  - name: Hat
    rows: |
      With B, ch 60 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (60)
      Rnd 2: Ch 2, [(dc, ch 1, dc) in next st, skip 2 sts] 20 times, join. (40 dc)
      Rnds 3-4: Sl st in next ch-1 sp, ch 2, (dc, ch 1, dc) in each ch-1 sp around, join. (40 dc)
      Rnd 5: Sl st in next ch-1 sp, with A, ch 2, 3 dc in each ch-1 sp around, join. (60)
      Rnds 6-19: Ch 1, hdc in each st around, join. (60)
    closeEnd: seam
    depth: 0.65
    details:
      - { kind: tuft, name: ears, color: B, lengthCm: 5, at: { round: 19, side: sides }, direction: [0.7, 1, 0] }
  - name: Eye
    rows: |
      Rnd 1: With D, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: With E, ch 1, [sc, inc twice] 3 times, join. (15)
      Rnd 3: With C, ch 2, 2 dc in each st around, join. (30)
    attach: { to: Hat, at: { round: 11, side: front, apart: 9 } }
  - name: Beak
    rows: |
      With E, ch 5.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (4)
      Row 2: Ch 1, sc, dec, sc, turn. (3)
      Row 3: Ch 1, dec, sc, turn. (2)
      Row 4: Ch 1, dec. (1)
    attach: { to: Hat, at: { round: 7, side: front }, by: face }
    direction: down
view: { background: butter, azimuth: 8 }
