title: Three Peas in a Pod
description: Three smiling peas sit side by side in an open, boat-shaped pod. A corkscrew tendril curls from one end.
difficulty: beginner
access: pro
published: 2026-06-01
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: forest, B: lime }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - The pod starts with an oval. Work along the chain, put 3 stitches in the end to turn the corner, and come back along the unused loops of the same chain.
pieces:
  - name: Pod
    rows: |
      With A, ch 18.
      Rnd 1: Sc in 2nd ch from hook, sc in next 15 ch, 3 sc in last ch, working along the other side of the chain, sc in next 15 ch, 2 sc in last ch (36)
      Rnd 2: inc, sc 15, inc x 3, sc 15, inc x 2 (42)
      Rnd 3: sc, inc, sc 15, [sc, inc] x 3, sc 15, [sc, inc] x 2 (48)
      Rnd 4: sc 2, inc, sc 15, [sc 2, inc] x 3, sc 15, [sc 2, inc] x 2 (54)
      Rnd 5: sc 3, inc, sc 15, [sc 3, inc] x 3, sc 15, [sc 3, inc] x 2 (60)
      Rnds 6-9: sc in each st around (60)
      Rnd 10: sl st in each st around (60)
    shape: firm
    direction: [0, -1, -1]
  - name: Pea
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 3, inc] x 4, sc 2 (22)
      Rnds 5-8: sc in each st around (22)
      Rnd 9: [sc 3, dec] x 4, sc 2 (18)
      Rnd 10: [sc, dec] x 6 (12)
      Rnd 11: dec x 6 (6)
    attach:
      {
        to: Pod,
        at: [{ landmark: start }, { landmark: start, apart: 14 }],
        by: side,
        sink: 7,
        note: 'Sew them in a row inside the pod, with all three faces to the same side.',
      }
    details:
      - { kind: safetyEyes, sizeMm: 6, at: { round: 4, side: front, apart: 3.5 } }
      - { kind: embroidery, shape: smile, size: 1.6, at: { round: 6, side: front } }
  - name: Tendril
    rows: |
      With A, ch 13.
      Row 1: 2 sc in 2nd ch from hook and in each ch across. (24)
    attach: { to: Pod, at: { round: 8, side: right } }
    shape: coil
    direction: [0.6, 1, 0]
view: { elevation: 22, azimuth: -14, background: peach }
