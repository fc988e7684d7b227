title: Regatta Raffia Boater
description: A crisp straw boater with a flat top, straight sides and a level brim. Its striped ribbon is crocheted as part of the hat.
difficulty: easy
access: pro
published: 2026-06-15
yarn: { weight: 4, fiber: paper raffia }
hookMm: 4
fit: head woman
colors: { A: sand, B: navy, C: red }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Raffia does not stretch, so try the hat on after Rnd 24. For a head of 56 cm or more, use a 4.5 mm hook. Keep your stitches tight, as that is what holds the brim out.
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
      Rnd 9: Ch 1, [sc 7, inc] 7 times, join. (63)
      Rnd 10: Ch 1, [sc 4, inc, sc 4] 7 times, join. (70)
      Rnd 11: Ch 1, [sc 9, inc] 7 times, join. (77)
      Rnd 12: Ch 1, [sc 5, inc, sc 5] 7 times, join. (84)
      Rnd 13: Ch 1, [sc 11, inc] 7 times, join. (91)
      Rnd 14: Ch 1, BPsc around each st around, join. (91)
      Rnds 15-24: Ch 1, sc in each st around, join. (91)
      Rnds 25-26: With B, ch 1, sc in each st around, join. (91)
      Rnds 27-28: With C, ch 1, sc in each st around, join. (91)
      Rnds 29-30: With B, ch 1, sc in each st around, join. (91)
      Rnd 31: With A, ch 1, sc in each st around, join. (91)
      Rnd 32: Ch 1, working in front loops only, [sc 6, inc, sc 6] 7 times, join. (98)
      Rnd 33: Ch 1, [sc 13, inc] 7 times, join. (105)
      Rnd 34: Ch 1, [sc 7, inc, sc 7] 7 times, join. (112)
      Rnd 35: Ch 1, [sc 15, inc] 7 times, join. (119)
      Rnd 36: Ch 1, [sc 8, inc, sc 8] 7 times, join. (126)
      Rnd 37: Ch 1, [sc 17, inc] 7 times, join. (133)
      Rnd 38: Ch 1, [sc 9, inc, sc 9] 7 times, join. (140)
      Rnd 39: Ch 1, [sc 19, inc] 7 times, join. (147)
      Rnd 40: Ch 1, [sc 10, inc, sc 10] 7 times, join. (154)
      Rnd 41: Ch 1, [sc 21, inc] 7 times, join. (161)
    shape: firm
finishing:
  - Lay a damp cloth over the top and then the brim, press each flat with a cool iron, and leave the hat to dry on a table.
view: { background: sage, elevation: 22 }
