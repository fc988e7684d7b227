title: Fire Dragon Hat
description: A costume hat with a stuffed snout, fangs, curved horns, fins and a crest of spines. Staggered post stitches cover the sides in scales, and the pointed flaps cover the ears.
difficulty: advanced
access: pro
published: 2026-10-26
yarn: { weight: 4, fiber: wool }
hookMm: 4.5
fit: head child
colors: { A: teal, B: orange, C: cream, D: black, E: sunflower }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - The joins run down the back of the hat. Pin every feature in place and look at the face from the front before you sew any of them.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 4, 2 hdc in next st] 9 times, join. (54)
      Rnd 7: Ch 1, hdc in each st around, join. (54)
      Rnd 8: Ch 1, [hdc 5, 2 hdc in next st] 9 times, join. (63)
      Rnd 9: Ch 1, hdc in each st around, join. (63)
      Rnd 10: Ch 1, [hdc 6, 2 hdc in next st] 9 times, join. (72)
      Rnd 11: Ch 1, [hdc 3, FPdc around next st] 18 times, join. (72)
      Rnd 12: Ch 1, [BPhdc around next 3 sts, FPdc around next st] 18 times, join. (72)
      Rnd 13: Ch 1, [hdc, FPdc around next st, hdc 2] 18 times, join. (72)
      Rnd 14: Ch 1, [BPhdc around next st, FPdc around next st, BPhdc around next 2 sts] 18 times, join. (72)
      Rnds 15-22: Repeat Rnds 11-14. (72)
      Rnd 23: Ch 1, sc in each st around, join. (72)
  - name: Ear flap
    rows: |
      With the outside facing you, join A to Rnd 23, in the 11th stitch for the first flap and the 50th for the second. Start Row 1 in the stitch where you joined.
      Row 1: With A, ch 1, sc in next 13 sts, turn. (13)
      Row 2: Ch 1, sc, [bobble, sc] 6 times, turn. (13)
      Row 3: Ch 1, hdc2tog, hdc 9, hdc2tog, turn. (11)
      Row 4: Ch 1, sc, [bobble, sc] 5 times, turn. (11)
      Row 5: Ch 1, hdc2tog, hdc 7, hdc2tog, turn. (9)
      Row 6: With B, ch 1, hdc2tog, hdc 5, hdc2tog, turn. (7)
      Row 7: Ch 1, hdc2tog, hdc 3, hdc2tog, turn. (5)
      Row 8: Ch 1, hdc2tog, hdc, hdc2tog, turn. (3)
      Row 9: Ch 1, sc3tog. (1)
    attach: { to: Hat, at: { landmark: end, side: sides }, worked: true }
  - name: Snout
    rows: |
      With A, ch 8.
      Rnd 1: Sc in 2nd ch from hook, sc in next 5 ch, 3 sc in last ch, working along the other side of the chain, sc in next 5 ch, 2 sc in last ch. (16)
      Rnd 2: Inc, sc 5, inc 3 times, sc 5, inc twice. (22)
      Rnd 3: Sc, inc, sc 5, [sc, inc] 3 times, sc 5, [sc, inc] twice. (28)
      Rnd 4: [sc 6, inc] 4 times. (32)
      Rnds 5-7: Sc in each st around. (32)
      Rnd 8: [sc 7, inc] 4 times. (36)
      Rnd 9: Sc in each st around. (36)
    shape: stuffed
    attach: { to: Hat, at: { round: [16, 22], side: front } }
    details:
      - { kind: embroidery, name: nostrils, shape: oval, size: 1.3, color: D, at: { round: 3, side: top, apart: 6 } }
  - name: Fang
    rows: |
      Rnd 1: With C, 4 sc in a magic ring. (4)
      Rnd 2: Sc in each st around. (4)
      Rnd 3: [sc, inc] twice. (6)
    shape: firm
    attach: { to: Snout, at: { round: 5, side: bottom, apart: 7 } }
    direction: down
  - name: Eye
    rows: |
      Rnd 1: With E, 6 sc in a magic ring. (6)
      Rnd 2: 2 sc in each st around. (12)
      Rnd 3: [sc 2, inc] 4 times. (16)
      Rnds 4-5: With A, sc in each st around. (16)
    shape: stuffed
    attach: { to: Hat, at: { round: [11, 14], side: front, apart: 11 } }
    details:
      - { kind: embroidery, name: pupil, shape: eye, size: 1.7, color: D, at: start }
  - name: Horn
    rows: |
      Rnd 1: With C, 4 sc in a magic ring. (4)
      Rnd 2: [sc, inc] twice. (6)
      Rnd 3: Sc in each st around. (6)
      Rnd 4: Working in back loops only, [sc 2, inc] twice. (8)
      Rnds 5-6: Sc in each st around. (8)
      Rnd 7: Working in back loops only, [sc 3, inc] twice. (10)
      Rnds 8-9: Sc in each st around. (10)
      Rnd 10: Working in back loops only, [sc 4, inc] twice. (12)
      Rnds 11-12: Sc in each st around. (12)
    shape: stuffed
    attach: { to: Hat, at: { round: [6, 8], side: sides } }
    bend: { degrees: 50, toward: back }
  - name: Spine
    rows: |
      Rnd 1: With B, 4 sc in a magic ring. (4)
      Rnd 2: [sc, inc] twice. (6)
      Rnd 3: [sc 2, inc] twice. (8)
      Rnd 4: [sc 3, inc] twice. (10)
      Rnd 5: [sc 4, inc] twice. (12)
      Rnd 6: [sc 5, inc] twice. (14)
      Rnd 7: Sc in each st around. (14)
    shape: flattened
    attach:
      {
        to: Hat,
        at:
          [
            { round: [4, 8], side: front },
            { landmark: start },
            { round: [4, 8], side: back },
            { round: [10, 14], side: back },
            { round: [16, 21], side: back },
          ],
        note: 'Set them edge to edge in one line, like a crest.',
      }
    facing: right
  - name: Fin
    rows: |
      With B, ch 4.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
      Row 2: Ch 1, inc, sc, inc, turn. (5)
      Row 3: Ch 2, 2 dc in next st, dc 3, 2 dc in next st, turn. (7)
      Row 4: Ch 1, sc, [(dc, tr, picot, dc) in next st, sc] 3 times. (13)
    attach: { to: Hat, at: { round: 13, side: sides }, by: start }
    direction: [1, 0.4, 0]
view: { background: peach, azimuth: 22 }
