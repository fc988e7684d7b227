title: Saffron the Striding Tiger
description: A tiger caught in mid-stride, with tapering stripes crocheted into his body, face, legs and tail. Several rounds carry three colours at once, and each leg is set at its own angle.
difficulty: advanced
access: pro
published: 2026-08-24
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: orange, B: black, C: white }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest. The middle of each round is the spine.
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With A, [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: sc 7 in A, sc 22 in B, sc 7 in A (36)
      Rnds 8-9: sc 4 in C, sc 28 in A, sc 4 in C (36)
      Rnd 10: sc 4 in C, sc 2 in A, sc 9 in B, sc 6 in A, sc 9 in B, sc 2 in A, sc 4 in C (36)
      Rnd 11: sc 4 in C, sc 7 in A, sc 14 in B, sc 7 in A, sc 4 in C (36)
      Rnds 12-13: sc 4 in C, sc 28 in A, sc 4 in C (36)
      Rnd 14: sc 4 in C, sc 28 in B, sc 4 in C (36)
      Rnd 15: sc 4 in C, sc 10 in A, sc 8 in B, sc 10 in A, sc 4 in C (36)
      Rnd 16: sc 4 in C, sc 28 in A, sc 4 in C (36)
      Rnd 17: sc 4 in C, sc in A, sc 8 in B, sc 10 in A, sc 8 in B, sc in A, sc 4 in C (36)
      Rnd 18: sc 4 in C, sc 7 in A, sc 14 in B, sc 7 in A, sc 4 in C (36)
      Rnds 19-20: sc 4 in C, sc 28 in A, sc 4 in C (36)
      Rnd 21: sc 5 in A, sc 26 in B, sc 5 in A (36)
      Rnd 22: sc 14 in A, sc 8 in B, sc 14 in A (36)
      Rnd 23: With A, [sc 2, dec, sc 2] x 6 (30)
      Rnd 24: With A, sc, dec, sc 3, dec; with B, [sc 3, dec] x 3; with A, sc 3, dec, sc 2 (24)
      Rnd 25: With A, [sc 2, dec] x 6 (18)
      Rnd 26: [sc, dec] x 6 (12)
      Rnd 27: dec x 6 (6)
    direction: front
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: With A, sc, inc, sc 3, inc, sc 3; with B, inc, sc 3, inc, sc; with A, sc 2, inc, sc 3, inc, sc 2 (30)
      Rnd 6: With A, sc 2, inc, sc 4, inc, sc 4, inc, sc; with B, sc 2; with A, sc, inc, sc 4, inc, sc 4, inc, sc 2 (36)
      Rnd 7: With A, sc 2, inc, sc 5, inc, sc 5; with B, inc, sc 5, inc, sc; with A, sc 4, inc, sc 5, inc, sc 3 (42)
      Rnd 8: With A, sc 10, inc, sc 9; with B, sc 2; with A, sc 9, inc, sc 10 (44)
      Rnd 9: sc 19 in A, sc 6 in B, sc 19 in A (44)
      Rnds 10-11: With A, sc in each st around (44)
      Rnd 12: sc 7 in A, sc 6 in B, sc 18 in A, sc 6 in B, sc 7 in A (44)
      Rnd 13: With A, sc in each st around (44)
      Rnd 14: [sc 10, inc x 2, sc 10] x 2 (48)
      Rnd 15: sc 7 in A, sc 8 in B, sc 18 in A, sc 8 in B, sc 7 in A (48)
      Rnd 16: With A, sc in each st around (48)
      Rnd 17: sc 11 in A, sc 26 in C, sc 11 in A (48)
      Rnd 18: sc 8 in A, sc 6 in B, sc 20 in C, sc 6 in B, sc 8 in A (48)
      Rnd 19: With A, sc 3, dec, sc 6; with C, dec, [sc 6, dec] x 3; with A, sc 6, dec, sc 3 (42)
      Rnd 20: With A, sc 2, dec, sc 5, dec; with C, [sc 5, dec] x 3; with A, sc 5, dec, sc 3 (36)
      Rnd 21: With A, [sc 2, dec, sc 2] x 6 (30)
      Rnd 22: [sc 3, dec] x 6 (24)
      Rnd 23: [sc 2, dec] x 6 (18)
      Rnd 24: [sc, dec] x 6 (12)
      Rnd 25: dec x 6 (6)
    attach:
      {
        to: Body,
        at: { round: [2, 5], side: top },
        by: side,
        sink: 0.6,
        note: The face looks forwards and to the right.,
      }
    facing: [1, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 12, apart: 8 } }
  - name: Muzzle
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in each st around (18)
    attach: { to: Head, at: { round: [14, 19] }, note: 'Sew it on by the open end, centred between the eyes.' }
    shape: stuffed
    details:
      - { kind: embroidery, shape: noseAndMouth, size: 2.2, color: B, at: { landmark: start, rise: 0.9 } }
  - name: Ear
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc 4 in A, sc 4 in C, sc 4 in A (12)
    attach: { to: Head, at: { round: [4, 8], apart: 17 }, sink: -0.6, note: The white patch faces forwards. }
    shape: flattened
    cup: 0.6
    facing: [1, 0, 1]
  - name: Leading leg
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: sc in each st around (15)
      Rnd 5: With A, sc 4, dec x 3, sc 5 (12)
      Rnd 6: sc in each st around (12)
      Rnd 7: sc 2 in A, sc 8 in B, sc 2 in A (12)
      Rnds 8-9: With A, sc in each st around (12)
      Rnd 10: sc 2 in A, sc 8 in B, sc 2 in A (12)
      Rnds 11-12: With A, sc in each st around (12)
      Rnd 13: [sc 2, dec, sc 2] x 2 (10)
    attach:
      {
        to: Body,
        at: [{ round: [6, 9], side: bottom, offset: -3 }, { round: [19, 22], side: bottom, offset: 3 }],
        sink: 0.3,
        note: 'Sew each on by the open end, slanting forwards and with the toes turned to the front.',
      }
    direction: [0, -1, 0.35]
  - name: Trailing leg
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: sc in each st around (15)
      Rnd 5: With A, sc 4, dec x 3, sc 5 (12)
      Rnds 6-7: sc in each st around (12)
      Rnd 8: sc 2 in A, sc 8 in B, sc 2 in A (12)
      Rnds 9-10: With A, sc in each st around (12)
      Rnd 11: sc 2 in A, sc 8 in B, sc 2 in A (12)
      Rnd 12: With A, sc in each st around (12)
      Rnd 13: [sc 2, dec, sc 2] x 2 (10)
    attach:
      {
        to: Body,
        at: [{ round: [6, 9], side: bottom, offset: 3 }, { round: [19, 22], side: bottom, offset: -3 }],
        sink: 0.3,
        note: 'Sew each on by the open end, slanting backwards and with the toes turned to the front. Check that all four paws touch the table.',
      }
    direction: [0, -1, -0.3]
  - name: Tail
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: sc in each st around (8)
      Rnds 4-5: With A, sc in each st around (8)
      Rnd 6: With B, sc in each st around (8)
      Rnds 7-8: With A, sc in each st around (8)
      Rnd 9: With B, sc in each st around (8)
      Rnds 10-11: With A, sc in each st around (8)
      Rnd 12: With B, sc in each st around (8)
      Rnds 13-14: With A, sc in each st around (8)
      Rnd 15: With B, sc in each st around (8)
      Rnds 16-18: With A, sc in each st around (8)
    attach: { to: Body, at: { round: [25, 26], side: top } }
    direction: [0, 0.1, -1]
    bend: { degrees: 110, toward: up }
view: { background: sage, azimuth: 55, elevation: 10 }
