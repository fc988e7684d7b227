title: Woolly Sheep Loop Stitch Handbag
description: A child's handbag with a shaggy fleece of loop stitches, a sleepy face and floppy ears. Thick yarn makes it grow in an afternoon or two.
difficulty: easy
access: pro
published: 2026-03-30
yarn: { weight: 6, fiber: wool-blend }
hookMm: 7
colors: { A: white, B: caramel, C: rose }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - Loops form on the side that faces away from you. Turn the bag so that they are on the outside before you sew anything to it.
pieces:
  - name: Bag
    rows: |
      With A, ch 15.
      Rnd 1: Sc in 2nd ch from hook, sc in next 12 ch, 3 sc in last ch, working along the other side of the chain, sc in next 12 ch, 2 sc in last ch, join. (30)
      Rnd 2: Ch 1, inc, sc 12, inc 3 times, sc 12, inc twice, join. (36)
      Rnd 3: Ch 1, sc, inc, sc 12, [sc, inc] 3 times, sc 12, [sc, inc] twice, join. (42)
      Rnd 4: Ch 1, sc 2, inc, sc 12, [sc 2, inc] 3 times, sc 12, [sc 2, inc] twice, join. (48)
      Rnd 5: Ch 1, [sc 7, inc] 6 times, join. (54)
      Rnd 6: Ch 1, loop st in each st around, join. (54)
      Rnd 7: Ch 1, sc in each st around, join. (54)
      Rnds 8-19: Repeat Rnds 6-7. (54)
      Rnd 20: Ch 1, [sc 7, dec] 6 times, join. (48)
      Rnd 21: Ch 1, sc in each st around, join. (48)
  - name: Face
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: [sc 4, inc] x 3 (18)
      Rnd 5: [sc 8, inc] x 2 (20)
      Rnds 6-9: sc in each st around (20)
      Rnd 10: [sc 3, dec] x 4 (16)
      Rnd 11: dec x 8 (8)
    shape: stuffed
    depth: 0.7
    direction: down
    attach: { to: Bag, by: side, at: { round: 13, side: front }, sink: -1 }
    details:
      - { kind: embroidery, name: eyes, shape: sleepingEye, size: 1.4, at: { round: 7, apart: 3 } }
      - { kind: embroidery, name: nose, shape: vee, size: 1.2, at: { round: 5, side: front } }
  - name: Ear
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnds 3-5: sc in each st around (6)
      Rnd 6: [sc, dec] x 2 (4)
    shape: flattened
    direction: [1, -0.35, 0.35]
    attach: { to: Face, at: { round: 9, side: sides } }
  - name: Handle
    rows: |
      With C, ch 31.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (30)
      Row 2: Ch 1, sc in each st across. (30)
    attach: { to: Bag, by: ends, at: [{ round: 21, side: front, apart: 11 }, { round: 21, side: back, apart: 11 }] }
view: { azimuth: 10, background: sage }
