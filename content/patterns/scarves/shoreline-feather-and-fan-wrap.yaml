title: Shoreline Feather and Fan Wrap
description: Runs of increases and decreases bend this wide wrap into the soft scallops of an old Shetland pattern. Its stripes are the colours of wet sand and shallow water.
difficulty: easy
access: pro
published: 2026-05-04
yarn: { weight: 2, fiber: alpaca-silk }
hookMm: 4.5
colors: { A: teal, B: aqua, C: cream, D: sand }
stitchMultiple: { multiple: 18, offset: 1 }
notes:
  - The chains at the start of a row do not count as a stitch.
  - Each repeat has six decreases and six increases, so the count stays the same. Markers between the repeats show a mistake within one row.
specialStitches:
  Dc2tog: Work a dc in each of the next 2 stitches, leaving the last loop of each on the hook, then yarn over and pull through all 3 loops.
pieces:
  - name: Wrap
    rows: |
      With A, ch 73.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (72)
      Row 2: Ch 2, [dc2tog 3 times, 2 dc in each of next 6 sts, dc2tog 3 times] 4 times, turn. (72)
      Row 3: Ch 1, sc in back loop only of each st across, turn. (72)
      Rows 4-7: Repeat Rows 2-3. (72)
      Rows 8-13: With B, repeat Rows 2-3. (72)
      Rows 14-15: With C, repeat Rows 2-3. (72)
      Rows 16-19: With D, repeat Rows 2-3. (72)
      Rows 20-21: With C, repeat Rows 2-3. (72)
      Rows 22-27: With A, repeat Rows 2-3. (72)
      Rows 28-147: Repeat Rows 8-27. (72)
finishing:
  - Soak the wrap, pin out each scallop at the two ends and leave it to dry.
view: { pose: rolled, background: blush }
