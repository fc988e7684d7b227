title: Lemon Peel Keyhole Scarf
description: One end of this short scarf slips through a slit in the other, so it stays put without a knot. Alternating short and tall stitches give it a finely dimpled surface.
difficulty: easy
access: free
published: 2026-02-16
yarn: { weight: 4, fiber: merino wool }
hookMm: 5.5
colors: { A: sunflower, B: slate }
stitchMultiple: { multiple: 2, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - Rows run the length of the scarf. From Row 3, each sc sits on a dc and each dc on an sc, except just above the keyhole.
  - The chain in Row 8 makes the keyhole. In Row 9, work into the chains themselves, one stitch in each.
pieces:
  - name: Scarf
    rows: |
      With B, ch 121.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (120)
      Rows 2-7: With A, ch 1, [sc in next st, dc in next st] 60 times, turn. (120)
      Row 8: Ch 1, [sc in next st, dc in next st] 45 times, ch 12, skip 12 sts, [sc in next st, dc in next st] 9 times, turn. (108 sts, 12 ch)
      Row 9: Ch 1, [sc in next st, dc in next st] 9 times, sc in next 12 ch, [sc in next st, dc in next st] 45 times, turn. (120)
      Rows 10-14: Repeat Row 2. (120)
      Row 15: With B, ch 1, sc in each st across. (120)
finishing:
  - To wear it, put the scarf around your neck, pinch the plain end and draw it through the keyhole.
view: { pose: looped, background: sky }
