title: Farmyard Tractor
description: A blue tractor with big treaded back wheels, a white-roofed cab and an exhaust pipe. The windows are worked into the cab as blocks of colour.
difficulty: intermediate
access: pro
published: 2026-09-14
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: cobalt, B: charcoal, C: sunflower, D: ice, E: white }
notes:
  - In the window rounds, crochet over the colour that is resting. The blue pillars should fall on the corners of the roof.
pieces:
  - name: Cab
    rows: |
      Start at the centre of the roof.
      Rnd 1: With E, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: sc in back loop only of each st around (40)
      Rnds 7-11: [sc 4 in D, sc 3 in A, sc 3 in D] x 4 (40)
      Rnds 12-19: With A, sc in each st around (40)
      Rnd 20: Working in back loops only, [sc 3, dec] x 8 (32)
      Rnd 21: [sc 2, dec] x 8 (24)
      Rnd 22: [sc, dec] x 8 (16)
      Rnd 23: dec x 8 (8)
  - name: Bonnet
    rows: |
      Start at the centre of the grille.
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: With A, [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: sc in back loop only of each st around (32)
      Rnds 6-13: sc in each st around (32)
    attach: { to: Cab, at: { round: [12, 19], side: front } }
    direction: front
    details:
      - {
          kind: embroidery,
          name: headlamps,
          shape: oval,
          size: 1.5,
          color: C,
          at: { landmark: start, apart: 5, rise: 2 },
        }
  - name: Back wheel
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With B, [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: sc in back loop only of each st around (36)
      Rnds 8-9: [sc, FPsc] x 18 (36)
      Rnd 10: Working in back loops only, [sc 2, dec] x 9 (27)
      Rnd 11: [sc, dec] x 9 (18)
      Rnd 12: dec x 9 (9)
    attach: { to: Cab, at: { round: 18, side: sides, offset: -1 }, by: side, sink: -0.4 }
    direction: right
  - name: Front wheel
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: With B, [sc, inc] x 7 (21)
      Rnd 4: sc in back loop only of each st around (21)
      Rnd 5: sc in each st around (21)
      Rnd 6: Working in back loops only, [sc, dec] x 7 (14)
      Rnd 7: dec x 7 (7)
    attach:
      {
        to: Bonnet,
        at: { round: 7, side: bottom, apart: 9 },
        by: side,
        note: Check that all four wheels touch the table.,
      }
    direction: right
  - name: Exhaust pipe
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: sc in back loop only of each st around (6)
      Rnds 3-6: sc in each st around (6)
    attach: { to: Bonnet, at: { round: 7, side: top, offset: 1 } }
    direction: up
view: { azimuth: 52, elevation: 14, background: butter }
