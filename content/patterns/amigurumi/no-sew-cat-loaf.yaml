title: No-Sew Sleepy Cat Loaf
description: A dozing grey cat with just two white paws peeping out, worked upwards from an oval base. The ears and tail are crocheted straight onto the body, so there are no pieces to sew on.
difficulty: easy
access: free
published: 2026-05-25
yarn: { weight: 6, fiber: chenille polyester }
hookMm: 6.5
colors: { A: silver, B: white, C: slate, D: chocolate }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - The two bobbles are the paws, and they mark the front.
pieces:
  - name: Body
    rows: |
      With A, ch 8.
      Rnd 1: Sc in 2nd ch from hook, sc in next 5 ch, 3 sc in last ch, working along the other side of the chain, sc in next 5 ch, 2 sc in last ch (16)
      Rnd 2: inc, sc 5, inc x 3, sc 5, inc x 2 (22)
      Rnd 3: sc, inc, sc 5, [sc, inc] x 3, sc 5, [sc, inc] x 2 (28)
      Rnd 4: sc 2, inc, sc 5, [sc 2, inc] x 3, sc 5, [sc 2, inc] x 2 (34)
      Rnd 5: sc 3, inc, sc 5, [sc 3, inc] x 3, sc 5, [sc 3, inc] x 2 (40)
      Rnd 6: sc in each st around (40)
      Rnd 7: sc 23 in A, bobble in B, sc 4 in A, bobble in B, sc 11 in A (40)
      Rnds 8-14: With A, sc in each st around (40)
      Rnd 15: [sc 4, dec, sc 4] x 4 (36)
      Rnd 16: [sc 2, dec, sc 2] x 6 (30)
      Rnd 17: [sc 3, dec] x 6 (24)
      Rnd 18: [sc 2, dec] x 6 (18)
      Rnd 19: [sc, dec] x 6 (12)
      Rnd 20: dec x 6 (6)
    shape: stuffed
    direction: down
    front: { round: 7, stitch: 27 }
    details:
      - { kind: embroidery, shape: sleepingEye, size: 2.2, color: D, at: { round: 12, side: front, apart: 7 } }
      - { kind: embroidery, shape: noseAndMouth, size: 1.3, color: D, at: { round: 11, side: front } }
      - { kind: embroidery, shape: whiskers, size: 2.2, color: C, at: { round: 10, side: front, apart: 12 } }
      - {
          kind: embroidery,
          shape: bar,
          name: forehead stripes,
          size: 1.8,
          color: C,
          at: [{ round: 15, side: front }, { round: 15, side: front, apart: 3 }],
        }
  - name: Ear
    rows: |
      Join C on top of the body at one end, between Rnds 16 and 18. Work Rnd 1 around the posts of the body stitches, in a small ring. Put the second ear at the other end, and leave both unstuffed.
      Rnd 1: With C, work 10 sc evenly in a ring (10)
      Rnd 2: sc in each st around (10)
      Rnd 3: [sc 3, dec] x 2 (8)
      Rnd 4: [sc 2, dec] x 2 (6)
      Rnd 5: [sc, dec] x 2 (4)
    attach: { to: Body, at: { round: [16, 18], side: sides }, worked: true, sink: -0.6 }
    direction: [0.45, 1, 0]
    shape: flattened
  - name: Tail
    rows: |
      Join C low down at the right-hand end of the body, between Rnds 7 and 8. Work Rnd 1 around the posts of the body stitches, in a small ring.
      Rnd 1: With C, work 7 sc evenly in a ring (7)
      Rnds 2-8: sc in each st around (7)
      Rnds 9-10: With B, sc in each st around (7)
      Rnd 11: dec x 3, sc (4)
    attach: { to: Body, at: { round: [7, 8], side: right }, worked: true }
    direction: [1, 0, 0]
    bend: { degrees: 100, toward: up }
    shape: stuffed
view: { background: blush, azimuth: 10 }
