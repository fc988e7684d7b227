title: Giraffe Grab Stick
description: A giraffe whose long, patched neck is a handle just thick enough for a baby's fist. A round foot at the bottom keeps it from slipping out, and every part is soft.
difficulty: intermediate
access: pro
published: 2026-05-18
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: sunflower, B: toffee, C: cream }
notes:
  - On the neck, work over the unused yarn and change colour in the last yarn over of the stitch before.
pieces:
  - name: Neck
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnds 7-8: sc in each st around (36)
      Rnds 9-10: With A, sc in each st around (36)
      Rnd 11: [sc 4, dec] x 6 (30)
      Rnd 12: [sc 3, dec] x 6 (24)
      Rnd 13: [sc 2, dec] x 6 (18)
      Stuff the foot now, and stuff the neck very firmly as you go.
      Rnd 14: [sc 2 in B, sc 4 in A] 3 times (18)
      Rnds 15-16: [sc 3 in B, sc 3 in A] 3 times (18)
      Rnd 17: With A, sc in each st around (18)
      Rnds 18-19: [sc 3 in A, sc 3 in B] 3 times (18)
      Rnd 20: [sc 4 in A, sc 2 in B] 3 times (18)
      Rnd 21: With A, sc in each st around (18)
      Rnds 22-29: Repeat Rnds 14-21. (18)
      Rnds 30-31: sc in each st around (18)
    shape: stuffed
  - name: Head
    rows: |
      The head is worked from the muzzle to the back.
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-8: sc in each st around (30)
      Rnd 9: With A, sc in each st around (30)
      Rnd 10: sc 9, [inc, sc] x 6, sc 9 (36)
      Rnd 11: sc 9, [sc 2, inc] x 6, sc 9 (42)
      Rnd 12: [sc 6, inc] x 6 (48)
      Rnds 13-18: sc in each st around (48)
      Rnd 19: [sc 6, dec] x 6 (42)
      Rnd 20: [sc 5, dec] x 6 (36)
      Rnd 21: [sc 4, dec] x 6 (30)
      Rnd 22: [sc 3, dec] x 6 (24)
      Rnd 23: [sc 2, dec] x 6 (18)
      Rnd 24: [sc, dec] x 6 (12)
      Rnd 25: dec x 6 (6)
    shape: stuffed
    attach: { to: Neck, by: side }
    direction: [0, -0.35, 1]
    details:
      - { kind: embroidery, shape: eye, at: { round: 12, side: top, apart: 12 } }
      - {
          kind: embroidery,
          name: nostrils,
          shape: oval,
          size: 1,
          color: B,
          at: { landmark: start, apart: 4, rise: 1.8 },
        }
      - { kind: embroidery, shape: smile, size: 4, at: { landmark: start, rise: -1 } }
  - name: Horn
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in each st around (12)
      Rnd 4: [sc, dec] x 4 (8)
      Rnds 5-7: With A, sc in each st around (8)
    shape: stuffed
    attach: { to: Head, at: { round: [17, 18], side: top, apart: 5 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnds 4-6: sc in each st around (12)
      Rnd 7: [sc, dec] x 4 (8)
    shape: flattened
    cup: 0.7
    attach: { to: Head, at: { round: [17, 18], side: top, apart: 16 } }
finishing:
  - Go over every seam a second time and bury the ends deep inside. Check the toy before each use, and keep it out of the cot.
view: { azimuth: 26, elevation: 10, background: sage }
