title: Big Splash Chenille Whale
description: A plump whale with a pale belly, a lifted tail and a spout of yarn water. Thick, velvety yarn makes it big enough to hug in only a few rounds.
difficulty: beginner
access: free
published: 2026-01-12
yarn: { weight: 6, fiber: chenille }
hookMm: 6.5
colors: { A: cornflower, B: white, C: aqua, D: chocolate }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - Chenille hides its stitches, so feel for each one with your fingertip and count at the end of every round.
  - The body starts at the top with an oval. Work along the chain, put 3 stitches in the end to turn the corner, and come back along the unused loops of the same chain.
pieces:
  - name: Body
    rows: |
      With A, ch 7.
      Rnd 1: Sc in 2nd ch from hook, sc in next 4 ch, 3 sc in last ch, working along the other side of the chain, sc in next 4 ch, 2 sc in last ch (14)
      Rnd 2: inc, sc 4, inc x 3, sc 4, inc x 2 (20)
      Rnd 3: sc, inc, sc 4, [sc, inc] x 3, sc 4, [sc, inc] x 2 (26)
      Rnd 4: sc 2, inc, sc 4, [sc 2, inc] x 3, sc 4, [sc 2, inc] x 2 (32)
      Rnd 5: sc 3, inc, sc 4, [sc 3, inc] x 3, sc 4, [sc 3, inc] x 2 (38)
      Rnd 6: sc 4, inc, sc 4, [sc 4, inc] x 3, sc 4, [sc 4, inc] x 2 (44)
      Rnd 7: sc 5, inc, sc 4, [sc 5, inc] x 3, sc 4, [sc 5, inc] x 2 (50)
      Rnds 8-14: sc in each st around (50)
      Rnds 15-16: With B, sc in each st around (50)
      Rnd 17: [sc 6, dec] x 6, sc 2 (44)
      Rnd 18: [sc 4, dec, sc 3, dec] x 4 (36)
      Rnd 19: [sc 2, dec] x 9 (27)
      Rnd 20: [sc, dec] x 9 (18)
      Rnd 21: dec x 9 (9)
    direction: up
    facing: right
    details:
      - {
          kind: safetyEyes,
          sizeMm: 16,
          at: { round: 12, side: front, apart: 12 },
          note: First choose one rounded end of the oval as the front.,
        }
      - { kind: blush, at: { round: 14, side: front, apart: 15 } }
      - { kind: embroidery, shape: smile, size: 5, color: D, at: { round: 14, side: front } }
      - { kind: tuft, name: spout, color: C, lengthCm: 6, at: { round: 2, side: front }, direction: up }
  - name: Tail
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnds 3-4: sc in each st around (9)
      Rnd 5: [sc 2, inc] x 3 (12)
      Rnds 6-7: sc in each st around (12)
      Rnd 8: [sc 3, inc] x 3 (15)
      Rnd 9: sc in each st around (15)
      Rnd 10: [sc 4, inc] x 3 (18)
      Rnd 11: [sc 5, inc] x 3 (21)
      Rnd 12: [sc 6, inc] x 3 (24)
      Rnd 13: sc in each st around (24)
    attach:
      {
        to: Body,
        at: { round: [9, 15], side: back },
        note: Weave the yarn along the top of the tail and pull gently to hold the curve.,
      }
    direction: [0, 0.1, -1]
    bend: { degrees: 75, toward: up }
  - name: Tail fin
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnds 4-6: sc in each st around (12)
      Rnd 7: [sc 2, dec] x 3 (9)
      Rnd 8: [sc, dec] x 3 (6)
    attach: { to: Tail, at: { round: 2, side: sides } }
    shape: flattened
    direction: [1, 0.7, 0]
  - name: Flipper
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: [sc 2, inc] x 3 (12)
      Rnds 4-6: sc in each st around (12)
      Rnd 7: [sc 4, dec] x 2 (10)
    attach: { to: Body, at: { round: 14, side: sides } }
    shape: flattened
    direction: [1, -0.4, -0.4]
    facing: up
view: { azimuth: 34, elevation: 14, background: butter }
