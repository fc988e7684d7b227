title: Regatta Sailing Boat
description: A little yacht with a navy hull, a striped mainsail and a plain jib. It has a flat bottom, so it sits upright on a shelf.
difficulty: easy
access: pro
published: 2026-08-31
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: navy, B: white, C: sand, D: red, E: sunflower }
notes:
  - The dowel makes this an ornament and not a toy for a young child.
notions:
  - Wooden dowel, 4 mm thick and 13 cm long
  - Oval of stiff card for the base
  - About 10 g more stuffing for the hull
pieces:
  - name: Hull
    rows: |
      With A, ch 19.
      Rnd 1: Sc in 2nd ch from hook, sc in next 16 ch, 3 sc in last ch, working along the other side of the chain, sc in next 16 ch, 2 sc in last ch (38)
      Rnd 2: inc, sc 16, inc x 3, sc 16, inc x 2 (44)
      Rnd 3: sc, inc, sc 16, [sc, inc] x 3, sc 16, [sc, inc] x 2 (50)
      Rnd 4: sc in back loop only of each st around (50)
      Rnds 5-6: sc in each st around (50)
      Rnd 7: sc 2, inc, sc 16, [sc 2, inc] x 3, sc 16, [sc 2, inc] x 2 (56)
      Rnds 8-9: sc in each st around (56)
      Rnd 10: sc 3, inc, sc 16, [sc 3, inc] x 3, sc 16, [sc 3, inc] x 2 (62)
      Rnd 11: sc in each st around (62)
      Rnd 12: With B, sc in each st around (62)
      Rnd 13: With D, sc 4, inc, sc 16, [sc 4, inc] x 3, sc 16, [sc 4, inc] x 2 (68)
    shape: firm
    details:
      - {
          kind: embroidery,
          name: portholes,
          shape: oval,
          size: 1.1,
          color: E,
          at: [{ round: 8, side: front }, { round: 8, side: front, apart: 11 }],
        }
  - name: Deck
    rows: |
      With C, ch 19.
      Rnd 1: Sc in 2nd ch from hook, sc in next 16 ch, 3 sc in last ch, working along the other side of the chain, sc in next 16 ch, 2 sc in last ch (38)
      Rnd 2: inc, sc 16, inc x 3, sc 16, inc x 2 (44)
      Rnd 3: sc, inc, sc 16, [sc, inc] x 3, sc 16, [sc, inc] x 2 (50)
      Rnd 4: sc 2, inc, sc 16, [sc 2, inc] x 3, sc 16, [sc 2, inc] x 2 (56)
      Rnd 5: sc 3, inc, sc 16, [sc 3, inc] x 3, sc 16, [sc 3, inc] x 2 (62)
    attach:
      {
        to: Hull,
        at: { round: 12 },
        note: First lay the card in the base of the hull and stuff the hull. The deck sits inside the rim; add more stuffing before you close the seam.,
      }
    shape: firm
  - name: Mast
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnds 2-25: sc in each st around (6)
      Do not stuff. Slide the dowel in, and push its free end down through the deck when you attach the mast.
    attach: { to: Deck, at: start }
    direction: up
  - name: Mainsail
    rows: |
      With B, ch 13.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (12)
      Row 2: Ch 1, sc 10, dec, turn. (11)
      Row 3: With D, ch 1, sc in each st across, turn. (11)
      Row 4: Ch 1, sc 9, dec, turn. (10)
      Row 5: With B, ch 1, sc in each st across, turn. (10)
      Row 6: Ch 1, sc 8, dec, turn. (9)
      Row 7: With D, ch 1, sc in each st across, turn. (9)
      Row 8: Ch 1, sc 7, dec, turn. (8)
      Row 9: With B, ch 1, sc in each st across, turn. (8)
      Row 10: Ch 1, sc 6, dec, turn. (7)
      Row 11: With D, ch 1, sc in each st across, turn. (7)
      Row 12: Ch 1, sc 5, dec, turn. (6)
      Row 13: With B, ch 1, sc in each st across, turn. (6)
      Row 14: Ch 1, sc 4, dec, turn. (5)
      Row 15: With D, ch 1, sc in each st across, turn. (5)
      Row 16: Ch 1, sc 3, dec, turn. (4)
      Row 17: With B, ch 1, sc in each st across, turn. (4)
      Row 18: Ch 1, sc 2, dec, turn. (3)
      Row 19: With D, ch 1, sc in each st across, turn. (3)
      Row 20: Ch 1, sc, dec. (2)
    attach:
      {
        to: Mast,
        at: { round: [3, 22], side: left },
        by: side,
        sink: -1.4,
        note: 'Sew its long straight edge to the mast, with Row 1 at the bottom.',
      }
    facing: back
  - name: Jib
    rows: |
      With E, ch 10.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (9)
      Row 2: Ch 1, dec, sc 7, turn. (8)
      Row 3: Ch 1, sc in each st across, turn. (8)
      Row 4: Ch 1, dec, sc 6, turn. (7)
      Row 5: Ch 1, sc in each st across, turn. (7)
      Row 6: Ch 1, dec, sc 5, turn. (6)
      Row 7: Ch 1, sc in each st across, turn. (6)
      Row 8: Ch 1, dec, sc 4, turn. (5)
      Row 9: Ch 1, sc in each st across, turn. (5)
      Row 10: Ch 1, dec, sc 3, turn. (4)
      Row 11: Ch 1, sc in each st across, turn. (4)
      Row 12: Ch 1, dec, sc 2, turn. (3)
      Row 13: Ch 1, sc in each st across, turn. (3)
      Row 14: Ch 1, dec, sc. (2)
    attach:
      {
        to: Mast,
        at: { round: [9, 22], side: right },
        by: side,
        sink: -1,
        note: 'Sew its long straight edge to the mast, with Row 1 at the bottom.',
      }
    facing: back
view: { azimuth: 10, elevation: 8, background: sky }
