title: Seagrass Seahorse
description: A slender seahorse with a ridged cream belly, a trumpet snout and a tightly curled tail. Post stitches and one-sided shaping sculpt the body, and a loop lets it hang.
difficulty: advanced
access: pro
published: 2026-08-24
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: sunflower, B: cream, C: coral }
notes:
  - Carry the unused colour inside the body. The belly must stay centred, so move the start of the round on by a stitch if your work drifts.
  - The tail is wired, so this is a decoration and not a toy for a young child.
notions:
  - Pipe cleaner, 30 cm, for the tail
pieces:
  - name: Body
    rows: |
      Start at the base and work up to the neck.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-6: sc in each st around (12)
      Rnd 7: [sc 3, inc] x 3 (15)
      Rnds 8-9: sc in each st around (15)
      Rnd 10: [sc 4, inc] x 3 (18)
      Rnd 11: sc in each st around (18)
      Rnd 12: sc 6, inc x 6, sc 6 (24)
      Rnd 13: With A, sc 8; with B, [sc, inc] x 4; with A, sc 8 (28)
      Rnd 14: With A, sc 3, inc, sc 4; with B, BPsc 12; with A, sc 4, inc, sc 3 (30)
      Rnd 15: With A, sc 9; with B, [sc, inc, sc] x 4; with A, sc 9 (34)
      Rnd 16: With A, sc 4, inc, sc 4; with B, sc 16; with A, sc 4, inc, sc 4 (36)
      Rnd 17: With A, sc 10; with B, BPsc 16; with A, sc 10 (36)
      Rnds 18-19: sc 10 in A, sc 16 in B, sc 10 in A (36)
      Rnd 20: With A, sc 10; with B, BPsc 16; with A, sc 10 (36)
      Rnd 21: sc 10 in A, sc 16 in B, sc 10 in A (36)
      Rnd 22: With A, sc 10; with B, [sc, dec, sc] x 4; with A, sc 10 (32)
      Rnd 23: With A, sc 10; with B, BPsc 12; with A, sc 10 (32)
      Rnd 24: With A, sc 10; with B, [sc, dec] x 4; with A, sc 10 (28)
      Rnd 25: With A, sc 10, dec x 4, sc 10 (24)
      Rnd 26: sc 9, dec x 3, sc 9 (21)
      Rnd 27: sc 8, dec x 3, sc 7 (18)
      Rnds 28-29: sc in each st around (18)
  - name: Head
    rows: |
      Start at the tip of the snout.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: Working in back loops only, [sc 2, dec] x 3 (9)
      Rnds 4-6: sc in each st around (9)
      Rnd 7: [sc 2, inc] x 3 (12)
      Rnd 8: [sc, inc] x 6 (18)
      Rnd 9: [sc 2, inc] x 6 (24)
      Rnd 10: [sc 3, inc] x 6 (30)
      Rnd 11: [sc 4, inc] x 6 (36)
      Rnds 12-15: sc in each st around (36)
      Rnd 16: [sc 4, dec] x 6 (30)
      Rnd 17: [sc 3, dec] x 6 (24)
      Rnd 18: [sc 2, dec] x 6 (18)
      Rnd 19: [sc, dec] x 6 (12)
      Rnd 20: dec x 6 (6)
    attach: { to: Body, by: side, ownRound: 14 }
    direction: [0, -0.3, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 11, side: top, apart: 15 } }
      - { kind: blush, at: { round: 12, side: top, apart: 21 } }
      - { kind: loop, name: hanger, color: B, lengthCm: 5, at: { round: 14, side: top }, direction: up }
  - name: Tail
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnds 2-5: sc in each st around (5)
      Rnd 6: sc 4, inc (6)
      Rnds 7-10: sc in each st around (6)
      Rnd 11: [sc 2, inc] x 2 (8)
      Rnds 12-15: sc in each st around (8)
      Rnd 16: [sc 3, inc] x 2 (10)
      Rnds 17-19: sc in each st around (10)
      Rnd 20: [sc 4, inc] x 2 (12)
      Rnds 21-22: sc in each st around (12)
      Fold the pipe cleaner in half, trim it to fit and slide it in, folded end first. Stuff around it.
    attach: { to: Body, at: start, sink: 1 }
    direction: [0, -1, -0.1]
    bend: { degrees: 280, toward: front }
  - name: Crest spine
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnds 3-4: sc in each st around (6)
    attach: { to: Head, at: [{ round: 12, side: top }, { round: 15, side: top }, { round: 18, side: top }] }
    shape: flattened
    facing: right
  - name: Back fin
    rows: |
      With C, ch 7.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (6)
      Row 2: Ch 2 (does not count as a st), 2 dc in each st across, turn. (12)
      Row 3: Ch 1, [sc 2, picot] x 5, sc 2. (12)
    attach: { to: Body, at: { round: [16, 22], side: back }, by: start }
    facing: right
view: { azimuth: 72, elevation: 6, background: sky }
