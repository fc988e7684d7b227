title: Rufus the Tiny-Armed T. Rex
description: A big-headed tyrannosaur who balances on two stout legs and a thick tail. He has a yellow tummy, a row of embroidered teeth and very small arms.
difficulty: easy
access: pro
published: 2026-03-16
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: teal, B: butter, C: white, D: orange }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the base up. The yellow tummy marks the front.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: sc 14 in A, sc 8 in B, sc 14 in A (36)
      Rnds 8-11: sc 13 in A, sc 10 in B, sc 13 in A (36)
      Rnd 12: With A, dec, sc 11; with B, sc 9; with A, sc 9, dec, sc, dec (33)
      Rnd 13: sc 12 in A, sc 9 in B, sc 12 in A (33)
      Rnd 14: With A, dec, sc 10; with B, sc 8; with A, sc 8, dec, sc, dec (30)
      Rnd 15: sc 11 in A, sc 8 in B, sc 11 in A (30)
      Rnd 16: With A, dec, sc 9; with B, sc 7; with A, sc 7, dec, sc, dec (27)
      Rnd 17: With A, dec, sc 8; with B, sc 6; with A, sc 6, dec, sc, dec (24)
      Rnds 18-19: With A, sc in each st around (24)
  - name: Head
    rows: |
      The head is worked from the snout, with the increases of Rnd 9 on top.
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 3, inc] x 6 (30)
      Rnds 5-8: sc in each st around (30)
      Rnd 9: sc 8, [sc, inc] x 6, sc 10 (36)
      Rnd 10: [sc 11, inc] x 3 (39)
      Rnds 11-15: sc in each st around (39)
      Rnd 16: [sc 3, dec] x 7, sc 4 (32)
      Rnd 17: [sc 2, dec] x 8 (24)
      Rnd 18: [sc, dec] x 8 (16)
      Rnd 19: dec x 8 (8)
    attach: { to: Body, by: side, ownRound: 12 }
    direction: [0.15, 0.05, 1]
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 10, side: top, apart: 12 } }
      - { kind: embroidery, shape: knot, name: nostrils, at: { round: 3, side: top, apart: 4 } }
      - {
          kind: embroidery,
          shape: vee,
          name: teeth,
          size: 1.1,
          color: C,
          at:
            [
              { round: 4, side: bottom, apart: 12 },
              { round: 6, side: bottom, apart: 12 },
              { round: 8, side: bottom, apart: 12 },
            ],
        }
  - name: Tail
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: sc in each st around (6)
      Rnd 4: [sc 2, inc] x 2 (8)
      Rnd 5: sc in each st around (8)
      Rnd 6: [sc 3, inc] x 2 (10)
      Rnd 7: sc in each st around (10)
      Rnd 8: [sc 2, inc, sc 2] x 2 (12)
      Rnd 9: sc in each st around (12)
      Rnd 10: [sc 5, inc] x 2 (14)
      Rnd 11: [sc 3, inc, sc 3] x 2 (16)
      Rnd 12: [sc 7, inc] x 2 (18)
      Rnd 13: [sc 4, inc, sc 4] x 2 (20)
      Rnd 14: [sc 9, inc] x 2 (22)
      Rnd 15: [sc 5, inc, sc 5] x 2 (24)
    attach: { to: Body, at: { round: [5, 12], side: back } }
    direction: [0, -0.8, -1]
    bend: { degrees: 44, toward: up }
  - name: Leg
    rows: |
      With A, ch 4.
      Rnd 1: Sc in 2nd ch from hook, sc in next ch, 3 sc in last ch, working along the other side of the chain, sc in next ch, 2 sc in last ch (8)
      Rnd 2: inc, sc, inc x 3, sc, inc x 2 (14)
      Rnd 3: sc, inc, sc, [sc, inc] x 3, sc, [sc, inc] x 2 (20)
      Rnd 4: sc in back loop only of each st around (20)
      Rnd 5: sc in each st around (20)
      Rnd 6: sc 4, dec x 4, sc 8 (16)
      Rnd 7: [sc 3, dec, sc 3] x 2 (14)
      Rnd 8: sc in each st around (14)
      Rnd 9: [sc 3, inc, sc 3] x 2 (16)
    attach:
      {
        to: Body,
        at: { round: [3, 7], side: sides },
        note: 'Sew each on by the open end, with the toes turned forwards. Check that he rests on both feet and his tail before you fasten the yarn.',
      }
    direction: [0.12, -1, 0.1]
    shape: stuffed
  - name: Arm
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnds 2-4: sc in each st around (6)
    attach: { to: Body, at: { round: [15, 16], side: front, apart: 10 } }
    direction: [0.3, -0.1, 1]
  - name: Spike
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
    attach:
      {
        to: Body,
        at: [{ round: [13, 15], side: back }, { round: [16, 18], side: back }],
        sink: -0.6,
        note: Line them up edge to edge along the spine.,
      }
    shape: flattened
    facing: right
  - name: Head spike
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: inc x 3, sc (7)
      Rnd 3: sc, [inc, sc] x 3 (10)
    attach: { to: Head, at: [{ round: [12, 14], side: top }, { round: [15, 17], side: top }], sink: -0.6 }
    shape: flattened
    facing: right
view: { background: peach, azimuth: 58, elevation: 8 }
