title: Deep Sea Submarine
description: A round-nosed submarine with three portholes along each side and a propeller at the stern. Its periscope peers forwards from the top of the tower.
difficulty: easy
access: pro
week: 2
yarn: { weight: 5, fiber: acrylic }
hookMm: 4.5
colors: { A: orange, B: petrol, C: ice, D: silver }
pieces:
  - name: Hull
    rows: |
      Start at the nose.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 5, inc] x 3 (21)
      Rnd 5: [sc 6, inc] x 3 (24)
      Rnd 6: [sc 7, inc] x 3 (27)
      Rnd 7: With A, [sc 8, inc] x 3 (30)
      Rnd 8: sc in each st around (30)
      Rnd 9: [sc 9, inc] x 3 (33)
      Rnd 10: [sc 10, inc] x 3 (36)
      Rnds 11-24: sc in each st around (36)
      Rnd 25: [sc 4, dec] x 6 (30)
      Rnd 26: sc in each st around (30)
      Rnd 27: [sc 4, dec] x 5 (25)
      Rnd 28: sc in each st around (25)
      Rnd 29: With B, [sc 3, dec] x 5 (20)
      Rnd 30: sc in each st around (20)
      Rnd 31: [sc 2, dec] x 5 (15)
      Rnd 32: [sc, dec] x 5 (10)
      Rnds 33-34: sc in each st around (10)
      Rnd 35: dec x 5 (5)
    direction: front
  - name: Tower
    rows: |
      With B, ch 4.
      Rnd 1: Sc in 2nd ch from hook, sc in next ch, 3 sc in last ch, working along the other side of the chain, sc in next ch, 2 sc in last ch (8)
      Rnd 2: inc, sc, inc x 3, sc, inc x 2 (14)
      Rnd 3: sc, inc, sc, [sc, inc] x 3, sc, [sc, inc] x 2 (20)
      Rnd 4: With A, sc in back loop only of each st around (20)
      Rnds 5-8: sc in each st around (20)
    attach: { to: Hull, at: { round: [13, 20], side: top }, note: 'Its long sides run along the hull.' }
    facing: right
  - name: Periscope
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnd 2: With D, sc in back loop only of each st around (7)
      Rnds 3-11: sc in each st around (7)
    attach: { to: Tower, at: start, note: Run the yarn up the front of the tube and pull it to hold the bend. }
    bend: { degrees: 100, toward: front }
    direction: [0, 1, -0.15]
  - name: Porthole
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: With B, inc x 6 (12)
    attach:
      { to: Hull, by: face, at: [{ round: 10, side: sides }, { round: 16, side: sides }, { round: 22, side: sides }] }
  - name: Propeller blade
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 4, sc 2 (10)
      Rnds 3-4: sc in each st around (10)
      Rnd 5: [sc, dec] x 3, sc (7)
      Rnd 6: dec x 3, sc (4)
      Rnd 7: sc in each st around (4)
    attach: { to: Hull, at: { round: 34, side: top, around: 4 } }
    shape: flattened
    facing: [1, 0, 0.6]
view: { azimuth: 78, elevation: 10, background: sky }
