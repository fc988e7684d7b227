title: Top Hat Snowman
description: A two-ball snowman with a carrot nose, twig arms, a red scarf and a tall hat. His head and body are worked in one piece, so he cannot wobble at the neck.
difficulty: easy
access: pro
published: 2026-12-07
yarn: { weight: 4, fiber: wool blend }
hookMm: 3.5
colors: { A: white, B: charcoal, C: red, D: orange, E: chestnut }
pieces:
  - name: Snowman
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnds 7-12: sc in each st around (36)
      Rnd 13: [sc 4, dec] x 6 (30)
      Rnd 14: [sc 3, dec] x 6 (24)
      Rnd 15: sc in each st around (24)
      Stuff the head firmly.
      Rnd 16: [sc 3, inc] x 6 (30)
      Rnd 17: [sc 4, inc] x 6 (36)
      Rnd 18: [sc 5, inc] x 6 (42)
      Rnd 19: [sc 6, inc] x 6 (48)
      Rnds 20-26: sc in each st around (48)
      Rnd 27: [sc 6, dec] x 6 (42)
      Rnd 28: [sc 5, dec] x 6 (36)
      Rnd 29: [sc 2, dec] x 9 (27)
      Rnd 30: [sc, dec] x 9 (18)
      Stuff the neck and body firmly.
      Rnd 31: dec x 9 (9)
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 8, side: front, apart: 5 } }
      - { kind: embroidery, shape: smile, size: 3, color: B, at: { round: 12, side: front } }
      - { kind: blush, at: { round: 11, side: front, apart: 8 } }
      - {
          kind: embroidery,
          name: coal buttons,
          shape: oval,
          size: 1.2,
          color: B,
          at: [{ round: 19, side: front }, { round: 22, side: front }, { round: 25, side: front }],
        }
  - name: Hat
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: sc in back loop only of each st around (21)
      Rnds 5-7: sc in each st around (21)
      Rnd 8: With C, sc in each st around (21)
      Rnd 9: With B, working in front loops only, [sc 2, inc] x 7 (28)
      Rnd 10: [sc 3, inc] x 7 (35)
      Rnd 11: [sc 4, inc] x 7 (42)
    attach:
      {
        to: Snowman,
        at: { round: 3 },
        sink: -0.6,
        note: 'Stitch through Rnd 8 of the hat, so that the brim stays free.',
      }
    shape: firm
    direction: [0.15, 1, 0]
  - name: Nose
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: sc in each st around (4)
      Rnd 3: sc 3, inc (5)
      Rnd 4: sc 4, inc (6)
    attach: { to: Snowman, at: { round: 10, side: front } }
  - name: Scarf
    rows: |
      With C, ch 31.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (30)
      Row 2: Ch 1, sc in each st across. (30)
    attach:
      {
        to: Snowman,
        by: face,
        at: { round: 15, side: front },
        sink: -0.4,
        note: 'Sew it on all the way round the neck, with its ends meeting at the back.',
      }
  - name: Scarf end
    rows: |
      With C, ch 4.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
      Rows 2-4: Ch 1, sc in each st across, turn. (3)
      Row 5: With A, ch 1, sc in each st across, turn. (3)
      Row 6: With C, ch 1, sc in each st across, turn. (3)
      Row 7: With A, ch 1, sc in each st across, turn. (3)
      Row 8: With C, ch 1, sc in each st across. (3)
    attach: { to: Snowman, by: face, at: { round: [16, 22], side: front, offset: 5 } }
  - name: Arm
    rows: |
      Rnd 1: With E, 5 sc in a magic ring (5)
      Rnds 2-7: sc in each st around (5)
      Do not stuff.
    attach: { to: Snowman, at: { round: 19, side: sides } }
    direction: [1, 0.6, 0.1]
    details:
      - { kind: tuft, name: twig fingers, color: E, lengthCm: 1, at: start }
view: { elevation: 8, azimuth: 14, background: sky }
