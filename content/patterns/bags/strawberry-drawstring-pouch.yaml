title: Strawberry Drawstring Pouch
description: A plump strawberry whose green top draws shut into a ruffle of leaves. It holds stitch markers, dice or a small gift.
difficulty: easy
access: free
published: 2026-11-30
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: red, B: green, C: cream }
pieces:
  - name: Pouch
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: sc in each st around (24)
      Rnd 6: [sc 3, inc] x 6 (30)
      Rnd 7: [sc 4, inc] x 6 (36)
      Rnd 8: sc in each st around (36)
      Rnd 9: [sc 5, inc] x 6 (42)
      Rnd 10: sc in each st around (42)
      Rnd 11: [sc 6, inc] x 6 (48)
      Rnd 12: sc in each st around (48)
      Rnd 13: [sc 7, inc] x 6 (54)
      Rnd 14: sc in each st around (54)
      Rnd 15: [sc 8, inc] x 6 (60)
      Rnds 16-24: sc in each st around (60)
      Rnd 25: With B, [sc 2, spike st] x 20 (60)
      Rnds 26-27: sc in each st around (60)
      Rnd 28: [hdc 2, ch 1, skip 1 st] x 20 (40 hdc, 20 ch)
      Rnd 29: sc in each st and ch around (60)
      Rnds 30-31: sc in each st around (60)
      Rnd 32: [sc, skip 2 sts, 5 dc in next st, skip 2 sts] x 10 (60)
    details:
      - { kind: embroidery, name: seeds, shape: bar, color: C, at: { round: [7, 22], scatter: 40 } }
      - { kind: drawstring, color: C, round: 28 }
view: { background: butter }
