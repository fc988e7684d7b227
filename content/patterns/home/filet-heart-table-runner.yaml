title: Filet Heart Table Runner
description: A narrow runner with a line of solid hearts on an open square mesh. Blocks and spaces are all there is to filet crochet, and a tassel weights each corner.
difficulty: intermediate
access: pro
published: 2026-12-28
yarn: { weight: 2, fiber: linen and cotton }
hookMm: 3.5
colors: { A: sky }
stitchMultiple: { multiple: 6, offset: 1 }
notes:
  - The ch 4 at the start of a row counts as a tr throughout. Skip the stitch at its base, and work the last tr of each row in the top of the turning chain.
  - For a longer runner, work Rows 3-12 once more for each extra heart. For a wider one, every 6 extra chains add an open square on each side of the hearts.
pieces:
  - name: Runner
    rows: |
      With A, ch 43.
      Row 1: Tr in 5th ch from hook and in each ch across, turn. (40)
      Row 2: Ch 4, tr in next 3 tr, [ch 2, skip 2 tr, tr in next tr] 11 times, tr in next 3 tr, turn. (18 tr)
      Row 3: Ch 4, tr in next 3 tr, [ch 2, tr in next tr] 5 times, 2 tr in next ch-2 sp, tr in next tr, [ch 2, tr in next tr] 5 times, tr in next 3 tr, turn. (20 tr)
      Row 4: Ch 4, tr in next 3 tr, [ch 2, tr in next tr] 4 times, 2 tr in next ch-2 sp, tr in next 4 tr, 2 tr in next ch-2 sp, tr in next tr, [ch 2, tr in next tr] 4 times, tr in next 3 tr, turn. (24 tr)
      Row 5: Ch 4, tr in next 3 tr, [ch 2, tr in next tr] 3 times, 2 tr in next ch-2 sp, tr in next 10 tr, 2 tr in next ch-2 sp, tr in next tr, [ch 2, tr in next tr] 3 times, tr in next 3 tr, turn. (28 tr)
      Row 6: Ch 4, tr in next 3 tr, [ch 2, tr in next tr] twice, 2 tr in next ch-2 sp, tr in next 16 tr, 2 tr in next ch-2 sp, tr in next tr, [ch 2, tr in next tr] twice, tr in next 3 tr, turn. (32 tr)
      Row 7: Ch 4, tr in next 3 tr, ch 2, tr in next tr, 2 tr in next ch-2 sp, tr in next 22 tr, 2 tr in next ch-2 sp, tr in next tr, ch 2, tr in next 4 tr, turn. (36 tr)
      Row 8: Ch 4, tr in next 3 tr, ch 2, tr in next 28 tr, ch 2, tr in next 4 tr, turn. (36 tr)
      Row 9: Ch 4, tr in next 3 tr, ch 2, tr in next 13 tr, ch 2, skip 2 tr, tr in next 13 tr, ch 2, tr in next 4 tr, turn. (34 tr)
      Row 10: Ch 4, tr in next 3 tr, ch 2, tr in next tr, ch 2, skip 2 tr, tr in next 7 tr, ch 2, skip 2 tr, tr in next tr, ch 2, tr in next tr, ch 2, skip 2 tr, tr in next 7 tr, ch 2, skip 2 tr, tr in next tr, ch 2, tr in next 4 tr, turn. (26 tr)
      Row 11: Ch 4, tr in next 3 tr, [ch 2, tr in next tr] twice, [ch 2, skip 2 tr, tr in next tr] twice, [ch 2, tr in next tr] 3 times, [ch 2, skip 2 tr, tr in next tr] twice, [ch 2, tr in next tr] twice, tr in next 3 tr, turn. (18 tr)
      Row 12: Ch 4, tr in next 3 tr, [ch 2, tr in next tr] 11 times, tr in next 3 tr, turn. (18 tr)
      Rows 13-42: Repeat Rows 3-12. (18 tr)
      Rows 43-51: Repeat Rows 3-11. (18 tr)
      Row 52: Ch 4, tr in next 3 tr, [2 tr in next ch-2 sp, tr in next tr] 11 times, tr in next 3 tr. (40 tr)
    details:
      - { kind: tassel, color: A, lengthCm: 6, at: corners }
finishing:
  - Wet the runner and pin it out so that the mesh is square.
view: { pose: lying, azimuth: 36, elevation: 48, zoom: 1.12, background: peach }
