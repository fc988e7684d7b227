title: Waffle Stitch Dishcloth
description: A cotton cloth with deep square pockets that scrub well and dry quickly. Two rows make the waffle, and a contrasting stripe crosses one end.
difficulty: easy
access: free
published: 2026-09-14
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
colors: { A: aqua, B: white }
stitchMultiple: { multiple: 3, offset: 1 }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
pieces:
  - name: Cloth
    rows: |
      With A, ch 34.
      Row 1: Dc in 3rd ch from hook and in each ch across, turn. (32)
      Row 2 (RS): Ch 2, dc 2, [FPdc around next st, dc 2] 10 times, turn. (32)
      Row 3: Ch 2, dc, FPdc around next st, [dc, FPdc around next 2 sts] 9 times, dc, FPdc around next st, dc, turn. (32)
      Row 4: With B, repeat Row 2. (32)
      Row 5: With B, repeat Row 3. (32)
      Row 6: With A, repeat Row 2. (32)
      Row 7: With A, repeat Row 3. (32)
      Rows 8-19: Repeat Rows 6-7. (32)
      Row 20: Ch 1, sc in each st across. (32)
    details:
      - { kind: loop, name: hanging loop, color: B, lengthCm: 9, at: { row: 20, stitch: 2 }, direction: up }
view: { pose: lying, azimuth: 20, background: peach }
