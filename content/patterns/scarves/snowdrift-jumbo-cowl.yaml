title: Snowdrift Jumbo Cowl
description: Giant stitches and a ridge on every round make a cowl that stands up around the chin. With so few stitches to count, it is a good first try at working in rounds.
difficulty: beginner
access: free
published: 2026-01-05
yarn: { weight: 7, fiber: merino wool }
hookMm: 15
colors: { A: cream, B: cornflower }
stitchMultiple: { multiple: 1, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - The top of each stitch looks like a V, and its back loop is the strand further from you. Work under that strand alone. Mark the first stitch of each round, and do not work into the joining sl st.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
  - To make a slip stitch (sl st), insert the hook, catch the yarn and pull it through both the work and the loop on the hook. To form the ring, make it in the very first chain.
pieces:
  - name: Cowl
    rows: |
      With B, ch 30, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (30)
      Rnds 2-3: Ch 1, hdc in back loop only of each st around, join. (30)
      Rnd 4: With A, ch 1, sc in back loop only of each st around, join. (30)
      Rnd 5: With B, ch 1, sc in back loop only of each st around, join. (30)
      Rnds 6-9: With A, repeat Rnd 2. (30)
finishing:
  - If the yarn is too thick for a needle, tuck the ends through the backs of the stitches with your fingers.
view: { background: blush }
