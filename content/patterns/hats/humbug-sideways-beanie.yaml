title: Humbug Sideways Beanie
description: Upright stripes swirl into the gathered top of this beanie like those on a boiled sweet. It is one flat piece, with a ribbed edge made as part of each row.
difficulty: beginner
access: pro
published: 2026-02-09
yarn: { weight: 5, fiber: acrylic }
hookMm: 6
fit: head tween
colors: { A: charcoal, B: cream, C: mustard }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The rows run up and down the hat. The chain sets the height, and you can add or remove four rows at a time to change the width.
  - The ch 1 at the start of a row does not count as a stitch. The six stitches worked in the back loop, the half of the top V further from you, make the lower edge.
  - Colours change at the top edge. Leave the resting yarn there and pick it up two rows later, as the gathering hides the strands.
pieces:
  - name: Hat
    rows: |
      With A, ch 27.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (26)
      Row 2: Ch 1, sc in back loop only of next 6 sts, sc in next 20 sts, turn. (26)
      Row 3: With B, ch 1, sc in next 20 sts, sc in back loop only of next 6 sts, turn. (26)
      Row 4: Ch 1, sc in back loop only of next 6 sts, sc in next 20 sts, turn. (26)
      Row 5: With A, ch 1, sc in next 20 sts, sc in back loop only of next 6 sts, turn. (26)
      Row 6: Ch 1, sc in back loop only of next 6 sts, sc in next 20 sts, turn. (26)
      Rows 7-62: Repeat Rows 3-6. (26)
      Rows 63-64: Repeat Rows 3-4. (26)
    shape: tube
    closeEnd: gather
    depth: 0.85
    details:
      - { kind: pompom, color: C, sizeCm: 7, at: end }
view: { background: blush }
