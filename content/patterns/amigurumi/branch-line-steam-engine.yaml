title: Branch Line Steam Engine
description: A green tank engine with a banded boiler, a square cab, six spoked wheels and a puff of steam. Its crisp shape depends on tight stitches, card linings and careful pinning.
difficulty: advanced
access: pro
published: 2026-10-12
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: green, B: red, C: charcoal, D: mustard, E: ice }
notes:
  - Stuff the chassis and the cab only until their sides are flat. Pin every part and look from the front and from both sides before you sew.
notions:
  - Stiff card, to line the chassis and the cab
  - About 15 g more stuffing for the chassis and the cab
pieces:
  - name: Chassis
    rows: |
      Start with the footplate on top.
      With C, ch 20.
      Rnd 1: Sc in 2nd ch from hook, sc in next 17 ch, 3 sc in last ch, working along the other side of the chain, sc in next 17 ch, 2 sc in last ch (40)
      Rnd 2: inc, sc 17, inc x 3, sc 17, inc x 2 (46)
      Rnd 3: sc, inc, sc 17, [sc, inc] x 3, sc 17, [sc, inc] x 2 (52)
      Rnd 4: sc 2, inc, sc 17, [sc 2, inc] x 3, sc 17, [sc 2, inc] x 2 (58)
      Rnd 5: sc 3, inc, sc 17, [sc 3, inc] x 3, sc 17, [sc 3, inc] x 2 (64)
      Rnd 6: sc 4, inc, sc 17, [sc 4, inc] x 3, sc 17, [sc 4, inc] x 2 (70)
      Rnd 7: sc 5, inc, sc 17, [sc 5, inc] x 3, sc 17, [sc 5, inc] x 2 (76)
      Rnd 8: With B, sc in back loop only of each st around (76)
      Rnds 9-11: sc in each st around (76)
    direction: up
    facing: right
    shape: firm
  - name: Underside
    rows: |
      With C, ch 20.
      Rnd 1: Sc in 2nd ch from hook, sc in next 17 ch, 3 sc in last ch, working along the other side of the chain, sc in next 17 ch, 2 sc in last ch (40)
      Rnd 2: inc, sc 17, inc x 3, sc 17, inc x 2 (46)
      Rnd 3: sc, inc, sc 17, [sc, inc] x 3, sc 17, [sc, inc] x 2 (52)
      Rnd 4: sc 2, inc, sc 17, [sc 2, inc] x 3, sc 17, [sc 2, inc] x 2 (58)
      Rnd 5: sc 3, inc, sc 17, [sc 3, inc] x 3, sc 17, [sc 3, inc] x 2 (64)
      Rnd 6: sc 4, inc, sc 17, [sc 4, inc] x 3, sc 17, [sc 4, inc] x 2 (70)
      Rnd 7: sc 5, inc, sc 17, [sc 5, inc] x 3, sc 17, [sc 5, inc] x 2 (76)
    attach:
      {
        to: Chassis,
        at: { round: 11 },
        note: 'First line the footplate with an oval of card, add a layer of stuffing and cover it with a second oval.',
      }
    facing: right
    shape: firm
  - name: Cab
    rows: |
      Rnd 1: With C, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: With A, sc in back loop only of each st around (40)
      Rnds 7-19: sc in each st around (40)
      Line the four walls with card and stuff.
    attach:
      { to: Chassis, at: { round: 1, stitch: 16 }, sink: -2.2, note: It stands across the back end of the footplate. }
    direction: up
    shape: firm
  - name: Boiler
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: sc in back loop only of each st around (30)
      Rnds 7-8: sc in each st around (30)
      Rnd 9: With D, sc in each st around (30)
      Rnds 10-14: With A, sc in each st around (30)
      Rnd 15: With D, sc in each st around (30)
      Rnds 16-20: With A, sc in each st around (30)
      Rnd 21: With D, sc in each st around (30)
    attach: { to: Cab, at: { round: [11, 19], side: front }, note: Stitch its underside to the chassis too. }
    direction: front
    details:
      - { kind: embroidery, name: smokebox handle, shape: cross, size: 2, color: D, at: start }
  - name: Chimney
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: With D, sc in back loop only of each st around (14)
      Rnd 4: With C, [sc, dec] x 4, sc 2 (10)
      Rnds 5-8: sc in each st around (10)
    attach: { to: Boiler, at: { round: [7, 9], side: top } }
    direction: up
    details:
      - { kind: pompom, name: puff of steam, color: E, sizeCm: 2.5, at: start }
  - name: Dome
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
    attach: { to: Boiler, at: { round: [14, 17], side: top }, sink: -0.4 }
  - name: Window
    rows: |
      With E, ch 6.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (5)
      Rows 2-4: Ch 1, sc in each st across, turn. (5)
    attach: { to: Cab, by: face, at: { round: [8, 11], side: sides } }
  - name: Front window
    rows: |
      With E, ch 7.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (6)
      Row 2: Ch 1, sc in each st across. (6)
    attach: { to: Cab, by: face, at: { round: [7, 9], side: front } }
  - name: Driving wheel
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: With B, inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With C, [sc 2, inc] x 6 (24)
      Rnd 5: sc in back loop only of each st around (24)
    attach: { to: Chassis, at: { round: 10, side: sides, offset: -8 }, sink: -1.5 }
    shape: firm
    direction: right
    details:
      - { kind: embroidery, name: spokes, shape: star, size: 5, color: D, at: start }
  - name: Small wheel
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: With B, inc x 6 (12)
      Rnd 3: With C, [sc, inc] x 6 (18)
      Rnd 4: sc in back loop only of each st around (18)
    attach:
      { to: Chassis, at: [{ round: 11, side: sides, offset: 1 }, { round: 11, side: sides, offset: 8 }], sink: -1.3 }
    shape: firm
    direction: right
    details:
      - { kind: embroidery, name: spokes, shape: star, size: 3, color: D, at: start }
  - name: Buffer
    rows: |
      Rnd 1: With D, 7 sc in a magic ring (7)
      Rnd 2: sc in back loop only of each st around (7)
      Do not stuff.
    attach: { to: Chassis, at: { round: 10, side: front, apart: 6 }, sink: -0.6 }
    direction: front
view: { azimuth: 58, elevation: 14, background: peach }
