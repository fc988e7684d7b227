title: Charleston Bow Cloche
description: A deep, bell-shaped cloche in the style of the 1920s, with a dark band and a flat bow. The small brim flares over the face and stays close at the nape.
difficulty: easy
access: pro
published: 2026-03-30
yarn: { weight: 3, fiber: wool }
hookMm: 4
fit: head woman
colors: { A: rose, B: charcoal }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - The join is the centre back. Most of the brim's increases lie opposite it, at the front.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 7 sc in a magic ring, join. (7)
      Rnd 2: Ch 1, 2 sc in each st around, join. (14)
      Rnd 3: Ch 1, [sc, inc] 7 times, join. (21)
      Rnd 4: Ch 1, [sc, inc, sc] 7 times, join. (28)
      Rnd 5: Ch 1, [sc 3, inc] 7 times, join. (35)
      Rnd 6: Ch 1, [sc 2, inc, sc 2] 7 times, join. (42)
      Rnd 7: Ch 1, [sc 5, inc] 7 times, join. (49)
      Rnd 8: Ch 1, [sc 3, inc, sc 3] 7 times, join. (56)
      Rnd 9: Ch 1, sc in each st around, join. (56)
      Rnd 10: Ch 1, [sc 7, inc] 7 times, join. (63)
      Rnd 11: Ch 1, [sc 4, inc, sc 4] 7 times, join. (70)
      Rnd 12: Ch 1, sc in each st around, join. (70)
      Rnd 13: Ch 1, [sc 9, inc] 7 times, join. (77)
      Rnd 14: Ch 1, sc in each st around, join. (77)
      Rnd 15: Ch 1, [sc 5, inc, sc 5] 7 times, join. (84)
      Rnd 16: Ch 1, sc in each st around, join. (84)
      Rnd 17: Ch 1, [sc 11, inc] 7 times, join. (91)
      Rnds 18-28: Ch 1, sc in each st around, join. (91)
      Rnds 29-34: With B, ch 1, sc in each st around, join. (91)
      Rnd 35: With A, ch 1, sc in each st around, join. (91)
      Rnd 36: Ch 1, sc 18, [sc 3, inc, sc 3] 8 times, sc 17, join. (99)
      Rnd 37: Ch 1, sc in each st around, join. (99)
      Rnd 38: Ch 1, sc 14, [sc 7, inc] 8 times, sc 21, join. (107)
      Rnd 39: Ch 1, sc in each st around, join. (107)
      Rnd 40: Ch 1, sc 18, [sc 4, inc, sc 4] 8 times, sc 17, join. (115)
      Rnd 41: Ch 1, [sc 22, inc] 5 times, join. (120)
      Rnds 42-43: Ch 1, sc in each st around, join. (120)
  - name: Bow
    rows: |
      With B, ch 19.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (18)
      Rows 2-7: Ch 1, hdc in each st across, turn. (18)
    pinch: true
    attach:
      {
        to: Hat,
        at: { round: [29, 33], side: front, offset: 14 },
        by: face,
        sink: -0.6,
        note: 'Sew it on through its bound middle, and catch each corner with a stitch.',
      }
view: { background: cream, azimuth: 35 }
