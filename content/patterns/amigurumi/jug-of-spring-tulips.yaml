title: Jug of Spring Tulips
description: Three tulips and their long leaves stand in a striped country jug. The stems are wired, so you can tilt each flower as you like.
difficulty: intermediate
access: pro
week: 10
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: white, B: denim, C: green, D: rose, E: sunflower }
notes:
  - Trim each wire to reach from the tip of its stem to the bottom of the jug, and fold over both ends. The wires and pellets make this an ornament and not a toy.
notions:
  - 3 florist's wires, each 15 cm long
  - Small bag of weighting pellets for the jug
pieces:
  - name: Jug
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: sc in back loop only of each st around (30)
      Rnd 7: [sc 4, inc] x 6 (36)
      Rnd 8: With A, [sc 5, inc] x 6 (42)
      Rnd 9: sc in each st around (42)
      Rnds 10-11: With B, sc in each st around (42)
      Rnds 12-13: With A, sc in each st around (42)
      Rnd 14: With B, [sc 5, dec] x 6 (36)
      Rnd 15: sc in each st around (36)
      Rnd 16: With A, [sc 4, dec] x 6 (30)
      Rnd 17: sc in each st around (30)
      Rnds 18-19: With B, sc in each st around (30)
      Put the bag of pellets in the base, and stuff over it as the top closes.
      Rnd 20: With C, working in back loops only, [sc 3, dec] x 6 (24)
      Rnd 21: [sc 2, dec] x 6 (18)
      Rnd 22: [sc, dec] x 6 (12)
      Rnd 23: dec x 6 (6)
    direction: down
  - name: Lip
    rows: |
      Hold the jug upright and join A to a free loop of Rnd 19.
      Rnd 1: Working in the front loops of Rnd 19, ch 1, sc 21, hdc, 3 dc in next st, hdc, sc 6, join. (32)
    attach: { to: Jug, at: { round: 19 }, worked: true }
  - name: Handle
    rows: |
      With B, ch 17.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (16)
      Row 2: Ch 1, sc in each st across. (16)
    attach: { to: Jug, by: ends, at: { round: [9, 18], side: right }, note: The handle goes opposite the spout. }
  - name: Outer stem
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnds 2-12: sc in each st around (5)
      Do not stuff. Slide a wire in, and push its free end down into the jug when you attach the stem.
    attach: { to: Jug, at: { round: 22, side: sides } }
    direction: [1, 1, 0]
    bend: { degrees: 40, toward: up }
  - name: Centre stem
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnds 2-16: sc in each st around (5)
      Do not stuff. Wire it like the others.
    attach: { to: Jug, at: end }
  - name: Pink petal
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnds 4-7: sc in each st around (12)
      Rnd 8: [sc 2, dec] x 3 (9)
      Rnd 9: [sc, dec] x 3 (6)
    attach:
      {
        to: Outer stem,
        at: { round: 2, around: 4 },
        note: Catch the edges of neighbouring petals together to form a cup.,
      }
    shape: flattened
    cup: -0.6
    direction: [0, 1, 1.7]
    bend: { degrees: 85, toward: back }
  - name: Yellow petal
    rows: |
      Rnd 1: With E, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnds 4-8: sc in each st around (12)
      Rnd 9: [sc 2, dec] x 3 (9)
      Rnd 10: [sc, dec] x 3 (6)
    attach: { to: Centre stem, at: { round: 2, around: 4 }, note: Join their edges in the same way. }
    shape: flattened
    cup: -0.6
    direction: [0, 1, 1.7]
    bend: { degrees: 85, toward: back }
  - name: Leaf
    rows: |
      With C, ch 14.
      Rnd 1: Sc in 2nd ch from hook, hdc in next 2 ch, dc in next 6 ch, hdc in next 2 ch, sc in next ch, 3 sc in last ch, working along the other side of the chain, sc in next ch, hdc in next 2 ch, dc in next 6 ch, hdc in next 2 ch, sc in last ch (27)
    attach: { to: Jug, at: { round: 21, side: sides }, by: edge }
    shape: flat
    direction: [1, 1, 0.5]
    bend: { degrees: 35, toward: right }
view: { elevation: 12, background: peach }
