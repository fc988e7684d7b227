title: Floppy Goose First Cuddly
description: A pear-shaped goose with a neck that fits a small fist, a blue collar and big flat feet to chew. The wings and legs are unstuffed, so she is light to carry and quick to dry.
difficulty: intermediate
access: pro
published: 2026-12-21
yarn: { weight: 5, fiber: cotton-acrylic }
hookMm: 4.5
colors: { A: white, B: orange, C: cornflower }
notes:
  - Choose a yarn that does not shed when you pull at it, and work tightly so that no stuffing shows.
pieces:
  - name: Goose
    rows: |
      The body, neck and head are one piece, worked from the bottom up.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 6, inc] x 6 (48)
      Rnds 9-15: sc in each st around (48)
      Rnd 16: [sc 6, dec] x 6 (42)
      Rnd 17: sc in each st around (42)
      Rnd 18: [sc 5, dec] x 6 (36)
      Rnd 19: sc in each st around (36)
      Rnd 20: [sc 4, dec] x 6 (30)
      Rnd 21: [sc 3, dec] x 6 (24)
      Rnd 22: [sc 2, dec] x 6 (18)
      Stuff the body softly. Stuff the neck and head firmly as you go.
      Rnd 23: With C, [sc 4, dec] x 3 (15)
      Rnds 24-25: sc in each st around (15)
      Rnds 26-32: With A, sc in each st around (15)
      Rnd 33: [sc 2, inc] x 5 (20)
      Rnd 34: [sc 3, inc] x 5 (25)
      Rnd 35: [sc 4, inc] x 5 (30)
      Rnds 36-40: sc in each st around (30)
      Rnd 41: [sc 3, dec] x 6 (24)
      Rnd 42: [sc 2, dec] x 6 (18)
      Rnd 43: [sc, dec] x 6 (12)
      Rnd 44: dec x 6 (6)
    shape: stuffed
    direction: down
    details:
      - { kind: embroidery, shape: eye, size: 1.1, at: { round: 39, side: front, apart: 8 } }
  - name: Beak
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: [sc 2, inc] x 2 (8)
      Rnd 3: sc in each st around (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnd 5: [sc 4, inc] x 2 (12)
    shape: stuffed
    depth: 0.7
    attach: { to: Goose, at: { round: [36, 38], side: front } }
  - name: Wing
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 3, sc 2 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: sc in each st around (12)
      Rnd 5: [sc 2, inc] x 4 (16)
      Rnds 6-9: sc in each st around (16)
      Rnd 10: [sc 2, dec] x 4 (12)
      Rnd 11: sc in each st around (12)
    shape: flattened
    attach: { to: Goose, at: { round: [18, 20], side: sides } }
    direction: [1, -0.15, 0]
    bend: { degrees: 40, toward: down }
  - name: Leg
    rows: |
      The leg starts at the wide edge of the webbed foot.
      With B, ch 8.
      Rnd 1: Sc in 2nd ch from hook, sc in next 5 ch, 3 sc in last ch, working along the other side of the chain, sc in next 5 ch, 2 sc in last ch (16)
      Rnds 2-3: sc in each st around (16)
      Rnd 4: [sc 6, dec] x 2 (14)
      Rnd 5: [sc 5, dec] x 2 (12)
      Rnd 6: [sc, dec] x 4 (8)
      Rnd 7: [sc 2, dec] x 2 (6)
      Rnds 8-12: sc in each st around (6)
    shape: flattened
    attach: { to: Goose, at: { round: 5, side: front, apart: 7 } }
    direction: [0.3, -0.8, 0.7]
    facing: [0, 1, 1]
    bend: { degrees: 40, toward: up }
finishing:
  - Go over every seam a second time and bury the ends deep inside. Check the toy before each use, and keep it out of the cot.
view: { azimuth: 32, elevation: 16, background: sage }
