title: Sandy the Starfish
description: A smiling starfish made from one flat ball and five identical cones. A line of French knots runs down each arm.
difficulty: beginner
access: pro
published: 2026-06-29
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: apricot, B: cream }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - The first arm teaches you to increase slowly, and the other four are practice. Pin all five in place before you sew any, so that the gaps are equal.
pieces:
  - name: Body
    rows: |
      Start in the middle of the face.
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 4, inc] x 7 (42)
      Rnds 7-8: sc in each st around (42)
      Rnd 9: [sc 4, dec] x 7 (35)
      Rnd 10: [sc 3, dec] x 7 (28)
      Rnd 11: [sc 2, dec] x 7 (21)
      Rnd 12: [sc, dec] x 7 (14)
      Rnd 13: dec x 7 (7)
    direction: front
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { landmark: start, apart: 5, rise: 0.7 } }
      - { kind: embroidery, shape: smile, at: { landmark: start, rise: -1.2 } }
      - { kind: blush, at: { landmark: start, apart: 7, rise: -1 } }
  - name: Arm
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: sc in each st around (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: sc in each st around (9)
      Rnd 5: [sc 2, inc] x 3 (12)
      Rnd 6: sc in each st around (12)
      Rnd 7: [sc 3, inc] x 3 (15)
      Rnd 8: sc in each st around (15)
      Rnd 9: [sc 4, inc] x 3 (18)
      Rnd 10: sc in each st around (18)
      Rnd 11: [sc 8, inc] x 2 (20)
    attach:
      {
        to: Body,
        at: { round: 7, side: top, around: 5 },
        sink: 0.5,
        note: 'Sew each on by the open end, squashed into an oval so that it touches the next. One arm points straight up from the face.',
      }
    depth: 0.6
    details:
      - {
          kind: embroidery,
          name: dots,
          shape: knot,
          color: B,
          at: [{ round: 3, side: front }, { round: 6, side: front }, { round: 9, side: front }],
        }
view: { elevation: 10, azimuth: -8, background: sky }
