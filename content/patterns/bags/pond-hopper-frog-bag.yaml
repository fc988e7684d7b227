title: Pond Hopper Frog Bag
description: A round-bellied frog with a wide smile, two pop-up eyes and little flat feet. Its open top and shoulder strap suit a child who collects conkers and pebbles.
difficulty: easy
access: free
published: 2026-04-20
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: green, B: white, C: lemon, D: black, E: pink }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - The bag is for children over three. Take it off before they climb or sleep.
pieces:
  - name: Bag
    rows: |
      With C, ch 15.
      Rnd 1: Sc in 2nd ch from hook, sc in next 12 ch, 3 sc in last ch, working along the other side of the chain, sc in next 12 ch, 2 sc in last ch, join. (30)
      Rnd 2: Ch 1, inc, sc 12, inc 3 times, sc 12, inc twice, join. (36)
      Rnd 3: Ch 1, sc, inc, sc 12, [sc, inc] 3 times, sc 12, [sc, inc] twice, join. (42)
      Rnd 4: Ch 1, sc 2, inc, sc 12, [sc 2, inc] 3 times, sc 12, [sc 2, inc] twice, join. (48)
      Rnd 5: Ch 1, sc 3, inc, sc 12, [sc 3, inc] 3 times, sc 12, [sc 3, inc] twice, join. (54)
      Rnd 6: Ch 1, sc 4, inc, sc 12, [sc 4, inc] 3 times, sc 12, [sc 4, inc] twice, join. (60)
      Rnd 7: Ch 1, [sc 9, inc] 6 times, join. (66)
      Rnd 8: Ch 1, [sc 10, inc] 6 times, join. (72)
      Rnds 9-12: Ch 1, sc in each st around, join. (72)
      Rnds 13-23: With A, ch 1, sc in each st around, join. (72)
      Rnd 24: Ch 1, [sc 10, dec] 6 times, join. (66)
      Rnd 25: Ch 1, sc in each st around, join. (66)
      Rnd 26: Ch 1, [sc 9, dec] 6 times, join. (60)
      Rnd 27: Ch 1, sc in each st around, join. (60)
    depth: 0.5
    details:
      - { kind: embroidery, name: mouth, shape: smile, size: 10, color: D, at: { round: 18, side: front } }
      - { kind: embroidery, name: cheeks, shape: oval, size: 2.4, color: E, at: { round: 19, apart: 16 } }
  - name: Eye
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With A, [sc 5, inc] x 3 (21)
      Rnds 5-6: sc in each st around (21)
      Rnd 7: [sc, dec] x 7 (14)
      Rnd 8: dec x 7 (7)
    shape: stuffed
    direction: front
    attach: { to: Bag, by: side, at: { round: 27, apart: 14 }, sink: 1 }
    details:
      - { kind: embroidery, name: pupil, shape: eye, size: 2, color: D, at: start }
  - name: Foot
    plural: Feet
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
      Rnd 5: [sc, dec] x 4 (8)
      Rnds 6-7: sc in each st around (8)
    shape: flattened
    direction: [0.8, -0.3, 0.8]
    attach: { to: Bag, at: { round: 10, apart: 16 } }
    details:
      - { kind: embroidery, name: toes, shape: toes, color: D, at: { round: 2, side: top } }
  - name: Strap
    rows: |
      With A, ch 101.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (100)
      Row 2: Ch 1, sc in each st across. (100)
    attach: { to: Bag, by: ends, at: { round: 26, side: sides } }
view: { azimuth: 8, background: blush }
