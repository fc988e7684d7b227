title: Grow-With-Me Baby Tube Socks
description: Striped socks with a bright toe and a ridged top, worked as plain tubes. With no heel to turn or outgrow, they are a simple first pair and fit for months.
difficulty: beginner
access: pro
published: 2026-03-09
yarn: { weight: 2, fiber: wool-nylon }
hookMm: 3.5
colors: { A: mustard, B: cream, C: teal }
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The socks suit a baby of about three to nine months. Keep your stitches loose, so that the tube bends around the heel.
  - Change colour in the last stitch of a round. Catch the resting yarn into every join, so that there are no loops inside for toes to find.
pieces:
  - name: Sock
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (16)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 8 times, join. (24)
      Rnds 4-5: Ch 1, hdc in each st around, join. (24)
      Rnds 6-7: With B, ch 1, hdc in each st around, join. (24)
      Rnd 8: With C, ch 1, hdc in each st around, join. (24)
      Rnds 9-17: Repeat Rnds 6-8. (24)
      Rnds 18-19: With B, ch 1, hdc in each st around, join. (24)
      The top of each stitch is a V. Working only into its back loop, the half that is further from you, leaves a ridge.
      Rnds 20-24: With A, ch 1, sc in back loop only of each st around, join. (24)
    depth: 0.45
    direction: [0.45, -1, 0]
    bend: { degrees: 75, toward: right }
view: { pose: lying, background: sky }
