title: Fiesta Llama with a Saddle Blanket
description: A long-necked llama with banana ears, dressed in a striped blanket with tassels. The head and neck are one piece, which keeps them upright without wire.
difficulty: intermediate
access: pro
published: 2026-06-08
yarn: { weight: 3, fiber: alpaca blend }
hookMm: 3
colors: { A: cream, B: sand, C: raspberry, D: turquoise, E: sunflower }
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
      Rnds 8-20: sc in each st around (39)
      Rnd 21: [sc 11, dec] x 3 (36)
      Rnd 22: [sc 2, dec, sc 2] x 6 (30)
      Rnd 23: [sc 3, dec] x 6 (24)
      Rnd 24: [sc 2, dec] x 6 (18)
      Rnd 25: [sc, dec] x 6 (12)
      Rnd 26: dec x 6 (6)
    direction: front
  - name: Head and neck
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 9, inc] x 3 (33)
      Rnds 7-12: sc in each st around (33)
      Rnd 13: [sc 9, dec] x 3 (30)
      Rnd 14: [sc 3, dec] x 6 (24)
      Rnd 15: [sc 3, dec, sc 3] x 3 (21)
      Rnds 16-18: sc in each st around (21)
      Rnd 19: With C, sc in each st around (21)
      Rnd 20: With E, sc in each st around (21)
      Rnd 21: With D, sc in each st around (21)
      Rnds 22-25: With A, sc in each st around (21)
      Rnd 26: [sc 3, inc, sc 3] x 3 (24)
    attach:
      {
        to: Body,
        at: { round: [4, 11], side: top },
        sink: 1.5,
        note: 'The face, which comes later, looks a little to the right.',
      }
    direction: [0, 1, 0.15]
    facing: [0.8, 0, 1]
    details:
      - { kind: embroidery, shape: sleepingEye, size: 2, at: { round: 9, apart: 8 } }
      - { kind: blush, at: { round: 11, apart: 11 } }
      - { kind: tuft, name: topknot, color: A, lengthCm: 1, at: { round: 2, around: 3 } }
  - name: Muzzle
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 5, inc] x 2 (14)
      Rnd 4: sc in each st around (14)
    attach: { to: Head and neck, at: { round: [9, 13], side: front } }
    details:
      - { kind: embroidery, shape: noseAndMouth, size: 1.4, at: { landmark: start, rise: 0.6 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnds 5-7: sc in each st around (10)
      Rnd 8: [sc 3, dec] x 2 (8)
    attach: { to: Head and neck, at: { round: [3, 5], side: sides } }
    shape: flattened
    cup: 0.6
    direction: [0.5, 1, 0]
    bend: { degrees: 40, toward: left }
  - name: Leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in each st around (12)
      Rnds 4-8: With A, sc in each st around (12)
      Rnd 9: [sc 5, inc] x 2 (14)
    attach: { to: Body, at: [{ round: [6, 9], side: bottom, apart: 7 }, { round: [18, 21], side: bottom, apart: 7 }] }
    direction: down
  - name: Blanket
    rows: |
      With C, ch 23.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (22)
      Row 2: With E, ch 1, sc in each st across, turn. (22)
      Row 3: With D, ch 1, hdc in each st across, turn. (22)
      Row 4: Ch 1, hdc in each st across, turn. (22)
      Row 5: With E, ch 1, sc in each st across, turn. (22)
      Row 6: With C, ch 1, sc in each st across. (22)
    attach: { to: Body, at: { round: [13, 19], side: top }, by: face, note: Its short ends hang down the flanks. }
    details:
      - { kind: tassel, color: C, lengthCm: 1.5, at: corners, direction: down }
  - name: Tail
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-4: sc in each st around (10)
      Rnd 5: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: [22, 24], side: top } }
    direction: [0, 0.6, -1]
view: { background: sky, azimuth: 52, elevation: 10 }
