title: Harbourmaster Peaked Cap
description: A white-topped skipper's cap with a deep navy band, two brass-coloured buttons and an embroidered anchor. A black peak is crocheted onto the front.
difficulty: easy
access: pro
published: 2026-08-10
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
fit: head man
colors: { A: white, B: navy, C: mustard, D: black }
notes:
  - The peak is worked in rows, and its ch 1 does not count as a stitch. Keep it tight, so that it holds itself out.
pieces:
  - name: Cap
    rows: |
      Rnd 1: With A, 7 sc in a magic ring. (7)
      Rnd 2: 2 sc in each st around. (14)
      Rnd 3: [sc, inc] 7 times. (21)
      Rnd 4: [sc, inc, sc] 7 times. (28)
      Rnd 5: [sc 3, inc] 7 times. (35)
      Rnd 6: [sc 2, inc, sc 2] 7 times. (42)
      Rnd 7: [sc 5, inc] 7 times. (49)
      Rnd 8: [sc 3, inc, sc 3] 7 times. (56)
      Rnd 9: [sc 7, inc] 7 times. (63)
      Rnd 10: [sc 4, inc, sc 4] 7 times. (70)
      Rnd 11: [sc 9, inc] 7 times. (77)
      Rnd 12: [sc 5, inc, sc 5] 7 times. (84)
      Rnd 13: [sc 11, inc] 7 times. (91)
      Rnd 14: [sc 6, inc, sc 6] 7 times. (98)
      Rnd 15: [sc 13, inc] 7 times. (105)
      Rnd 16: [sc 7, inc, sc 7] 7 times. (112)
      Rnd 17: Working in back loops only, sc in each st around. (112)
      Rnd 18: [sc 7, dec, sc 7] 7 times. (105)
      Rnds 19-20: Sc in each st around. (105)
      Rnd 21: [sc 13, dec] 7 times. (98)
      Rnd 22: Sc in each st around. (98)
      Rnd 23: [sc 6, dec, sc 6] 7 times. (91)
      Rnd 24: [sc 11, dec] 7 times. (84)
      Rnds 25-34: With B, sc in each st around. (84)
    shape: firm
    details:
      - {
          kind: embroidery,
          name: anchor,
          color: C,
          shape:
            [
              [[0, 2.3], [0, -2.2]],
              [[-1.2, 1.2], [1.2, 1.2]],
              [[-2.2, -0.5], [-1.4, -1.7], [0, -2.2], [1.4, -1.7], [2.2, -0.5]],
            ],
          at: { round: 29, side: front },
          note: 'It is an upright line, with a short bar near its top and a wide curve at its foot.',
        }
      - { kind: button, sizeMm: 15, color: C, at: { round: 32, side: front, apart: 24 } }
  - name: Peak
    rows: |
      Mark the 28 stitches of Rnd 34 that lie opposite the start of the round. With the outside facing you, join D in the first of them. Start Row 1 in the stitch where you joined.
      Row 1: With D, ch 1, sc in next 28 sts, turn. (28)
      Row 2: Ch 1, dec, sc 2, [sc 2, inc, sc 2] 4 times, sc 2, dec, turn. (30)
      Row 3: Ch 1, dec, sc 4, hdc 18, sc 4, dec, turn. (28)
      Rows 4-7: Repeat Rows 2-3. (28)
      Row 8: Ch 1, dec, sc 4, hdc 16, sc 4, dec, turn. (26)
      Row 9: Ch 1, dec twice, sc 18, dec twice. (22)
    attach: { to: Cap, at: { landmark: end, side: front }, worked: true, sink: 3 }
    direction: [0, -0.15, 1]
view: { background: peach, azimuth: 32, elevation: 20 }
