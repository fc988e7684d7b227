title: Dormouse Baby Slippers
description: A pair of sleepy mice with round ears and pink noses on the toes. A snug ribbed sock is crocheted into each one to keep it on a kicking foot.
difficulty: easy
access: pro
published: 2026-10-26
yarn: { weight: 3, fiber: merino wool }
hookMm: 3.5
colors: { A: silver, B: pink, C: cream }
fit: foot 6-9 months
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Where a round says join, sl st in its first stitch.
  - These are for babies who are not yet walking, as the soles have no grip.
pieces:
  - name: Slipper
    rows: |
      With B, ch 14.
      Rnd 1: Hdc in 2nd ch from hook, hdc in next 11 ch, 4 hdc in last ch, working along the other side of the chain, hdc in next 11 ch, 3 hdc in last ch, join. (30)
      Rnd 2: Ch 1, 2 hdc in next st, hdc 11, 2 hdc in each of next 4 sts, hdc 11, 2 hdc in each of next 3 sts, join. (38)
      Rnd 3: Ch 1, hdc, 2 hdc in next st, hdc 11, [hdc, 2 hdc in next st] 4 times, hdc 11, [hdc, 2 hdc in next st] 3 times, join. (46)
      Rnd 4: Ch 1, sc 14, [sc, inc, sc] 4 times, sc 14, [inc, sc 2] twice, join. (52)
      Rnd 5: With A, ch 1, hdc in back loop only of each st around, join. (52)
      Rnds 6-7: Ch 1, hdc in each st around, join. (52)
      Rnd 8: Ch 1, sc 14, dec 8 times, sc 22, join. (44)
      Rnd 9: Ch 1, sc 12, hdc2tog 6 times, sc 20, join. (38)
      Rnd 10: Ch 1, sc 9, hdc2tog 6 times, sc 17, join. (32)
      Rnd 11: Ch 1, sc 8, dec 4 times, sc 16, join. (28)
      Rnd 12: With C, ch 2, dc in each st around, join. (28)
      Rnds 13-16: Ch 2, [FPdc around next st, BPdc around next st] 14 times, join. (28)
    details:
      - { kind: embroidery, name: nose, shape: oval, size: 2, color: B, at: { round: 7, side: front } }
      - { kind: embroidery, shape: sleepingEye, size: 2, at: { round: 8, side: front, apart: 5 } }
  - name: Ear
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: With A, [sc, inc] x 7 (21)
    cup: 0.4
    attach:
      {
        to: Slipper,
        by: edge,
        at: { round: 10, side: front, apart: 7 },
        note: 'Sew each on twice, along about four stitches of its edge, curving the seam so that the ear cups. Check the ears before every wear.',
      }
    direction: [0.5, 1, 0.1]
view: { azimuth: 18, elevation: 22, background: lilac }
