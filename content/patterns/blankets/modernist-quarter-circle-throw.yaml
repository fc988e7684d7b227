title: Modernist Quarter Circle Throw
description: Every square carries one bold quarter circle, made with a single change of colour in the row. Turned different ways, they add up to two-tone suns and stacked bowls.
difficulty: easy
access: pro
published: 2026-08-03
yarn: { weight: 5, fiber: wool-blend }
hookMm: 8
colors: { A: terracotta, B: cream, C: petrol, D: mustard, E: blush }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - Do not carry the yarns. Change on the last yarn over of the stitch before, and leave the old yarn on the wrong side to pick up on the way back.
  - Before it is turned, a square lies right side up with its quarter circle at the bottom right. Where stitches meet row ends, pin the corners together and space the sewing evenly.
pieces:
  - name: Square
    rows: |
      With A, ch 19.
      Row 1 (RS): Sc in 2nd ch from hook, sc 15 in A, sc 2 in B, turn. (18)
      Row 2: With B, ch 1, sc 2 in B, sc 16 in A, turn. (18)
      Row 3: With A, ch 1, sc 16 in A, sc 2 in B, turn. (18)
      Row 4: With B, ch 1, sc 2 in B, sc 16 in A, turn. (18)
      Row 5: With A, ch 1, sc 16 in A, sc 2 in B, turn. (18)
      Row 6: With B, ch 1, sc 3 in B, sc 15 in A, turn. (18)
      Row 7: With A, ch 1, sc 15 in A, sc 3 in B, turn. (18)
      Row 8: With B, ch 1, sc 3 in B, sc 15 in A, turn. (18)
      Row 9: With A, ch 1, sc 14 in A, sc 4 in B, turn. (18)
      Row 10: With B, ch 1, sc 4 in B, sc 14 in A, turn. (18)
      Row 11: With A, ch 1, sc 13 in A, sc 5 in B, turn. (18)
      Row 12: With B, ch 1, sc 5 in B, sc 13 in A, turn. (18)
      Row 13: With A, ch 1, sc 12 in A, sc 6 in B, turn. (18)
      Row 14: With B, ch 1, sc 7 in B, sc 11 in A, turn. (18)
      Row 15: With A, ch 1, sc 10 in A, sc 8 in B, turn. (18)
      Row 16: With B, ch 1, sc 9 in B, sc 9 in A, turn. (18)
      Row 17: With A, ch 1, sc 7 in A, sc 11 in B, turn. (18)
      Row 18: With B, ch 1, sc 13 in B, sc 5 in A, turn. (18)
      Row 19: With A, ch 1, sc 3 in A, sc 15 in B, turn. (18)
      Row 20: With B, ch 1, sc in each st across, turn. (18)
      Row 21: Ch 1, sc in each st across. (18)
    motifs:
      columns: 6
      rows: 8
      variants:
        [
          {},
          { quarterTurns: 1 },
          { colors: [D, B], quarterTurns: 3 },
          { colors: [D, B], quarterTurns: 2 },
          { colors: [C, E], quarterTurns: 3 },
          { colors: [C, E], quarterTurns: 2 },
        ]
      tile: [[1, 2, 5, 6], [3, 4, 5, 6], [5, 6, 1, 2], [5, 6, 3, 4]]
      joinColor: B
view: { pose: lying, background: stone }
