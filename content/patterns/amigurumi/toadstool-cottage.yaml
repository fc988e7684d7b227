title: Toadstool Cottage
description: A spotted toadstool with an arched door and two lit windows in its stout stalk. Ribbed gills hide under the cap, and a frill of grass grows around the base.
difficulty: easy
access: pro
published: 2026-09-21
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: cream, B: red, C: toffee, D: butter, E: moss }
notions:
  - Circle of stiff card for the base
pieces:
  - name: Stalk
    rows: |
      Rnd 1: With E, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 4, inc] x 7 (42)
      Rnd 7: With A, sc in back loop only of each st around (42)
      Rnds 8-12: sc in each st around (42)
      Rnd 13: [sc 5, dec] x 6 (36)
      Rnds 14-16: sc in each st around (36)
      Rnd 17: [sc 4, dec] x 6 (30)
      Rnds 18-20: sc in each st around (30)
      Lay the card in the base and stuff firmly.
  - name: Grass
    rows: |
      Hold the stalk with its base towards you and join E to any free loop of Rnd 6.
      Rnd 1: Working in the front loops of Rnd 6, ch 1, [hdc, 2 dc in next st] x 21, join. (63)
    attach: { to: Stalk, at: { round: 6 }, worked: true }
  - name: Cap
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 5, inc] x 4 (28)
      Rnd 6: [sc 6, inc] x 4 (32)
      Rnd 7: [sc 7, inc] x 4 (36)
      Rnd 8: [sc 8, inc] x 4 (40)
      Rnd 9: [sc 9, inc] x 4 (44)
      Rnd 10: [sc 10, inc] x 4 (48)
      Rnd 11: [sc 7, inc] x 6 (54)
      Rnd 12: [sc 8, inc] x 6 (60)
      Rnds 13-14: sc in each st around (60)
      Rnd 15: With A, working in back loops only, [sc 4, dec] x 10 (50)
      Rnd 16: [FPsc, sc, FPsc, dec] x 10 (40)
      Rnd 17: [FPsc, sc, dec] x 10 (30)
    attach: { to: Stalk }
  - name: Spot
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
    attach: { to: Cap, by: face, at: [{ round: 5, around: 3, offset: 2 }, { round: 11, around: 7 }] }
    shape: flat
  - name: Door
    rows: |
      With C, ch 6.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (5)
      Rows 2-5: Ch 1, sc in each st across, turn. (5)
      Row 6: Ch 1, dec, sc, dec. (3)
    attach: { to: Stalk, by: face, at: { round: [8, 13], side: front } }
    details:
      - { kind: embroidery, name: handle, shape: knot, color: D, at: { row: 3, offset: 1 } }
  - name: Window
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: With C, inc x 4, sc 2 (10)
    attach: { to: Stalk, by: face, at: { round: 15, side: front, apart: 11 } }
    shape: flat
    details:
      - {
          kind: embroidery,
          name: window bars,
          shape: [[[-1, 0], [1, 0]], [[0, -1], [0, 1]]],
          color: C,
          at: start,
          note: One upright bar and one across divide the window into four panes.,
        }
view: { elevation: 8, azimuth: 14, background: sage }
