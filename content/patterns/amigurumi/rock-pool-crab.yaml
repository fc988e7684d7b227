title: Rock Pool Crab
description: A wide, cheerful crab with eyes on stalks and both pincers raised. Six curved legs hold his oval shell clear of the sand.
difficulty: intermediate
access: free
published: 2026-08-03
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: red, B: cream }
notes:
  - Put a piece of pipe cleaner, with its ends folded over, inside each leg and claw to hold the curve. Leave them out for a young child.
notions:
  - 3 pipe cleaners, for the legs and claws
pieces:
  - name: Shell
    rows: |
      With A, ch 6.
      Rnd 1: Sc in 2nd ch from hook, sc in next 3 ch, 3 sc in last ch, working along the other side of the chain, sc in next 3 ch, 2 sc in last ch (12)
      Rnd 2: inc, sc 3, inc x 3, sc 3, inc x 2 (18)
      Rnd 3: sc, inc, sc 3, [sc, inc] x 3, sc 3, [sc, inc] x 2 (24)
      Rnd 4: sc 2, inc, sc 3, [sc 2, inc] x 3, sc 3, [sc 2, inc] x 2 (30)
      Rnd 5: sc 3, inc, sc 3, [sc 3, inc] x 3, sc 3, [sc 3, inc] x 2 (36)
      Rnd 6: sc 4, inc, sc 3, [sc 4, inc] x 3, sc 3, [sc 4, inc] x 2 (42)
      Rnd 7: sc 5, inc, sc 3, [sc 5, inc] x 3, sc 3, [sc 5, inc] x 2 (48)
      Rnds 8-13: sc in each st around (48)
      Rnd 14: With B, sc 5, dec, sc 3, [sc 5, dec] x 3, sc 3, [sc 5, dec] x 2 (42)
      Rnd 15: sc 4, dec, sc 3, [sc 4, dec] x 3, sc 3, [sc 4, dec] x 2 (36)
      Rnd 16: sc 3, dec, sc 3, [sc 3, dec] x 3, sc 3, [sc 3, dec] x 2 (30)
      Rnd 17: sc 2, dec, sc 3, [sc 2, dec] x 3, sc 3, [sc 2, dec] x 2 (24)
      Rnd 18: sc, dec, sc 3, [sc, dec] x 3, sc 3, [sc, dec] x 2 (18)
    closeEnd: seam
    direction: up
    details:
      - { kind: embroidery, shape: smile, size: 4.5, at: { round: 10, side: front } }
      - { kind: embroidery, name: cheeks, shape: oval, size: 1.6, color: B, at: { round: 9, side: front, apart: 9 } }
  - name: Eye stalk
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
      Rnd 5: With A, [sc, dec] x 4 (8)
      Rnds 6-9: sc in each st around (8)
    attach: { to: Shell, at: { round: 5, side: front, apart: 6 } }
    direction: [0.1, 1, 0.1]
    details:
      - { kind: embroidery, shape: eye, size: 1.5, at: { round: 3, side: front } }
  - name: Claw
    rows: |
      Start at the tip of the pincer.
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: [sc 4, inc] x 3 (18)
      Rnds 7-8: sc in each st around (18)
      Rnd 9: [sc, dec] x 6 (12)
      Rnd 10: [sc, dec] x 4 (8)
      Rnds 11-18: sc in each st around (8)
    attach: { to: Shell, at: { round: 8, side: sides, offset: 2 } }
    direction: [1, 0.6, 0.3]
    bend: { degrees: 65, toward: up }
  - name: Small pincer
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnds 4-5: sc in each st around (8)
    attach: { to: Claw, at: { round: 7, side: left } }
    direction: [-1, 0.9, 0]
    bend: { degrees: 35, toward: up }
  - name: Leg
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnds 3-12: sc in each st around (6)
      Do not stuff.
    attach:
      {
        to: Shell,
        at: [{ round: 12, side: sides, offset: 4 }, { round: 12, side: sides }, { round: 12, side: sides, offset: -4 }],
      }
    bend: { degrees: 70, toward: down }
view: { elevation: 16, azimuth: 6, background: butter }
