title: Hamish the Highland Cow
description: A sitting Highland cow with wide curved horns and a shaggy fringe that falls towards his eyes. The broad muzzle starts from an oval, and the hooves are worked into the legs.
difficulty: intermediate
access: pro
published: 2026-01-26
yarn: { weight: 4, fiber: wool }
hookMm: 3.5
colors: { A: rust, B: sand, C: cream, D: chocolate }
pieces:
  - name: Body
    rows: |
      The body is worked from the base up, and the head from the crown down.
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 3, inc] x 8 (40)
      Rnds 6-10: sc in each st around (40)
      Rnd 11: [sc 3, dec, sc 3] x 5 (35)
      Rnds 12-13: sc in each st around (35)
      Rnd 14: [sc 5, dec] x 5 (30)
      Rnds 15-16: sc in each st around (30)
      Rnd 17: [sc 2, dec, sc 2] x 5 (25)
      Rnd 18: sc in each st around (25)
      Rnd 19: [sc 3, dec] x 5 (20)
  - name: Head
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 3, inc] x 8 (40)
      Rnd 6: sc in each st around (40)
      Rnd 7: [sc 9, inc] x 4 (44)
      Rnds 8-15: sc in each st around (44)
      Rnd 16: [sc 9, dec] x 4 (40)
      Rnd 17: [sc 3, dec] x 8 (32)
      Rnd 18: [sc 2, dec] x 8 (24)
      Rnd 19: [sc 2, dec, sc 2] x 4 (20)
    attach: { to: Body }
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 10, apart: 9 } }
      - {
          kind: tuft,
          name: fringe,
          color: A,
          lengthCm: 3,
          at:
            [
              { round: 2, side: front },
              { round: 3, apart: 5 },
              { round: 4, side: front },
              { round: 5, apart: 4 },
              { round: 5, apart: 9 },
            ],
          direction: [0.15, -0.45, 1],
        }
  - name: Muzzle
    rows: |
      With B, ch 6.
      Rnd 1: Sc in 2nd ch from hook, sc in next 3 ch, 3 sc in last ch, working along the other side of the chain, sc in next 3 ch, 2 sc in last ch (12)
      Rnd 2: inc, sc 3, inc x 3, sc 3, inc x 2 (18)
      Rnd 3: sc, inc, sc 3, [sc, inc] x 3, sc 3, [sc, inc] x 2 (24)
      Rnd 4: sc 2, inc, sc 3, [sc 2, inc] x 3, sc 3, [sc 2, inc] x 2 (30)
      Rnds 5-6: sc in each st around (30)
    attach: { to: Head, at: { round: [12, 17], side: front }, note: Its long side runs across the face. }
    shape: stuffed
    details:
      - {
          kind: embroidery,
          shape: eye,
          name: nostrils,
          size: 0.8,
          color: D,
          at: { landmark: start, apart: 5, rise: 0.4 },
        }
  - name: Horn
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: sc in each st around (4)
      Rnd 3: [sc, inc] x 2 (6)
      Rnds 4-5: sc in each st around (6)
      Rnd 6: [sc 2, inc] x 2 (8)
      Rnds 7-10: sc in each st around (8)
    attach: { to: Head, at: { round: [4, 6], side: sides } }
    direction: [1, 0.1, 0]
    bend: { degrees: 85, toward: up }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnds 4-5: sc in each st around (12)
      Rnd 6: [sc, dec] x 4 (8)
    attach: { to: Head, at: { round: [8, 10], side: sides } }
    shape: flattened
    cup: 0.6
    direction: [1, -0.2, 0.1]
  - name: Front leg
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in back loop only of each st around (12)
      Rnd 4: sc in each st around (12)
      Rnds 5-11: With A, sc in each st around (12)
      Rnd 12: [sc 2, dec, sc 2] x 2 (10)
      Rnd 13: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: [17, 18], side: front, apart: 8 } }
    direction: [0.12, -1, 0.7]
  - name: Back leg
    rows: |
      Rnd 1: With D, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: sc in back loop only of each st around (16)
      Rnd 4: sc in each st around (16)
      Rnds 5-6: With A, sc in each st around (16)
      Rnd 7: [sc 3, dec, sc 3] x 2 (14)
      Rnds 8-11: sc in each st around (14)
    attach: { to: Body, at: { round: [5, 9], side: front, apart: 13 } }
    direction: [0.75, 0, 0.75]
view: { background: sage, azimuth: 8, elevation: 10 }
