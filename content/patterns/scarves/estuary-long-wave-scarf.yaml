title: Estuary Long Wave Scarf
description: Stitches swell from single crochet to treble and back, making waves that nest between fine white lines. The edges stay straight, with no increases or decreases.
difficulty: intermediate
access: free
published: 2026-07-06
yarn: { weight: 3, fiber: wool-cotton }
hookMm: 4.5
colors: { A: white, B: petrol, C: aqua }
stitchMultiple: { multiple: 14, offset: 2 }
notes:
  - The chains at the start of a row do not count as a stitch.
  - The tallest stitches of each wave sit above the shortest stitches of the wave before. Every colour works two rows, so all three can be carried loosely up the same edge.
pieces:
  - name: Scarf
    rows: |
      With A, ch 30.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (29)
      Row 2: Ch 1, sc in each st across, turn. (29)
      Rows 3-4: With B, ch 1, sc in first st, [sc in next st, hdc in next 2 sts, dc in next 2 sts, tr in next 3 sts, dc in next 2 sts, hdc in next 2 sts, sc in next 2 sts] twice, turn. (29)
      Rows 5-6: With A, repeat Row 2. (29)
      Rows 7-8: With C, ch 3, tr in first st, [tr in next st, dc in next 2 sts, hdc in next 2 sts, sc in next 3 sts, hdc in next 2 sts, dc in next 2 sts, tr in next 2 sts] twice, turn. (29)
      Rows 9-10: With A, repeat Row 2. (29)
      Rows 11-194: Repeat Rows 3-10. (29)
view: { pose: rippled, zoom: 1.3, background: peach }
