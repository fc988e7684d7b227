title: High Peaks Wall Hanging
description: A small landscape banner with a snow-capped mountain, green foothills and a morning sun. It hangs from a dowel and ends in a long fringe.
difficulty: intermediate
access: pro
published: 2026-04-20
yarn: { weight: 4, fiber: wool }
hookMm: 4.5
colors: { A: forest, B: moss, C: slate, D: peach, E: white, F: rust }
stitchMultiple: { multiple: 1, offset: 1 }
notions: ['Wooden dowel, 28 cm long and 8 mm thick']
notes:
  - Wind a small bobbin for each area of colour, and keep all the yarns on the wrong side. Change colour on the last pull-through of the stitch before.
  - The rows are written for right-handers. Worked left-handed, the scene is mirrored.
  - The ch 1 at the start of a row does not count as a stitch.
pieces:
  - name: Banner
    rows: |
      With A, ch 36.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (35)
      Rows 2-3: With A, ch 1, sc in each st across, turn. (35)
      Row 4: Ch 1, sc 21 in A, sc 14 in B, turn. (35)
      Row 5: Ch 1, sc 17 in B, sc 18 in A, turn. (35)
      Row 6: Ch 1, sc 15 in A, sc 20 in B, turn. (35)
      Row 7: Ch 1, sc 21 in B, sc 2 in C, sc 11 in A, sc in C, turn. (35)
      Row 8: Ch 1, sc 4 in C, sc 5 in A, sc 6 in C, sc 20 in B, turn. (35)
      Row 9: Ch 1, sc 19 in B, sc 9 in C, sc in A, sc 6 in C, turn. (35)
      Row 10: Ch 1, sc 17 in C, sc 18 in B, turn. (35)
      Row 11: Ch 1, sc 17 in B, sc 18 in C, turn. (35)
      Row 12: Ch 1, sc 19 in C, sc 15 in B, sc in D, turn. (35)
      Row 13: Ch 1, sc 2 in D, sc 13 in B, sc 20 in C, turn. (35)
      Row 14: Ch 1, sc 21 in C, sc 11 in B, sc 3 in D, turn. (35)
      Row 15: Ch 1, sc 4 in D, sc 9 in B, sc 22 in C, turn. (35)
      Row 16: Ch 1, sc 23 in C, sc 7 in B, sc 5 in D, turn. (35)
      Row 17: Ch 1, sc 6 in D, sc 5 in B, sc 2 in D, sc 21 in C, sc in D, turn. (35)
      Row 18: Ch 1, sc in D, sc 21 in C, sc 3 in D, sc 3 in B, sc 7 in D, turn. (35)
      Row 19: Ch 1, sc 8 in D, sc in B, sc 5 in D, sc 19 in C, sc 2 in D, turn. (35)
      Row 20: Ch 1, sc 3 in D, sc 17 in C, sc 15 in D, turn. (35)
      Row 21: Ch 1, sc 16 in D, sc 15 in C, sc 4 in D, turn. (35)
      Row 22: Ch 1, sc 5 in D, sc 13 in C, sc 17 in D, turn. (35)
      Row 23: Ch 1, sc 17 in D, sc 13 in C, sc 5 in D, turn. (35)
      Row 24: Ch 1, sc 6 in D, sc 11 in E, sc 18 in D, turn. (35)
      Row 25: Ch 1, sc 19 in D, sc 9 in E, sc 7 in D, turn. (35)
      Row 26: Ch 1, sc 8 in D, sc 7 in E, sc 20 in D, turn. (35)
      Row 27: Ch 1, sc 20 in D, sc 7 in E, sc 8 in D, turn. (35)
      Row 28: Ch 1, sc 9 in D, sc 5 in E, sc 10 in D, sc 5 in F, sc 6 in D, turn. (35)
      Row 29: Ch 1, sc 5 in D, sc 7 in F, sc 10 in D, sc 3 in E, sc 10 in D, turn. (35)
      Row 30: Ch 1, sc 11 in D, sc in E, sc 11 in D, sc 7 in F, sc 5 in D, turn. (35)
      Row 31: Ch 1, sc 4 in D, sc 9 in F, sc 10 in D, sc in E, sc 11 in D, turn. (35)
      Row 32: Ch 1, sc 22 in D, sc 9 in F, sc 4 in D, turn. (35)
      Row 33: Ch 1, sc 4 in D, sc 9 in F, sc 22 in D, turn. (35)
      Row 34: Ch 1, sc 23 in D, sc 7 in F, sc 5 in D, turn. (35)
      Row 35: Ch 1, sc 5 in D, sc 7 in F, sc 23 in D, turn. (35)
      Row 36: Ch 1, sc 24 in D, sc 5 in F, sc 6 in D, turn. (35)
      Rows 37-40: With D, ch 1, sc in each st across, turn. (35)
    details:
      - { kind: fringe, color: E, lengthCm: 9, along: bottom }
  - name: Dowel sleeve
    rows: |
      Rnd 1: With F, 7 sc in a magic ring (7)
      Rnds 2-50: sc in each st around (7)
      Slide the dowel into the sleeve, and add or undo rounds until the sleeve just covers it.
    shape: firm
    closeEnd: gather
    direction: left
    attach:
      {
        to: Banner,
        by: side,
        at: { row: 40 },
        note: 'Sew the whole row to the sleeve, leaving the same overhang at each end.',
      }
    details:
      - { kind: loop, name: hanging loop, color: F, lengthCm: 14, at: { round: 25, side: top }, direction: up }
view: { pose: lying, background: sky }
