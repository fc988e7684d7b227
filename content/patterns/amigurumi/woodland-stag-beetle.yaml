title: Woodland Stag Beetle
description: A specimen-case beetle with ribbed wing cases, branching antlers and six wired legs. It is worked in fine cotton, with some rounds of only four stitches.
difficulty: advanced
access: pro
published: 2026-06-22
yarn: { weight: 1, fiber: mercerised cotton }
hookMm: 2.25
colors: { A: petrol, B: charcoal, C: rust }
notes:
  - Cut a length of wire for each antler and one for each whole leg, fold the ends over and slide it in before sewing. The wire makes this a display piece and not a toy.
notions:
  - Craft wire, 1 mm thick, 70 cm
pieces:
  - name: Abdomen
    rows: |
      Start at the tail.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: sc in each st around (36)
      Rnd 8: [sc 5, inc] x 6 (42)
      Rnds 9-20: [sc 2, FPsc] x 14 (42)
      Rnd 21: [sc 5, dec] x 6 (36)
      Rnd 22: [sc 4, dec] x 6 (30)
      Rnd 23: [sc 3, dec] x 6 (24)
    direction: back
    depth: 0.65
    details:
      - {
          kind: embroidery,
          name: line between the wing cases,
          shape: [[[0, -7], [0, -4], [0, 0], [0, 4], [0, 7]]],
          color: C,
          at: { round: 13, side: top },
        }
  - name: Thorax
    rows: |
      With B, ch 7.
      Rnd 1: Sc in 2nd ch from hook, sc in next 4 ch, 3 sc in last ch, working along the other side of the chain, sc in next 4 ch, 2 sc in last ch (14)
      Rnd 2: inc, sc 4, inc x 3, sc 4, inc x 2 (20)
      Rnd 3: sc, inc, sc 4, [sc, inc] x 3, sc 4, [sc, inc] x 2 (26)
      Rnd 4: sc 2, inc, sc 4, [sc 2, inc] x 3, sc 4, [sc 2, inc] x 2 (32)
      Rnds 5-8: sc in each st around (32)
      Rnd 9: Working in back loops only, [sc 2, dec] x 8 (24)
    attach: { to: Abdomen }
    depth: 0.6
  - name: Head
    rows: |
      With B, ch 8.
      Rnd 1: Sc in 2nd ch from hook, sc in next 5 ch, 3 sc in last ch, working along the other side of the chain, sc in next 5 ch, 2 sc in last ch (16)
      Rnd 2: inc, sc 5, inc x 3, sc 5, inc x 2 (22)
      Rnds 3-5: sc in each st around (22)
      Rnd 6: [sc 3, dec] x 4, sc 2 (18)
    attach: { to: Thorax, at: start, sink: -1.3 }
    depth: 0.6
    direction: front
    details:
      - { kind: embroidery, name: eyes, shape: oval, size: 1.4, color: A, at: { round: 4, side: top, apart: 7 } }
  - name: Antler
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnds 2-3: sc in each st around (4)
      Rnd 4: sc 3, inc (5)
      Rnds 5-6: sc in each st around (5)
      Rnd 7: sc 4, inc (6)
      Rnds 8-10: sc in each st around (6)
      Rnd 11: sc 5, inc (7)
      Rnds 12-15: sc in each st around (7)
      Wire the antler instead of stuffing it.
    attach: { to: Head, at: { round: 2, side: sides } }
    direction: [0.7, 0.2, 1]
    bend: { degrees: 100, toward: left }
  - name: Tine
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnds 2-3: sc in each st around (4)
      Do not stuff.
    attach: { to: Antler, at: [{ round: 5, side: left }, { round: 9, side: left }] }
    direction: [-1, 0, 0.1]
  - name: Front leg
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnds 2-6: sc in each st around (4)
      Rnd 7: [sc, inc] x 2 (6)
      Rnds 8-13: sc in each st around (6)
      Wire the leg instead of stuffing it.
    attach: { to: Thorax, at: { round: 6, side: sides } }
    direction: [1, -0.25, 0.1]
    bend: { degrees: 75, toward: front }
  - name: Thigh
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnds 2-7: sc in each st around (6)
      Do not stuff.
    attach: { to: Abdomen, at: [{ round: 20, side: sides }, { round: 12, side: sides }] }
    direction: [1, 0, -0.1]
  - name: Shin
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: sc in each st around (4)
      Rnd 3: With B, sc 3, inc (5)
      Rnds 4-9: sc in each st around (5)
      Do not stuff. The wire runs on from the thigh into the shin.
    attach:
      {
        to: Thigh,
        at: start,
        note: 'First push a wire through each thigh and on into its shin, and bend it at the knee.',
      }
    direction: [0.6, -0.5, -1]
view: { azimuth: 155, elevation: 58, background: butter }
