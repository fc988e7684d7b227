title: Moon Mission Rocket
description: A retro rocket that stands on three swept fins, with a round porthole and a chequered band. A small flame is lit and ready underneath.
difficulty: easy
access: free
published: 2027-01-04
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: red, B: white, C: slate, D: sky, E: sunflower }
notes:
  - Cut a gently curved piece of card for each fin, and slip it in before you sew the fin on.
  - In the chequered rounds, change colour in the last yarn over of the stitch before, and crochet over the colour that is resting.
notions:
  - Thin card, to stiffen the fins
pieces:
  - name: Rocket
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: sc in each st around (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: [sc 4, inc] x 3 (18)
      Rnd 7: [sc 5, inc] x 3 (21)
      Rnd 8: [sc 6, inc] x 3 (24)
      Rnd 9: [sc 7, inc] x 3 (27)
      Rnd 10: With B, working in back loops only, [sc 8, inc] x 3 (30)
      Rnd 11: sc in each st around (30)
      Rnd 12: [sc 9, inc] x 3 (33)
      Rnd 13: sc in each st around (33)
      Rnd 14: [sc 10, inc] x 3 (36)
      Rnds 15-19: sc in each st around (36)
      Rnds 20-21: [sc 3 in A, sc 3 in B] x 6 (36)
      Rnds 22-23: [sc 3 in B, sc 3 in A] x 6 (36)
      Rnd 24: With B, [sc 10, dec] x 3 (33)
      Rnd 25: sc in each st around (33)
      Rnd 26: [sc 9, dec] x 3 (30)
      Rnd 27: [sc 8, dec] x 3 (27)
      Rnd 28: With C, [sc 7, dec] x 3 (24)
      Rnd 29: sc in each st around (24)
      Rnd 30: Working in back loops only, [sc 2, dec] x 6 (18)
      Rnd 31: [sc, dec] x 6 (12)
      Rnd 32: dec x 6 (6)
  - name: Porthole
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With C, [sc, inc] x 6 (18)
    attach: { to: Rocket, by: face, at: { round: [12, 17], side: front } }
  - name: Fin
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: sc in each st around (6)
      Rnd 4: [sc 2, inc] x 2 (8)
      Rnd 5: sc in each st around (8)
      Rnd 6: [sc 3, inc] x 2 (10)
      Rnd 7: [sc 4, inc] x 2 (12)
      Rnds 8-9: sc in each st around (12)
      Rnd 10: [sc 5, inc] x 2 (14)
      Rnds 11-13: sc in each st around (14)
    attach:
      {
        to: Rocket,
        at: { round: [22, 28], around: 3, offset: 5 },
        note: The card holds the curve. Check that the rocket stands level before you fasten the yarn.,
      }
    shape: flattened
    direction: [0, -0.45, 1]
    facing: right
    bend: { degrees: 65, toward: down }
  - name: Flame
    rows: |
      Rnd 1: With E, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: [sc 5, inc] x 2 (14)
      Rnd 5: sc in each st around (14)
    attach: { to: Rocket, at: end }
view: { azimuth: 12, elevation: 6, background: lilac }
