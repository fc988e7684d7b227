title: Changing Table Nappy Caddy
description: A firm oval caddy that holds a day's nappies and wipes, with a carrying handle over the top. Patch pockets on the outside keep cream and a spare bib within reach of one hand.
difficulty: intermediate
access: pro
published: 2026-05-04
yarn: { weight: 6, fiber: recycled cotton }
hookMm: 7
colors: { A: oatmeal, B: sage, C: toffee }
notes:
  - The hook is small for the yarn on purpose, so that the sides stand up. Keep the caddy out of the baby's reach.
pieces:
  - name: Caddy
    rows: |
      With B, ch 15.
      Rnd 1: Sc in 2nd ch from hook, sc in next 12 ch, 3 sc in last ch, working along the other side of the chain, sc in next 12 ch, 2 sc in last ch (30)
      Rnd 2: inc, sc 12, inc x 3, sc 12, inc x 2 (36)
      Rnd 3: sc, inc, sc 12, [sc, inc] x 3, sc 12, [sc, inc] x 2 (42)
      Rnd 4: sc 2, inc, sc 12, [sc 2, inc] x 3, sc 12, [sc 2, inc] x 2 (48)
      Rnd 5: sc 3, inc, sc 12, [sc 3, inc] x 3, sc 12, [sc 3, inc] x 2 (54)
      Rnd 6: sc 4, inc, sc 12, [sc 4, inc] x 3, sc 12, [sc 4, inc] x 2 (60)
      Rnd 7: sc 5, inc, sc 12, [sc 5, inc] x 3, sc 12, [sc 5, inc] x 2 (66)
      Rnd 8: sc 6, inc, sc 12, [sc 6, inc] x 3, sc 12, [sc 6, inc] x 2 (72)
      Rnd 9: sc 7, inc, sc 12, [sc 7, inc] x 3, sc 12, [sc 7, inc] x 2 (78)
      Rnd 10: sc in back loop only of each st around (78)
      Rnds 11-22: With A, sc in each st around (78)
      Rnd 23: With B, [sc, spike st] x 39 (78)
      Rnd 24: sc in each st around (78)
      Rnd 25: sl st in each st around (78)
    shape: firm
  - name: Pocket panel
    rows: |
      With B, ch 20.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (19)
      Row 2: Ch 1, sc in each st across, turn. (19)
      Row 3: Ch 1, sc in B, [sc in A, sc 3 in B] 4 times, sc in A, sc in B, turn. (19)
      Row 4: With B, ch 1, sc in each st across, turn. (19)
      Row 5: Ch 1, [sc 3 in B, sc in A] 4 times, sc 3 in B, turn. (19)
      Rows 6-7: With B, ch 1, sc in each st across, turn. (19)
      Row 8: With C, ch 1, sc in each st across. (19)
    attach:
      {
        to: Caddy,
        by: face,
        at: { round: [12, 19], side: front },
        sink: -0.3,
        note: 'Sew it on along its sides and bottom, and then up the middle to make two pockets.',
      }
  - name: Handle
    rows: |
      With C, ch 45.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (44)
      Rows 2-3: Ch 1, sc in each st across, turn. (44)
      Row 4: Ch 1, sl st in each st across. (44)
    attach:
      {
        to: Caddy,
        by: ends,
        at: { round: 22, side: sides },
        note: 'Sew one end firmly to each rounded end of the caddy, checking that the handle is not twisted.',
      }
view: { azimuth: 20, elevation: 24, background: blush }
