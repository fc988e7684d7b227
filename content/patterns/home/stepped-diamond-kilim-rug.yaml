title: Stepped Diamond Kilim Rug
description: A fringed rug with three stepped medallions between sawtooth bands, in the colours of a flat-woven kilim. Up to five colours are in play in a row, and the carried strands make it heavy enough to lie flat.
difficulty: advanced
access: pro
published: 2026-08-10
yarn: { weight: 6, fiber: wool }
hookMm: 7
colors: { A: rust, B: cream, C: mustard, D: navy, E: teal }
stitchMultiple: { multiple: 44, offset: 2 }
notions: [Non-slip rug underlay]
notes:
  - Work over the colours that a row needs, and tug them gently at each change so that they stay hidden. Change colour on the last pull-through of the stitch before.
  - Work over two spare strands in the plain rows too, to keep the thickness even.
  - The ch 1 at the start of a row does not count as a stitch. Make it in the colour of the first stitch.
  - For a rug twice as wide, add 44 chains, and work the first 44 stitches of each row twice before its last stitch.
pieces:
  - name: Rug
    rows: |
      With B, ch 46.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (45)
      Row 2: With B, ch 1, sc in each st across, turn. (45)
      Row 3: Ch 1, sc 2 in B, [sc in D, sc 3 in B] 10 times, sc in D, sc 2 in B, turn. (45)
      Row 4: Ch 1, [sc in B, sc 3 in D] 11 times, sc in B, turn. (45)
      Row 5: With D, ch 1, sc in each st across, turn. (45)
      Row 6: With C, ch 1, sc in each st across, turn. (45)
      Rows 7-8: Ch 1, sc 8 in D, sc 2 in C, sc 12 in A, sc in B, sc 12 in A, sc 2 in C, sc 8 in D, turn. (45)
      Rows 9-10: Ch 1, sc 6 in D, sc 2 in C, sc 12 in A, sc 2 in B, sc in E, sc 2 in B, sc 12 in A, sc 2 in C, sc 6 in D, turn. (45)
      Rows 11-12: Ch 1, sc 4 in D, sc 2 in C, sc 12 in A, sc 2 in B, sc 5 in E, sc 2 in B, sc 12 in A, sc 2 in C, sc 4 in D, turn. (45)
      Rows 13-14: Ch 1, sc 2 in D, sc 2 in C, sc 12 in A, sc 2 in B, sc 4 in E, sc in B, sc 4 in E, sc 2 in B, sc 12 in A, sc 2 in C, sc 2 in D, turn. (45)
      Rows 15-16: Ch 1, sc 2 in C, sc 12 in A, sc 2 in B, sc 4 in E, sc 2 in B, sc in D, sc 2 in B, sc 4 in E, sc 2 in B, sc 12 in A, sc 2 in C, turn. (45)
      Rows 17-18: Ch 1, sc 12 in A, sc 2 in B, sc 4 in E, sc 2 in B, sc 5 in D, sc 2 in B, sc 4 in E, sc 2 in B, sc 12 in A, turn. (45)
      Rows 19-20: Ch 1, sc 10 in A, sc 2 in B, sc 4 in E, sc 2 in B, sc 4 in D, sc in C, sc 4 in D, sc 2 in B, sc 4 in E, sc 2 in B, sc 10 in A, turn. (45)
      Rows 21-22: Ch 1, sc 8 in A, sc 2 in B, sc 4 in E, sc 2 in B, sc 4 in D, sc 5 in C, sc 4 in D, sc 2 in B, sc 4 in E, sc 2 in B, sc 8 in A, turn. (45)
      Rows 23-24: Ch 1, sc 10 in A, sc 2 in B, sc 4 in E, sc 2 in B, sc 4 in D, sc in C, sc 4 in D, sc 2 in B, sc 4 in E, sc 2 in B, sc 10 in A, turn. (45)
      Rows 25-26: Ch 1, sc 12 in A, sc 2 in B, sc 4 in E, sc 2 in B, sc 5 in D, sc 2 in B, sc 4 in E, sc 2 in B, sc 12 in A, turn. (45)
      Rows 27-28: Ch 1, sc 2 in C, sc 12 in A, sc 2 in B, sc 4 in E, sc 2 in B, sc in D, sc 2 in B, sc 4 in E, sc 2 in B, sc 12 in A, sc 2 in C, turn. (45)
      Rows 29-30: Ch 1, sc 2 in D, sc 2 in C, sc 12 in A, sc 2 in B, sc 4 in E, sc in B, sc 4 in E, sc 2 in B, sc 12 in A, sc 2 in C, sc 2 in D, turn. (45)
      Rows 31-32: Ch 1, sc 4 in D, sc 2 in C, sc 12 in A, sc 2 in B, sc 5 in E, sc 2 in B, sc 12 in A, sc 2 in C, sc 4 in D, turn. (45)
      Rows 33-34: Ch 1, sc 6 in D, sc 2 in C, sc 12 in A, sc 2 in B, sc in E, sc 2 in B, sc 12 in A, sc 2 in C, sc 6 in D, turn. (45)
      Rows 35-90: Repeat Rows 7-34. (45)
      Rows 91-92: Repeat Row 7. (45)
      Row 93: With C, ch 1, sc in each st across, turn. (45)
      Row 94: With D, ch 1, sc in each st across, turn. (45)
      Row 95: Ch 1, [sc in B, sc 3 in D] 11 times, sc in B, turn. (45)
      Row 96: Ch 1, sc 2 in B, [sc in D, sc 3 in B] 10 times, sc in D, sc 2 in B, turn. (45)
      Rows 97-98: With B, ch 1, sc in each st across, turn. (45)
    details:
      - { kind: fringe, color: B, lengthCm: 7, along: ends }
finishing:
  - Steam the rug flat under a damp cloth, and lay it on the underlay.
view: { pose: lying, background: sage }
