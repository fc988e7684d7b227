title: Snappy Dragon Mittens
description: Children’s mittens with a striped cuff and a crest of spikes down the outer edge. The thumb is the lower jaw, so each hand becomes a puppet.
difficulty: easy
access: pro
week: 3
yarn: { weight: 4, fiber: acrylic }
hookMm: 4.5
colors: { A: green, B: forest, C: orange, D: white }
fit: hand child 6-8 years
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Where a round says join, sl st in its first stitch.
pieces:
  - name: Mitten
    rows: |
      With B, ch 24 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (24)
      Rnd 2: With A, ch 1, hdc in back loop only of each st around, join. (24)
      Rnd 3: With B, ch 1, hdc in back loop only of each st around, join. (24)
      Rnds 4-5: Repeat Rnds 2-3. (24)
      Rnd 6: With A, ch 1, hdc 11, 2 hdc in each of next 2 sts, hdc 11, join. (26)
      Rnd 7: Ch 1, hdc in each st around, join. (26)
      Rnd 8: Ch 1, hdc 12, 2 hdc in each of next 2 sts, hdc 12, join. (28)
      Rnd 9: Ch 1, hdc 13, 2 hdc in each of next 2 sts, hdc 13, join. (30)
      Rnd 10: Ch 1, hdc in each st around, join. (30)
      Rnd 11: Ch 1, hdc 12, ch 2, skip 6 sts, hdc 12, join. (24 hdc, 2 ch)
      Rnd 12: Ch 1, hdc in each st and ch around, join. (26)
      Rnds 13-19: Ch 1, hdc in each st around, join. (26)
      Rnd 20: Ch 1, [hdc2tog, hdc 9, hdc2tog] twice, join. (22)
      Rnd 21: Ch 1, [hdc2tog, hdc 7, hdc2tog] twice, join. (18)
      Rnd 22: Ch 1, hdc2tog 9 times, join. (9)
    depth: 0.35
    details:
      - { kind: embroidery, name: nostril, shape: knot, size: 1, color: B, at: { round: 20, offset: 1.5 } }
      - {
          kind: embroidery,
          name: zigzag of teeth,
          shape: [[[0, -3], [1.5, -2], [0, -1], [1.5, 0], [0, 1], [1.5, 2], [0, 3]]],
          color: D,
          at: { round: 17, offset: -4.5 },
          note: 'Keep the teeth beside the thumb edge, and mirror the face on the second mitten.',
        }
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 6 skipped sts, work 4 sc evenly along the chain, join. (10)
      Rnds 2-5: Ch 1, hdc in each st around, join. (10)
      Rnd 6: Ch 1, hdc2tog 5 times, join. (5)
    attach: { to: Mitten, at: opening, worked: true }
  - name: Spike
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [inc, sc] x 2 (6)
      Rnd 3: [inc, sc 2] x 2 (8)
    shape: flattened
    attach:
      {
        to: Mitten,
        at:
          [
            { round: 7, side: right },
            { round: 10, side: right },
            { round: 13, side: right },
            { round: 16, side: right },
          ],
        note: The spikes run along the edge opposite the thumb on both mittens.,
      }
  - name: Eye
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
    attach:
      {
        to: Mitten,
        by: face,
        at: { round: 14, offset: 1.5 },
        note: 'Lay the pair with their thumbs facing each other first, so that you get a left and a right.',
      }
    details:
      - { kind: embroidery, name: pupil, shape: oval, size: 1.6, at: start }
view: { background: sky }
