title: Bobble Dot Cushion with Tassels
description: A plump square cushion with staggered lines of cream bobbles on a mustard ground. Two matching panels are sewn together and finished with a tassel at each corner.
difficulty: intermediate
access: pro
published: 2026-11-02
yarn: { weight: 5, fiber: cotton }
hookMm: 6
colors: { A: mustard, B: cream }
stitchMultiple: { multiple: 6, offset: 0 }
notes:
  - Bobbles are worked on wrong-side rows. Carry B along those rows and work over it.
  - Bring in B on the last yarn over of the sc before a bobble, and close the bobble with A. Cut B at the end of the row.
  - The ch 1 at the start of a row does not count as a stitch.
pieces:
  - name: Panel
    rows: |
      With A, ch 42.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (41)
      Rows 2-3: Ch 1, sc in each st across, turn. (41)
      Row 4: Ch 1, sc 5, [bobble in B, sc 5 in A] 6 times, turn. (41)
      Rows 5-7: With A, ch 1, sc in each st across, turn. (41)
      Row 8: Ch 1, sc 2, [bobble in B, sc 5 in A] 6 times, bobble in B, sc 2 in A, turn. (41)
      Rows 9-11: With A, ch 1, sc in each st across, turn. (41)
      Rows 12-43: Repeat Rows 4-11. (41)
      Rows 44-47: Repeat Rows 4-7. (41)
    shape: pillow
    details:
      - { kind: tassel, color: B, lengthCm: 8, at: corners }
view: { azimuth: -22, elevation: 18, background: sage }
