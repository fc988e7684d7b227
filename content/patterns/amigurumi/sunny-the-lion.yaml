title: Sunny the Lounging Lion
description: A lion stretched out like a statue, with his paws in front and his head held high. His ruffled mane is crocheted straight onto the head.
difficulty: easy
access: pro
published: 2026-07-13
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: mustard, B: rust, C: cream }
notes:
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest to the rump.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 9, inc] x 3 (33)
      Rnds 7-18: sc in each st around (33)
      Rnd 19: [sc 9, dec] x 3 (30)
      Rnd 20: [sc 3, dec] x 6 (24)
      Rnd 21: [sc 2, dec] x 6 (18)
      Rnd 22: [sc, dec] x 6 (12)
      Rnd 23: dec x 6 (6)
    direction: front
  - name: Head
    rows: |
      The head is worked from the centre of the face.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-10: sc in each st around (42)
      Rnd 11: sc in back loop only of each st around (42)
      Rnds 12-13: sc in each st around (42)
      Rnd 14: [sc 5, dec] x 6 (36)
      Rnd 15: [sc 2, dec, sc 2] x 6 (30)
      Rnd 16: [sc 3, dec] x 6 (24)
      Rnd 17: [sc 2, dec] x 6 (18)
      Rnd 18: [sc, dec] x 6 (12)
      Rnd 19: dec x 6 (6)
    attach: { to: Body, at: { round: [3, 7], side: top }, by: side, sink: -0.3 }
    direction: [0.4, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 4, side: top, apart: 6 } }
  - name: Mane
    rows: |
      With the face towards you, join B to any free loop of Rnd 10 of the head.
      Rnd 1: Working in the front loops of Rnd 10, ch 1, [hdc, 2 hdc in next st] x 21, join. (63)
      Rnd 2: Ch 1, [hdc 2, 2 hdc in next st] x 21, join. (84)
      Rnd 3: Ch 1, [hdc 2, 2 hdc in next st] x 28, join. (112)
    attach: { to: Head, at: { round: 11 }, worked: true }
  - name: Muzzle
    rows: |
      With C, ch 4.
      Rnd 1: Sc in 2nd ch from hook, sc in next ch, 3 sc in last ch, working along the other side of the chain, sc in next ch, 2 sc in last ch (8)
      Rnd 2: inc, sc, inc x 3, sc, inc x 2 (14)
      Rnd 3: sc in each st around (14)
    attach:
      {
        to: Head,
        at: { landmark: start, rise: -1.3 },
        note: 'Sew it on by the open end, with its long side across the face.',
      }
    shape: stuffed
    details:
      - { kind: embroidery, shape: noseAndMouth, at: { landmark: start, rise: 0.8 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-4: sc in each st around (10)
    attach: { to: Head, at: { round: [8, 9], side: top, apart: 12 }, sink: -0.4 }
    shape: flattened
    cup: 0.6
    direction: [0.6, 1, 0.35]
  - name: Front leg
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 5, inc] x 2 (14)
      Rnd 4: sc in each st around (14)
      Rnd 5: With A, [sc 5, dec] x 2 (12)
      Rnds 6-12: sc in each st around (12)
    attach: { to: Body, at: { round: [4, 6], side: bottom, apart: 8 } }
    direction: [0.1, -0.1, 1]
    details:
      - { kind: embroidery, shape: toes, at: start }
  - name: Back leg
    rows: |
      This piece is narrow, so stuff it a little at a time as you go.
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc in each st around (10)
      Rnds 4-6: With A, sc in each st around (10)
      Rnd 7: [sc, inc] x 5 (15)
      Rnd 8: [sc 2, inc] x 5 (20)
      Rnds 9-10: sc in each st around (20)
      Rnd 11: [sc 2, dec] x 5 (15)
      Rnd 12: [sc, dec] x 5 (10)
      Rnd 13: dec x 5 (5)
    attach: { to: Body, at: { round: [15, 18], side: bottom, apart: 13 }, by: side, ownRound: 9, sink: 0.5 }
    direction: [0.3, -0.2, 1]
  - name: Tail
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc 3, inc] x 2 (10)
      Rnd 4: sc in each st around (10)
      Rnd 5: With A, dec x 4, sc 2 (6)
      Rnds 6-14: sc in each st around (6)
    attach: { to: Body, at: { round: [20, 22], side: top } }
    direction: [0.3, 0.4, -1]
    bend: { degrees: 80, toward: up }
view: { background: sky, azimuth: 46, elevation: 12 }
