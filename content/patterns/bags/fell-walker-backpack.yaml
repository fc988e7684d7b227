title: Fell Walker Backpack
description: A day pack with a tough dark base, raised ribs, three patch pockets and a flap that buttons down on two dark bands. Two wide shoulder straps and a grab handle are sewn to the back.
difficulty: advanced
access: pro
published: 2026-09-07
yarn: { weight: 5, fiber: cotton cord }
hookMm: 5
colors: { A: chestnut, B: moss, C: mustard }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The hook is small for the yarn so that the pack keeps its shape. Sew each strap end with a square of stitches and a cross inside it, since these seams take the whole load.
  - On the flap, work over the unused yarn, and change colour in the last yarn over of the stitch before.
pieces:
  - name: Pack
    rows: |
      With A, ch 24.
      Rnd 1: Sc in 2nd ch from hook, sc in next 21 ch, 3 sc in last ch, working along the other side of the chain, sc in next 21 ch, 2 sc in last ch, join. (48)
      Rnd 2: Ch 1, inc, sc 21, inc 3 times, sc 21, inc twice, join. (54)
      Rnd 3: Ch 1, sc, inc, sc 21, [sc, inc] 3 times, sc 21, [sc, inc] twice, join. (60)
      Rnd 4: Ch 1, sc 2, inc, sc 21, [sc 2, inc] 3 times, sc 21, [sc 2, inc] twice, join. (66)
      Rnd 5: Ch 1, sc 3, inc, sc 21, [sc 3, inc] 3 times, sc 21, [sc 3, inc] twice, join. (72)
      Rnd 6: Ch 1, sc 4, inc, sc 21, [sc 4, inc] 3 times, sc 21, [sc 4, inc] twice, join. (78)
      Rnd 7: Ch 1, sc 5, inc, sc 21, [sc 5, inc] 3 times, sc 21, [sc 5, inc] twice, join. (84)
      Rnd 8: Ch 1, sc 6, inc, sc 21, [sc 6, inc] 3 times, sc 21, [sc 6, inc] twice, join. (90)
      Rnd 9: Ch 1, sc 7, inc, sc 21, [sc 7, inc] 3 times, sc 21, [sc 7, inc] twice, join. (96)
      Rnd 10: Ch 1, sc in back loop only of each st around, join. (96)
      Rnds 11-15: Ch 1, sc in each st around, join. (96)
      Rnd 16: With B, ch 1, [sc 3, spike st] 24 times, join. (96)
      Rnd 17: Ch 2, dc in each st around, join. (96)
      Rnds 18-37: Ch 1, [hdc 3, FPdc around next st] 24 times, join. (96)
      Rnd 38: Ch 1, [sc 10, dec] 8 times, join. (88)
      Rnds 39-40: Ch 1, sc in each st around, join. (88)
      Rnd 41: Ch 1, [sc 9, dec] 8 times, join. (80)
      Rnds 42-46: Ch 1, sc in each st around, join. (80)
    details:
      - {
          kind: button,
          sizeMm: 22,
          at: { round: 34, side: front, apart: 14 },
          note: First check where the buttonholes fall when the pack is closed.,
        }
  - name: Flap
    rows: |
      With C, ch 33.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (32)
      Rows 2-15: Ch 1, sc 7 in C, sc 4 in A, sc 10 in C, sc 4 in A, sc 7 in C, turn. (32)
      Row 16: Ch 1, sc2tog in C, sc 5 in C, sc 4 in A, sc 10 in C, sc 4 in A, sc 5 in C, sc2tog in C, turn. (30)
      Row 17: With A, ch 1, sc2tog, sc 5, ch 2, skip 2 sts, sc 12, ch 2, skip 2 sts, sc 5, sc2tog, turn. (24 sc, 4 ch)
      Row 18: Ch 1, sc in each st and ch across, turn. (28)
      Row 19: Ch 1, sc3tog, sc 22, sc3tog. (24)
    attach: { to: Pack, by: flap }
  - name: Front pocket
    rows: |
      With C, ch 25.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (24)
      Rows 2-9: Ch 1, hdc in each st across, turn. (24)
      Rows 10-11: With A, ch 1, sc in each st across, turn. (24)
    attach: { to: Pack, by: face, at: { round: [18, 26], side: front }, sink: -0.5 }
  - name: Side pocket
    rows: |
      With C, ch 15.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (14)
      Rows 2-9: Ch 1, hdc in each st across, turn. (14)
      Rows 10-11: With A, ch 1, sc in each st across, turn. (14)
    attach: { to: Pack, by: face, at: { round: [18, 26], side: sides }, sink: -1.2 }
  - name: Grab handle
    rows: |
      With A, ch 27.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (26)
      Row 2: Ch 1, sc in each st across. (26)
    direction: up
    attach: { to: Pack, by: ends, at: { round: 45, side: back, apart: 11 } }
  - name: Strap
    rows: |
      With A, ch 81.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (80)
      Rows 2-4: Ch 1, sc in each st across, turn. (80)
      Row 5: Ch 1, sc in each st across. (80)
    attach:
      {
        to: Pack,
        by: ends,
        at: [{ round: [13, 44], side: back, offset: -12 }, { round: [13, 44], side: back, offset: 12 }],
        note: Each runs from the top of the back straight down to the base.,
      }
view: { azimuth: 10, elevation: 12, background: sky }
