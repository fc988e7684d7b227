title: Picnic Gingham Blanket
description: A dark, a middle and a light shade cross in small blocks to give the look of woven gingham. Only two yarns are in use on any row, and a plain border hides the joins.
difficulty: intermediate
access: free
published: 2026-05-04
yarn: { weight: 4, fiber: cotton }
hookMm: 5.5
colors: { A: cherry, B: { name: Strawberry ice, hex: '#e99a98' }, C: white }
stitchMultiple: { multiple: 10, offset: 7 }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
  - Change colour on the last yarn over of the stitch before. Lay the resting yarn along the row and work over it; cut A or C at the end of its three rows.
pieces:
  - name: Blanket
    rows: |
      With A, ch 147.
      Row 1 (RS): Dc in 3rd ch from hook, dc 4 in A, [dc 5 in B, dc 5 in A] 14 times, turn. (145)
      Rows 2-3: With A, ch 2, dc 5 in A, [dc 5 in B, dc 5 in A] 14 times, turn. (145)
      Rows 4-6: With B, ch 2, dc 5 in B, [dc 5 in C, dc 5 in B] 14 times, turn. (145)
      Rows 7-9: Repeat Row 2. (145)
      Rows 10-81: Repeat Rows 4-9. (145)
  - name: Border
    rows: |
      With the right side facing, join A just after a corner.
      Rnd 1: Ch 1, [work 143 sc evenly along the edge, 3 sc in corner] 4 times, join. (584)
      Rnd 2: Ch 2 (does not count as a st), [dc 144, 5 dc in next st, dc 1] 4 times, join. (600)
    attach: { to: Blanket, along: all }
view: { pose: turnedBack, background: sage }
