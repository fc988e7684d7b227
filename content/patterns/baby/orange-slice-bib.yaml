title: Orange Slice Weaning Bib
description: A round cotton bib like a slice of orange, with pale segment lines and a bright rind. Two short, wide tabs meet behind the neck with a patch of hook-and-loop tape that pulls open easily.
difficulty: easy
access: pro
published: 2026-07-27
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: cream, B: apricot, C: orange, D: green }
notions: [3 cm of soft sew-on hook-and-loop tape, Sewing needle and thread]
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a sl st in its first stitch. In two-colour rounds, work over the unused yarn.
pieces:
  - name: Bib
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: With B, ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [2 dc in next st in B, dc in A] 12 times, join. (36)
      Rnd 4: Ch 2, [dc in B, 2 dc in next st in B, dc in A] 12 times, join. (48)
      Rnd 5: Ch 2, [2 dc in next st in B, dc 2 in B, dc in A] 12 times, join. (60)
      Rnd 6: Ch 2, [dc 3 in B, 2 dc in next st in B, dc in A] 12 times, join. (72)
      Rnd 7: Ch 2, [2 dc in next st in B, dc 4 in B, dc in A] 12 times, join. (84)
      Rnd 8: With A, ch 1, [hdc 6, 2 hdc in next st] 12 times, join. (96)
      Rnd 9: With C, ch 2, [dc 3, 2 dc in next st, dc 4] 12 times, join. (108)
  - name: Tab
    rows: |
      With D, ch 6.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (5)
      The short stitches all fall on one edge, so that the tab curves. Turn the second tab over to curve the other way.
      Row 2: Ch 1, sc 2, hdc, dc 2, turn. (5)
      Row 3: Ch 2, dc 2, hdc, sc 2, turn. (5)
      Rows 4-5: Ch 1, hdc in each st across, turn. (5)
      Rows 6-21: Repeat Rows 2-5. (5)
    attach: { to: Bib, by: start, at: { round: 9, side: top, apart: 20 } }
    direction: [0.5, 1, 0]
    bend: { degrees: 135, toward: left }
finishing:
  - Overlap the ends of the tabs so that two fingers fit between the bib and the neck. Sew one half of the tape to each, with the hooks facing away from the skin.
  - Stay with the baby while the bib is on, and take it off before they sleep.
view: { pose: lying, background: sky }
