title: North Sea Gansey Sampler Throw
description: Bands of ribs, popcorn-filled diamonds, netting and zigzags are borrowed from fishermen's jumpers. A raised ridge parts each band from the next, and few rows of the repeat are alike.
difficulty: advanced
access: pro
week: 3
yarn: { weight: 5, fiber: wool }
hookMm: 7
colors: { A: { name: Sea mist, hex: '#9dbbd0' } }
stitchMultiple: { multiple: 12, offset: 7 }
notes:
  - The ch 2 at the start of a row does not count as a stitch. After a post stitch, leave the top of that stitch unworked.
  - The raised shapes use FPdc on right-side rows and BPdc on wrong-side rows, so that they all stand on the right side. Mark that side on Row 1.
pieces:
  - name: Throw
    rows: |
      With A, ch 127.
      Row 1 (RS): Dc in 3rd ch from hook and in each ch across, turn. (125)
      Row 2: Ch 2, dc in first st, [BPdc around next st, dc in next st] 62 times, turn. (125)
      Row 3: Ch 2, dc in first st, [FPdc around next st, dc in next st] 62 times, turn. (125)
      Row 4: Ch 2, dc in first st, FPdc around next 123 sts, dc in last st, turn. (125)
      Row 5: Ch 2, dc 2, [popcorn in next st, dc 4, FPdc around next 3 sts, dc 4] 10 times, popcorn in next st, dc 2, turn. (125)
      Row 6: Ch 2, dc 6, [BPdc around next 2 sts, dc 1, BPdc around next 2 sts, dc 7] 9 times, BPdc around next 2 sts, dc 1, BPdc around next 2 sts, dc 6, turn. (125)
      Row 7: Ch 2, [dc 5, FPdc around next 2 sts, dc 3, FPdc around next 2 sts] 10 times, dc 5, turn. (125)
      Row 8: Ch 2, dc 4, [BPdc around next 2 sts, dc 5, BPdc around next 2 sts, dc 3] 9 times, BPdc around next 2 sts, dc 5, BPdc around next 2 sts, dc 4, turn. (125)
      Row 9: Ch 2, dc 3, [FPdc around next 2 sts, dc 3, popcorn in next st, dc 3, FPdc around next 2 sts, dc 1] 9 times, FPdc around next 2 sts, dc 3, popcorn in next st, dc 3, FPdc around next 2 sts, dc 3, turn. (125)
      Row 10: Ch 2, dc 4, [BPdc around next 2 sts, dc 5, BPdc around next 2 sts, dc 3] 9 times, BPdc around next 2 sts, dc 5, BPdc around next 2 sts, dc 4, turn. (125)
      Row 11: Ch 2, [dc 5, FPdc around next 2 sts, dc 3, FPdc around next 2 sts] 10 times, dc 5, turn. (125)
      Row 12: Ch 2, dc 6, [BPdc around next 2 sts, dc 1, BPdc around next 2 sts, dc 7] 9 times, BPdc around next 2 sts, dc 1, BPdc around next 2 sts, dc 6, turn. (125)
      Row 13: Ch 2, dc 2, [popcorn in next st, dc 4, FPdc around next 3 sts, dc 4] 10 times, popcorn in next st, dc 2, turn. (125)
      Row 14: Repeat Row 4. (125)
      Row 15: Ch 2, dc in first st, [ch 1, skip 1 st, dc in next st] 62 times, turn. (63 dc)
      Row 16: Ch 2, dc in each st and ch across, turn. (125)
      Row 17: Ch 2, dc 2, [popcorn in next st, dc 3] 30 times, popcorn in next st, dc 2, turn. (125)
      Row 18: Ch 2, dc in each st across, turn. (125)
      Rows 19-20: Repeat Rows 15-16. (125)
      Row 21: Ch 2, dc in first st, BPdc around next 123 sts, dc in last st, turn. (125)
      Row 22: Ch 2, dc 2, BPdc around next 2 sts, [dc 9, BPdc around next 3 sts] 9 times, dc 9, BPdc around next 2 sts, dc 2, turn. (125)
      Row 23: Ch 2, dc 3, [FPdc around next 2 sts, dc 7, FPdc around next 2 sts, dc 1] 9 times, FPdc around next 2 sts, dc 7, FPdc around next 2 sts, dc 3, turn. (125)
      Row 24: Ch 2, dc 4, [BPdc around next 2 sts, dc 5, BPdc around next 2 sts, dc 3] 9 times, BPdc around next 2 sts, dc 5, BPdc around next 2 sts, dc 4, turn. (125)
      Row 25: Ch 2, [dc 5, FPdc around next 2 sts, dc 3, FPdc around next 2 sts] 10 times, dc 5, turn. (125)
      Row 26: Ch 2, dc 6, [BPdc around next 2 sts, dc 1, BPdc around next 2 sts, dc 7] 9 times, BPdc around next 2 sts, dc 1, BPdc around next 2 sts, dc 6, turn. (125)
      Row 27: Ch 2, dc 7, [FPdc around next 3 sts, dc 9] 9 times, FPdc around next 3 sts, dc 7, turn. (125)
      Rows 28-75: Repeat Rows 4-27. (125)
      Row 76: Repeat Row 4. (125)
      Row 77: Repeat Row 3. (125)
      Rows 78-79: Repeat Rows 2-3. (125)
view: { pose: draped, background: cream }
