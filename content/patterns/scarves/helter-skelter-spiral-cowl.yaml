title: Helter-Skelter Spiral Rib Cowl
description: Raised red ribs move along by one stitch on every round, so they wind up this cowl like a fairground slide. The cream stripes sink between them, making a thick, ridged fabric.
difficulty: intermediate
access: pro
published: 2026-02-23
yarn: { weight: 5, fiber: wool }
hookMm: 6.5
colors: { A: cherry, B: cream }
stitchMultiple: { multiple: 6, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - Change colour on the last yarn over of the stitch before, and strand the resting yarn loosely across the inside.
  - Always begin around the post of the first stitch, not the starting chain. If a rib runs straight up, you have worked the same round twice.
pieces:
  - name: Cowl
    rows: |
      With A, ch 72, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (72)
      Rnd 2: Ch 2, [FPdc around next 3 sts in A, BPdc around next 3 sts in B] 12 times, join. (72)
      Rnd 3: Ch 2, [BPdc around next st in B, FPdc around next 3 sts in A, BPdc around next 2 sts in B] 12 times, join. (72)
      Rnd 4: Ch 2, [BPdc around next 2 sts in B, FPdc around next 3 sts in A, BPdc around next st in B] 12 times, join. (72)
      Rnd 5: Ch 2, [BPdc around next 3 sts in B, FPdc around next 3 sts in A] 12 times, join. (72)
      Rnd 6: Ch 2, [FPdc around next st in A, BPdc around next 3 sts in B, FPdc around next 2 sts in A] 12 times, join. (72)
      Rnd 7: Ch 2, [FPdc around next 2 sts in A, BPdc around next 3 sts in B, FPdc around next st in A] 12 times, join. (72)
      Rnds 8-19: Repeat Rnds 2-7. (72)
      Rnds 20-21: Repeat Rnds 2-3. (72)
      Rnd 22: With A, ch 1, hdc in each st around, join. (72)
view: { background: sky }
