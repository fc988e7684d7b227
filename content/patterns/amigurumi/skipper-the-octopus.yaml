title: Skipper the Octopus
description: A round-headed octopus who sits on eight tapering arms, each curled up at the tip. He wears a sailor's cap with a navy band and a tiny pompom.
difficulty: easy
access: pro
published: 2026-06-08
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: coral, B: white, C: navy }
notes:
  - Stuff only the wide half of each arm, so that the tip is free to curl.
pieces:
  - name: Head
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 4, inc] x 7 (42)
      Rnd 7: [sc 5, inc] x 7 (49)
      Rnd 8: [sc 6, inc] x 7 (56)
      Rnds 9-18: sc in each st around (56)
      Rnd 19: [sc 6, dec] x 7 (49)
      Rnd 20: sc in each st around (49)
      Rnd 21: [sc 5, dec] x 7 (42)
      Rnds 22-23: sc in each st around (42)
      Rnd 24: [sc 4, dec] x 7 (35)
      Rnd 25: [sc 3, dec] x 7 (28)
      Rnd 26: [sc 2, dec] x 7 (21)
      Rnd 27: [sc, dec] x 7 (14)
      Rnd 28: dec x 7 (7)
    details:
      - { kind: safetyEyes, sizeMm: 12, at: { round: 14, side: front, apart: 10 } }
      - { kind: embroidery, shape: smile, at: { round: 16, side: front } }
      - { kind: blush, at: { round: 16, side: front, apart: 13 } }
  - name: Arm
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: sc in each st around (5)
      Rnd 3: sc 4, inc (6)
      Rnds 4-5: sc in each st around (6)
      Rnd 6: [sc 2, inc] x 2 (8)
      Rnds 7-9: sc in each st around (8)
      Rnd 10: [sc 3, inc] x 2 (10)
      Rnds 11-13: sc in each st around (10)
      Rnd 14: [sc 4, inc] x 2 (12)
      Rnds 15-18: sc in each st around (12)
      Stuff the wide half lightly.
    attach:
      {
        to: Head,
        at: { round: 24, around: 8, offset: 2.2 },
        note: Run the yarn along the top of the arm to its tip and pull gently to hold the curl.,
      }
    direction: [0, -0.9, 1]
    bend: { degrees: 125, toward: up }
  - name: Cap
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 3, inc] x 8 (40)
      Rnd 6: sc in each st around (40)
      Rnd 7: [sc 3, dec] x 8 (32)
      Rnd 8: With C, sc in back loop only of each st around (32)
      Rnd 9: sc in each st around (32)
    attach: { to: Head, at: { round: 3, side: right }, sink: 0.3 }
    shape: stuffed
    details:
      - { kind: pompom, color: C, sizeCm: 2, at: start }
view: { elevation: 16, background: sage }
