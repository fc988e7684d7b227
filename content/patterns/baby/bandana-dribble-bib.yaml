title: Bandana Dribble Bib
description: A striped cotton triangle that catches dribbles and looks like a neckerchief. It grows from the point upwards, and closes at the back with a patch of hook-and-loop tape.
difficulty: beginner
access: pro
week: 2
yarn: { weight: 2, fiber: cotton }
hookMm: 3.5
colors: { A: terracotta, B: cream }
notions: [3 cm of soft sew-on hook-and-loop tape, Sewing needle and thread]
notes:
  - The ch 1 at the start of a row does not count as a stitch. Put a marker in the first stitch of each row, so that you can find it on the way back.
pieces:
  - name: Bib
    rows: |
      With A, ch 4.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (3)
      Row 2: Ch 1, 2 hdc in first st, hdc in each st to last st, 2 hdc in last st, turn. (5)
      Rows 3-4: Repeat Row 2. (9)
      Rows 5-6: With B, ch 1, inc, sc in each st to last st, inc, turn. (13)
      Rows 7-8: With A, repeat Row 2. (17)
      Rows 9-20: Repeat Rows 5-8. (41)
      Row 21: Ch 1, sc in each st across. (41)
  - name: Tab
    rows: |
      With A, ch 7.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (6)
      The taller stitches all fall on one edge, so that the tab curves. Turn the second tab over to curve the other way.
      Row 2: Ch 1, sc 3, hdc 3, turn. (6)
      Row 3: Ch 1, hdc 3, sc 3, turn. (6)
      Rows 4-23: Repeat Rows 2-3. (6)
      Row 24: Ch 1, dec, sc 2, dec. (4)
    attach: { to: Bib, by: start, at: { row: 21, apart: 32 } }
    direction: [0.15, 1, 0]
    bend: { degrees: 105, toward: left }
finishing:
  - Overlap the tabs behind the neck so that two fingers fit under the bib. Sew one half of the tape to each, with the hooks facing away from the skin.
  - Stay with the baby while the bib is on, and take it off before they sleep.
view: { pose: lying, background: sage }
