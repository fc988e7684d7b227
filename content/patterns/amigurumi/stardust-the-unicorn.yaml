title: Stardust the Winged Unicorn
description: A standing unicorn with a striped horn, small wings and a mane and tail of pastel ringlets. Her flared hooves and tapered neck take careful shaping and pinning.
difficulty: advanced
access: pro
published: 2026-12-07
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: white, B: lavender, C: pink, D: aqua, E: sunflower, F: blush }
pieces:
  - name: Body
    rows: |
      The body is worked from the chest to the rump.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 11, inc] x 3 (39)
      Rnds 8-11: sc in each st around (39)
      Rnd 12: [sc 11, dec] x 3 (36)
      Rnds 13-15: sc in each st around (36)
      Rnd 16: [sc 11, inc] x 3 (39)
      Rnds 17-20: sc in each st around (39)
      Rnd 21: [sc 11, dec] x 3 (36)
      Rnd 22: [sc 2, dec, sc 2] x 6 (30)
      Rnd 23: [sc 3, dec] x 6 (24)
      Rnd 24: [sc 2, dec] x 6 (18)
      Rnd 25: [sc, dec] x 6 (12)
      Rnd 26: dec x 6 (6)
    direction: front
    details:
      - { kind: embroidery, shape: star, size: 2.6, color: E, at: { round: 18, side: sides } }
  - name: Neck
    rows: |
      With A, ch 24, join with sl st to form a ring.
      Rnd 1: sc in each ch around (24)
      Rnd 2: sc in each st around (24)
      Rnd 3: dec, sc 20, dec (22)
      Rnd 4: sc in each st around (22)
      Rnd 5: dec, sc 18, dec (20)
      Rnd 6: sc in each st around (20)
      Rnd 7: dec, sc 16, dec (18)
      Rnds 8-9: sc in each st around (18)
    attach: { to: Body, at: { round: [3, 9], side: top }, by: start, sink: 1, note: The decreases go at the back. }
    shape: stuffed
    direction: [0, 1, 0.4]
  - name: Head
    rows: |
      The head is worked from the muzzle, with the increases of Rnds 8 and 10 on top.
      Rnd 1: With F, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnds 5-6: sc in each st around (24)
      Rnd 7: With A, sc in each st around (24)
      Rnd 8: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnd 9: sc in each st around (30)
      Rnd 10: sc 8, [sc, inc] x 6, sc 10 (36)
      Rnds 11-15: sc in each st around (36)
      Rnd 16: [sc 2, dec, sc 2] x 6 (30)
      Rnd 17: [sc 3, dec] x 6 (24)
      Rnd 18: [sc 2, dec] x 6 (18)
      Rnd 19: [sc, dec] x 6 (12)
      Rnd 20: dec x 6 (6)
    attach: { to: Neck, by: side, ownRound: 13, sink: 0.5 }
    direction: [0.3, -0.35, 1]
    details:
      - { kind: embroidery, shape: sleepingEye, size: 2.4, at: { round: 11, side: top, apart: 13 } }
      - { kind: embroidery, shape: knot, name: nostrils, at: { round: 3, side: top, apart: 5 } }
  - name: Horn
    rows: |
      Rnd 1: With E, 4 sc in a magic ring (4)
      Rnd 2: sc in each st around (4)
      Rnd 3: With A, [sc, inc] x 2 (6)
      Rnd 4: With E, sc in each st around (6)
      Rnd 5: With A, [sc 2, inc] x 2 (8)
      Rnd 6: With E, sc in each st around (8)
      Rnd 7: sc 7, inc (9)
    attach: { to: Head, at: { round: [11, 13], side: top } }
    direction: [0.1, 1, 0.55]
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnds 4-5: sc in each st around (9)
    attach: { to: Head, at: { round: [15, 16], side: top, apart: 9 } }
    shape: flattened
    cup: 0.6
    direction: [0.4, 1, 0]
  - name: Leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in back loop only of each st around (18)
      Rnd 5: [sc 2, dec, sc 2] x 3 (15)
      Rnd 6: With A, [sc 3, dec] x 3 (12)
      Rnds 7-12: sc in each st around (12)
      Rnd 13: [sc 5, inc] x 2 (14)
      Rnds 14-15: sc in each st around (14)
    attach: { to: Body, at: [{ round: [6, 9], side: bottom, apart: 8 }, { round: [17, 20], side: bottom, apart: 8 }] }
    direction: [0.08, -1, 0]
  - name: Wing
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnds 6-7: [FPdc around next st, hdc 2] x 5 (15)
      Rnd 8: [sc, dec] x 5 (10)
      Rnd 9: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: [11, 13], side: top, apart: 10 } }
    shape: flattened
    direction: [0.5, 0.9, -0.7]
    facing: right
  - name: Pink curl
    rows: |
      With C, ch 13.
      Row 1: 2 sc in 2nd ch from hook and in each ch across. (24)
    attach: { to: Head, at: [{ round: 17, side: top, apart: 2 }, { round: 20, side: top, apart: 2 }] }
    shape: coil
    direction: [0.45, -0.6, -0.8]
  - name: Lavender curl
    rows: |
      With B, ch 12.
      Row 1: 2 sc in 2nd ch from hook and in each ch across. (22)
    attach: { to: Head, at: [{ round: 15, side: top }, { round: 18, side: top, apart: 3 }] }
    shape: coil
    direction: [0.25, -0.15, -1]
  - name: Tail curl
    rows: |
      With C, ch 19.
      Row 1: 2 sc in 2nd ch from hook and in each ch across, turn. (36)
      Row 2: With B, ch 1, sc in each st across. (36)
    attach: { to: Body, at: { round: 23, side: top, apart: 2 } }
    shape: coil
    direction: [0.2, -0.75, -0.8]
view: { background: lilac, azimuth: 62, elevation: 8 }
