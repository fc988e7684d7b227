title: Gumdrop Bobble Scarf
description: Rows of fat, fruit-coloured bobbles stand out from a cream scarf sized for a child. A pompom bounces from each corner.
difficulty: intermediate
access: pro
week: 4
yarn: { weight: 4, fiber: acrylic }
hookMm: 5.5
colors: { A: cream, B: raspberry, C: sunflower, D: turquoise }
stitchMultiple: { multiple: 4, offset: 0 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Bobbles are made on even rows and pop out on the far side, which is the right side.
  - In a bobble row, crochet over the resting yarn. Bring in the bright colour on the last yarn over of the sc before a bobble, and close the bobble with A.
  - This is for a child of school age. Take any scarf off for sleep and for climbing.
pieces:
  - name: Scarf
    rows: |
      With A, ch 20.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (19)
      Rows 2-3: Ch 1, sc in each st across, turn. (19)
      Row 4: Ch 1, [sc 3 in A, bobble in next st in B] 4 times, sc 3 in A, turn. (19)
      Rows 5-7: With A, ch 1, sc in each st across, turn. (19)
      Row 8: Ch 1, sc 5 in A, [bobble in next st in C, sc 3 in A] 3 times, sc 2 in A, turn. (19)
      Rows 9-11: Repeat Row 5. (19)
      Row 12: Ch 1, [sc 3 in A, bobble in next st in D] 4 times, sc 3 in A, turn. (19)
      Rows 13-19: Repeat Rows 5-11. (19)
      Rows 20-163: Repeat Rows 4-19. (19)
      Rows 164-167: Repeat Rows 4-7. (19)
    details:
      - { kind: pompom, color: B, sizeCm: 5, at: corners }
view: { pose: folded, background: sky }
