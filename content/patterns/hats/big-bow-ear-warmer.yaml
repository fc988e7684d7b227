title: Big Bow Ear Warmer
description: A quick, thick ear warmer in pebbly lemon peel stitch, worked in rounds with no seam. A contrasting bow is one small rectangle, bound in the middle.
difficulty: beginner
access: pro
published: 2026-11-16
yarn: { weight: 6, fiber: wool blend }
hookMm: 9
fit: head woman
colors: { A: petrol, B: blush }
stitchMultiple: { multiple: 2, offset: 0 }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - Lemon peel stitch alternates a short stitch and a tall one. From Rnd 3, put each sc into a dc and each dc into an sc.
pieces:
  - name: Band
    rows: |
      With A, ch 40 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (40)
      Rnd 2: Ch 1, [sc in next st, dc in next st] 20 times, join. (40)
      Rnd 3: Ch 2, [dc in next st, sc in next st] 20 times, join. (40)
      Rnds 4-5: Repeat Rnds 2-3. (40)
      Rnd 6: Ch 1, sc in each st around, join. (40)
  - name: Bow
    rows: |
      With B, ch 11.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (10)
      Rows 2-6: Ch 1, sc in each st across, turn. (10)
    pinch: true
    attach:
      {
        to: Band,
        at: { round: [3, 4], side: front },
        by: face,
        note: 'Sew it on through its bound middle, and catch each corner with a stitch.',
      }
view: { background: cream, elevation: 22, azimuth: -15 }
