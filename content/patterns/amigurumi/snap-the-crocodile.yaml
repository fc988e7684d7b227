title: Snap the Crocodile
description: A long, low crocodile worked in one piece from snout to tail, with ridges of bobbles down his back. His eyes sit on top of his head and his teeth are a zigzag of embroidery.
difficulty: intermediate
access: pro
published: 2026-07-06
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: green, B: white }
notes:
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      Start at the snout. The middle of each round is the top. Stuff every few rounds, keeping the body a little wider than it is tall.
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc 3, inc] x 4 (20)
      Rnd 4: sc 8, puff, sc 2, puff, sc 8 (20)
      Rnds 5-10: sc in each st around (20)
      Rnd 11: sc 5, [sc, inc] x 4, sc 7 (24)
      Rnd 12: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnds 13-16: sc in each st around (30)
      Rnd 17: [sc 13, dec] x 2 (28)
      Rnd 18: [sc 3, inc, sc 3] x 4 (32)
      Rnd 19: sc 12, bobble, sc 2, bobble in next 2 sts, sc 2, bobble, sc 12 (32)
      Rnd 20: [sc 7, inc] x 4 (36)
      Rnd 21: sc 11, [sc 2, bobble] x 4, sc 13 (36)
      Rnd 22: sc in each st around (36)
      Rnd 23: sc 11, [sc 2, bobble] x 4, sc 13 (36)
      Rnd 24: sc in each st around (36)
      Rnd 25: sc 11, [sc 2, bobble] x 4, sc 13 (36)
      Rnd 26: sc in each st around (36)
      Rnd 27: sc 11, [sc 2, bobble] x 4, sc 13 (36)
      Rnd 28: sc in each st around (36)
      Rnd 29: sc 11, [sc 2, bobble] x 4, sc 13 (36)
      Rnd 30: [sc 2, dec, sc 2] x 6 (30)
      Rnd 31: sc 13, bobble, sc 2, bobble, sc 13 (30)
      Rnd 32: [sc 5, dec] x 4, sc 2 (26)
      Rnd 33: sc 11, bobble, sc 2, bobble, sc 11 (26)
      Rnd 34: sc 2, [dec, sc 4] x 4 (22)
      Rnd 35: sc 9, bobble, sc 2, bobble, sc 9 (22)
      Rnd 36: [sc 5, dec] x 3, sc (19)
      Rnd 37: sc 9, bobble, sc 9 (19)
      Rnd 38: [sc 2, dec] x 4, sc 3 (15)
      Rnd 39: sc 7, bobble, sc 7 (15)
      Rnd 40: sc 5, dec, sc 5, dec, sc (13)
      Rnd 41: sc 6, bobble, sc 6 (13)
      Rnd 42: sc 2, dec, sc 4, dec, sc 3 (11)
      Rnd 43: sc 5, bobble, sc 5 (11)
      Rnd 44: sc 3, dec, sc 3, dec, sc (9)
      Rnd 45: sc in each st around (9)
      Rnd 46: [sc, dec] x 3 (6)
    direction: front
    depth: 0.7
    details:
      - {
          kind: embroidery,
          shape: vee,
          name: teeth,
          size: 1.1,
          color: B,
          at:
            [
              { round: 4, side: sides },
              { round: 6, side: sides },
              { round: 8, side: sides },
              { round: 10, side: sides },
            ],
        }
  - name: Eye bump
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
    attach: { to: Body, at: { round: [13, 15], side: top, apart: 5 }, sink: -0.8, note: The eyes look forwards. }
    direction: up
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 2, side: front } }
  - name: Leg
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in each st around (12)
      Rnd 4: [sc 2, dec, sc 2] x 2 (10)
      Rnds 5-8: sc in each st around (10)
    attach: { to: Body, at: [{ round: [18, 20], side: sides }, { round: [28, 30], side: sides }] }
    direction: [1, -0.85, 0.1]
    bend: { degrees: 44, toward: front }
    details:
      - { kind: embroidery, shape: toes, color: B, size: 1.4, at: start }
view: { background: butter, azimuth: 55, elevation: 20, zoom: 1.05 }
