title: Sleepyhead Star Comforter
description: A first doll with a dozing face, a striped nightcap and a flat star for a body. The points of the star are easy for a young baby to catch hold of.
difficulty: easy
access: pro
published: 2026-09-14
yarn: { weight: 3, fiber: cotton-bamboo }
hookMm: 3
colors: { A: lavender, B: cream, C: caramel, D: rose, E: violet }
notes:
  - On the star, the chains at the start of a round do not count as a stitch, and each round is joined with a slip stitch in its first stitch. Choose any skin tone for C.
  - For safe sleep, keep this out of the cot for the first year, and take it away if the baby dozes off. Check every seam before each use.
pieces:
  - name: Star
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, [2 dc in next st, 3 dc in next st] 6 times, join. (30)
      Rnd 3: Ch 2, [skip 1 st, dc, 7 dc in next st, dc, skip 1 st] 6 times, join. (54)
      Rnd 4: Ch 2, [skip 1 st, dc 3, 5 dc in next st, dc 3, skip 1 st] 6 times, join. (66)
      Rnd 5: Ch 2, [skip 1 st, dc 4, 7 dc in next st, dc 4, skip 1 st] 6 times, join. (90)
      Rnd 6: Ch 2, [skip 1 st, dc 6, 5 dc in next st, dc 6, skip 1 st] 6 times, join. (102)
      Rnd 7: Ch 2, [skip 1 st, dc 7, 7 dc in next st, dc 7, skip 1 st] 6 times, join. (126)
      Rnd 8: Ch 2, [skip 1 st, dc 9, 5 dc in next st, dc 9, skip 1 st] 6 times, join. (138)
      Rnd 9: Ch 2, [skip 1 st, dc 10, 7 dc in next st, dc 10, skip 1 st] 6 times, join. (162)
      Rnd 10: With B, ch 2, [skip 1 st, dc 12, 5 dc in next st, dc 12, skip 1 st] 6 times, join. (174)
      Rnd 11: With E, ch 2, [skip 1 st, dc 13, 7 dc in next st, dc 13, skip 1 st] 6 times, join. (198)
  - name: Head
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 6, inc] x 6 (48)
      Rnds 9-16: sc in each st around (48)
      Rnd 17: [sc 6, dec] x 6 (42)
      Rnd 18: [sc 5, dec] x 6 (36)
      Rnd 19: [sc 4, dec] x 6 (30)
      Rnd 20: [sc 3, dec] x 6 (24)
      Rnd 21: [sc 2, dec] x 6 (18)
      Rnd 22: [sc, dec] x 6 (12)
      Rnd 23: dec x 6 (6)
    shape: stuffed
    attach:
      {
        to: Star,
        at: center,
        by: side,
        note: 'Stitch around a circle about 3 cm across on its underside, twice, so that it cannot wobble or pull away.',
      }
    direction: [0, 1, 0.4]
    details:
      - { kind: embroidery, shape: sleepingEye, at: { round: 13, side: front, apart: 7 } }
      - { kind: embroidery, shape: smile, size: 2, at: { round: 16, side: front } }
      - { kind: embroidery, name: cheeks, shape: oval, color: D, at: { round: 15, side: front, apart: 11 } }
  - name: Nightcap
    rows: |
      Rnd 1: With E, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-4: With B, sc in each st around (10)
      Rnd 5: With E, [sc, inc] x 5 (15)
      Rnd 6: sc in each st around (15)
      Rnd 7: With B, [sc 2, inc] x 5 (20)
      Rnd 8: sc in each st around (20)
      Rnd 9: With E, [sc 3, inc] x 5 (25)
      Rnd 10: sc in each st around (25)
      Rnd 11: With B, [sc 4, inc] x 5 (30)
      Rnd 12: sc in each st around (30)
      Rnd 13: With E, [sc 5, inc] x 5 (35)
      Rnd 14: [sc 6, inc] x 5 (40)
      Rnd 15: With B, [sc 7, inc] x 5 (45)
      Rnd 16: sc in each st around (45)
      Rnd 17: With E, [sc 8, inc] x 5 (50)
      Rnds 18-19: sc in each st around (50)
    shape: firm
    attach:
      {
        to: Head,
        at: { round: 10 },
        note: Catch every stitch of its edge so that the cap cannot come off. Bend the tip to one side and stitch the fold down.,
      }
    bend: { degrees: 55, toward: right }
view: { pose: lying, background: butter }
