title: Ember the Dragon
description: A sitting dragon with swept-back horns, a spiny crest and a ribbed golden belly. Every part is shaped, from his toes and scalloped wings to the arrowhead on his tail.
difficulty: advanced
access: pro
published: 2026-11-09
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: cherry, B: sunflower, C: cream, D: orange }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the base up. The golden belly marks the front.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc 16 in A, sc 10 in B, sc 16 in A (42)
      Rnd 9: sc 15 in A, sc in back loop only of next 12 sts in B, sc 15 in A (42)
      Rnd 10: sc 15 in A, sc 12 in B, sc 15 in A (42)
      Rnd 11: sc 15 in A, sc in back loop only of next 12 sts in B, sc 15 in A (42)
      Rnd 12: sc 15 in A, sc 12 in B, sc 15 in A (42)
      Rnd 13: sc 15 in A, sc in back loop only of next 12 sts in B, sc 15 in A (42)
      Rnd 14: With A, [dec, sc] x 3, sc 6; with B, sc 12; with A, sc 6, [sc, dec] x 3 (36)
      Rnd 15: sc 13 in A, sc in back loop only of next 10 sts in B, sc 13 in A (36)
      Rnd 16: With A, [dec, sc] x 3, sc 4; with B, sc 10; with A, sc 4, [sc, dec] x 3 (30)
      Rnd 17: sc 11 in A, sc in back loop only of next 8 sts in B, sc 11 in A (30)
      Rnd 18: With A, [dec, sc] x 3, sc 2; with B, sc 8; with A, sc 2, [sc, dec] x 3 (24)
      Rnd 19: sc 9 in A, sc 6 in B, sc 9 in A (24)
      Rnd 20: With A, dec, sc, dec, sc 4; with B, sc 6; with A, sc 4, dec, sc, dec (20)
      Rnds 21-22: sc 7 in A, sc 6 in B, sc 7 in A (20)
  - name: Head
    rows: |
      The head is worked from the snout, with the increases of Rnds 8 and 9 on top.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: sc 9, puff, sc 4, puff, sc 9 (24)
      Rnds 6-7: sc in each st around (24)
      Rnd 8: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnd 9: sc 8, [sc, inc] x 6, sc 10 (36)
      Rnd 10: [sc 5, inc] x 6 (42)
      Rnds 11-15: sc in each st around (42)
      Rnd 16: [sc 5, dec] x 6 (36)
      Rnd 17: [sc 2, dec, sc 2] x 6 (30)
      Rnd 18: [sc 3, dec] x 6 (24)
      Rnd 19: [sc 2, dec] x 6 (18)
      Rnd 20: [sc, dec] x 6 (12)
      Rnd 21: dec x 6 (6)
    attach: { to: Body, by: side, ownRound: 13 }
    direction: [-0.15, -0.12, 1]
    details:
      - { kind: safetyEyes, sizeMm: 10, at: { round: 9, side: top, apart: 10 } }
      - { kind: embroidery, shape: smile, size: 4.5, at: { landmark: start, rise: -0.6 } }
  - name: Horn
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: sc in each st around (4)
      Rnd 3: [sc, inc] x 2 (6)
      Rnd 4: sc in each st around (6)
      Rnd 5: [sc 2, inc] x 2 (8)
      Rnds 6-7: sc in each st around (8)
    attach: { to: Head, at: { round: [14, 16], side: top, apart: 7 } }
    direction: [0.3, 1, -0.1]
    bend: { degrees: 44, toward: back }
  - name: Ear
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: sc in each st around (9)
      Rnd 5: [sc, dec] x 3 (6)
    attach: { to: Head, at: { round: [14, 15], side: top, apart: 18 } }
    shape: flattened
    cup: 0.5
    direction: [1, 0.4, -0.2]
  - name: Wing
    rows: |
      With D, ch 4.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
      Row 2: Ch 1, inc, sc, inc, turn. (5)
      Row 3: Ch 1, sc in each st across, turn. (5)
      Row 4: Ch 1, inc, sc 3, inc, turn. (7)
      Row 5: Ch 1, sc in each st across, turn. (7)
      Row 6: Ch 1, inc, sc 5, inc, turn. (9)
      Row 7: Ch 1, sc in each st across, turn. (9)
      Row 8: Ch 1, inc, sc 7, inc, turn. (11)
      Row 9: Ch 1, sc in each st across, turn. (11)
      Row 10: Ch 1, inc, sc 9, inc, turn. (13)
      Row 11: Ch 1, sc in each st across, turn. (13)
      Row 12: Ch 4 (counts as tr), hdc, sc, sl st, sc, hdc, tr, hdc, sc, sl st, sc, hdc, tr, turn. (13)
      Row 13: With A, ch 1, inc, sc 5, 3 sc in next st, sc 5, inc. (17)
    attach: { to: Body, at: { round: [16, 19], side: back, apart: 8 }, by: start }
    direction: [1, 0.45, -0.25]
    facing: front
    details:
      - { kind: embroidery, shape: bar, name: rib, size: 9, color: A, at: center }
  - name: Arm
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-8: sc in each st around (10)
      Rnd 9: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: [17, 19], side: front, apart: 12 } }
    direction: [0.15, -0.6, 1]
    details:
      - { kind: embroidery, shape: toes, name: claws, size: 1.3, color: C, at: start }
  - name: Leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With A, sc in back loop only of each st around (18)
      Rnd 5: sc in each st around (18)
      Rnd 6: sc 5, dec x 4, sc 5 (14)
      Rnds 7-8: sc in each st around (14)
      Rnd 9: [sc 3, inc, sc 3] x 2 (16)
      Rnd 10: [sc 7, inc] x 2 (18)
      Rnd 11: sc in each st around (18)
    attach: { to: Body, at: { round: [6, 10], side: front, apart: 14 } }
    direction: [0.6, 0.05, 0.9]
  - name: Tail
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnds 2-3: sc in each st around (6)
      Rnd 4: [sc 2, inc] x 2 (8)
      Rnds 5-6: sc in each st around (8)
      Rnd 7: [sc 3, inc] x 2 (10)
      Rnds 8-9: sc in each st around (10)
      Rnd 10: [sc 2, inc, sc 2] x 2 (12)
      Rnds 11-12: sc in each st around (12)
      Rnd 13: [sc 3, inc] x 3 (15)
      Rnd 14: sc in each st around (15)
      Rnd 15: [sc 2, inc, sc 2] x 3 (18)
      Rnd 16: sc in each st around (18)
      Rnd 17: [sc 5, inc] x 3 (21)
      Rnd 18: sc in each st around (21)
    attach: { to: Body, at: { round: [6, 11], side: back, offset: 5 } }
    direction: [1, -0.3, -0.15]
    bend: { degrees: 55, toward: up }
  - name: Tail tip
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: inc x 4, sc 2 (10)
      Rnd 4: [sc, inc] x 4, sc 2 (14)
      Rnd 5: dec x 7 (7)
    attach: { to: Tail, at: start }
    shape: flattened
  - name: Spine
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
    attach:
      {
        to: Head,
        at: [{ round: [12, 13], side: top }, { round: [15, 16], side: top }, { round: [18, 19], side: top }],
        sink: -0.5,
        note: Line them up edge to edge from front to back.,
      }
    shape: flattened
    facing: right
view: { background: sage, azimuth: 16, elevation: 10 }
