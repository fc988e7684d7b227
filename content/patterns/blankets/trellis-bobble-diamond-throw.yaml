title: Trellis Bobble Diamond Throw
description: Lines of bobbles cross to form a raised trellis of diamonds on a smooth ground. One soft shade keeps it calm enough for any sofa.
difficulty: intermediate
access: pro
published: 2026-01-26
yarn: { weight: 5, fiber: merino }
hookMm: 7
colors: { A: blush }
stitchMultiple: { multiple: 16, offset: 8 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - Bobbles are made on wrong-side rows and pop out on the side away from you. Work the sc after each one firmly.
pieces:
  - name: Throw
    rows: |
      With A, ch 120.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (119)
      Rows 2-3: Ch 1, sc in each st across, turn. (119)
      Row 4: Ch 1, sc 11, [bobble in next st, sc 15] 6 times, bobble in next st, sc 11, turn. (119)
      Row 5: Repeat Row 3. (119)
      Row 6: Ch 1, sc 9, [bobble in next st, sc 3, bobble in next st, sc 11] 6 times, bobble in next st, sc 3, bobble in next st, sc 9, turn. (119)
      Row 7: Repeat Row 3. (119)
      Row 8: Ch 1, [sc 7, bobble in next st] 14 times, sc 7, turn. (119)
      Row 9: Repeat Row 3. (119)
      Row 10: Ch 1, sc 5, [bobble in next st, sc 11, bobble in next st, sc 3] 6 times, bobble in next st, sc 11, bobble in next st, sc 5, turn. (119)
      Row 11: Repeat Row 3. (119)
      Row 12: Ch 1, sc 3, [bobble in next st, sc 15] 7 times, bobble in next st, sc 3, turn. (119)
      Row 13: Repeat Row 3. (119)
      Row 14: Ch 1, sc 5, [bobble in next st, sc 11, bobble in next st, sc 3] 6 times, bobble in next st, sc 11, bobble in next st, sc 5, turn. (119)
      Row 15: Repeat Row 3. (119)
      Row 16: Ch 1, [sc 7, bobble in next st] 14 times, sc 7, turn. (119)
      Row 17: Repeat Row 3. (119)
      Row 18: Ch 1, sc 9, [bobble in next st, sc 3, bobble in next st, sc 11] 6 times, bobble in next st, sc 3, bobble in next st, sc 9, turn. (119)
      Row 19: Repeat Row 3. (119)
      Rows 20-163: Repeat Rows 4-19. (119)
      Row 164: Repeat Row 4. (119)
      Rows 165-167: Repeat Row 3. (119)
view: { pose: draped, zoom: 1.1, background: sage }
