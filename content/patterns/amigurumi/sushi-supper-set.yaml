title: Sushi Supper Set
description: A salmon nigiri and two maki rolls served on a little board. The fillings are worked into the top of each roll, and a strip of seaweed holds the salmon on its rice.
difficulty: intermediate
access: pro
published: 2026-02-23
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: white, B: coral, C: forest, D: lime, E: sand }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - For play food, leave the rolls and the rice loose instead of sewing them to the board.
notions:
  - Stiff card, cut to fit inside the board
pieces:
  - name: Board
    rows: |
      With E, ch 29.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (28)
      Rows 2-24: Ch 1, sc in each st across, turn. (28)
    shape: pillow
    depth: 0.08
    direction: back
    note: Sew the two boards together along three sides, right sides out. Slide the card in with only a wisp of stuffing, and close the last side.
  - name: Maki roll
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: With B, inc x 3; with D, inc x 3 (12)
      Rnd 3: With A, [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: With C, sc in back loop only of each st around (30)
      Rnds 7-12: sc in each st around (30)
      Rnd 13: Working in back loops only, [sc 3, dec] x 6 (24)
      Rnd 14: [sc 2, dec] x 6 (18)
      Rnd 15: [sc, dec] x 6 (12)
      Rnd 16: dec x 6 (6)
    attach:
      {
        to: Board,
        at: { row: 19, apart: 13 },
        by: side,
        sink: -0.8,
        note: Stand them on their closed ends with the filling uppermost.,
      }
  - name: Rice
    rows: |
      With A, ch 10.
      Rnd 1: Sc in 2nd ch from hook, sc in next 7 ch, 3 sc in last ch, working along the other side of the chain, sc in next 7 ch, 2 sc in last ch (20)
      Rnd 2: inc, sc 7, inc x 3, sc 7, inc x 2 (26)
      Rnd 3: sc, inc, sc 7, [sc, inc] x 3, sc 7, [sc, inc] x 2 (32)
      Rnds 4-8: [sc, FPsc] x 16 (32)
      Rnd 9: sc, dec, sc 7, [sc, dec] x 3, sc 7, [sc, dec] x 2 (26)
      Rnd 10: dec, sc 7, dec x 3, sc 7, dec x 2 (20)
    attach: { to: Board, at: { row: 6 }, by: side, sink: -0.6 }
    closeEnd: seam
  - name: Salmon
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: sc in each st around (15)
      Rnd 5: With A, sc in each st around (15)
      Rnds 6-7: With B, sc in each st around (15)
      Rnd 8: With A, sc in each st around (15)
      Rnds 9-11: With B, sc in each st around (15)
      Rnd 12: With A, sc in each st around (15)
      Rnds 13-14: With B, sc in each st around (15)
      Rnd 15: With A, sc in each st around (15)
      Rnd 16: With B, sc in each st around (15)
      Rnd 17: [sc 3, dec] x 3 (12)
      Rnd 18: dec x 6 (6)
    attach:
      {
        to: Rice,
        at: start,
        by: side,
        sink: -0.2,
        note: 'Sew it on flat and lengthways, so that its ends curve down over the rice.',
      }
    shape: flattened
    direction: right
    facing: up
    bend: { degrees: 50, toward: down }
  - name: Seaweed strip
    rows: |
      With C, ch 4.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
      Rows 2-21: Ch 1, sc in each st across, turn. (3)
      Fasten off, leaving a long tail for sewing.
    attach:
      {
        to: Rice,
        at: start,
        by: face,
        sink: -1.8,
        worked: true,
        note: 'Wrap the seaweed strip over the middle of the salmon, and sew its ends to the bottom of the rice.',
      }
view: { elevation: 28, azimuth: 18, background: lilac }
