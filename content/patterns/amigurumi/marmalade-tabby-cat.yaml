title: Marmalade the Sitting Tabby
description: A ginger cat who sits up straight with her white paws together and her ringed tail curled beside her. The stripes and white bib are crocheted into the body.
difficulty: intermediate
access: free
published: 2026-03-09
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: apricot, B: rust, C: white, D: rose }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - The white bib marks the front of the body, and the face goes on one long side of the oval head.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-9: sc in each st around (42)
      Rnd 10: With B, sc in each st around (42)
      Rnds 11-12: With A, sc in each st around (42)
      Rnd 13: sc 18 in B, sc 6 in C, sc 18 in B (42)
      Rnd 14: sc 17 in A, sc 8 in C, sc 17 in A (42)
      Rnd 15: sc 16 in A, sc 10 in C, sc 16 in A (42)
      Rnd 16: With B, [dec, sc] x 3, sc 7; with C, sc 10; with B, sc 7, [sc, dec] x 3 (36)
      Rnds 17-18: sc 13 in A, sc 10 in C, sc 13 in A (36)
      Rnd 19: With B, [dec, sc] x 3, sc 4; with C, sc 10; with B, sc 4, [sc, dec] x 3 (30)
      Rnds 20-21: sc 10 in A, sc 10 in C, sc 10 in A (30)
      Rnd 22: With B, [dec, sc] x 3, sc; with C, sc 10; with B, sc, [sc, dec] x 3 (24)
      Rnds 23-24: sc 7 in A, sc 10 in C, sc 7 in A (24)
  - name: Head
    rows: |
      With A, ch 7.
      Rnd 1: Sc in 2nd ch from hook, sc in next 4 ch, 3 sc in last ch, working along the other side of the chain, sc in next 4 ch, 2 sc in last ch (14)
      Rnd 2: inc, sc 4, inc x 3, sc 4, inc x 2 (20)
      Rnd 3: sc, inc, sc 4, [sc, inc] x 3, sc 4, [sc, inc] x 2 (26)
      Rnd 4: sc 2, inc, sc 4, [sc 2, inc] x 3, sc 4, [sc 2, inc] x 2 (32)
      Rnd 5: sc 3, inc, sc 4, [sc 3, inc] x 3, sc 4, [sc 3, inc] x 2 (38)
      Rnd 6: sc 4, inc, sc 4, [sc 4, inc] x 3, sc 4, [sc 4, inc] x 2 (44)
      Rnds 7-10: sc in each st around (44)
      Rnd 11: [sc 10, inc x 2, sc 10] x 2 (48)
      Rnds 12-15: sc in each st around (48)
      Rnd 16: [sc 3, dec, sc 3] x 6 (42)
      Rnd 17: [sc 5, dec] x 6 (36)
      Rnd 18: [sc 2, dec, sc 2] x 6 (30)
      Rnd 19: [sc 3, dec] x 6 (24)
    attach: { to: Body }
    direction: [-0.12, 1, 0]
    shape: stuffed
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 10, side: front, apart: 9 } }
      - { kind: embroidery, shape: noseAndMouth, size: 1.7, color: D, at: { round: 12, side: front } }
      - { kind: embroidery, shape: whiskers, at: { round: 13, side: front, apart: 14 } }
      - {
          kind: embroidery,
          shape: bar,
          name: forehead stripes,
          size: 2.6,
          color: B,
          at: [{ round: 6, side: front }, { round: 5, side: front, apart: 4 }],
        }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: [sc 2, inc, sc 2] x 3 (18)
    attach: { to: Head, at: { round: [3, 7], side: sides } }
    shape: flattened
    cup: 0.5
    direction: [0.55, 1, 0]
  - name: Front leg
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
      Rnd 5: With A, [sc 2, dec, sc 2] x 2 (10)
      Rnd 6: sc in each st around (10)
      Rnd 7: With B, sc in each st around (10)
      Rnds 8-9: With A, sc in each st around (10)
      Rnd 10: With B, sc in each st around (10)
      Rnds 11-13: With A, sc in each st around (10)
      Rnd 14: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: [17, 19], side: front, apart: 7 } }
    direction: [0, -1, 0.42]
  - name: Back paw
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
      Rnds 5-7: With A, sc in each st around (12)
    attach: { to: Body, at: { round: [6, 8], side: front, apart: 16 }, sink: -1 }
    direction: [0.7, -0.15, 0.7]
  - name: Tail
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-4: sc in each st around (10)
      Rnds 5-6: With B, sc in each st around (10)
      Rnds 7-8: With A, sc in each st around (10)
      Rnds 9-10: With B, sc in each st around (10)
      Rnds 11-12: With A, sc in each st around (10)
      Rnds 13-14: With B, sc in each st around (10)
      Rnds 15-16: With A, sc in each st around (10)
      Rnds 17-18: With B, sc in each st around (10)
      Rnds 19-22: With A, sc in each st around (10)
    attach: { to: Body, at: { round: [7, 9], side: right, offset: -4 } }
    direction: [1, -0.1, -0.2]
    bend: { degrees: 115, toward: up }
view: { background: sky, azimuth: 12 }
