title: Gulping Fish Marble Pouch
description: A striped fish with scalloped scales swallows marbles, shells or hair bobbles. Pull the drawstring and its mouth puckers shut.
difficulty: easy
access: free
week: 5
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: turquoise, B: cobalt, C: orange, D: black }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The body is worked from the tail to the mouth. The pouch is for children over three.
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, ch 1, 12 hdc in a magic ring, join. (12)
      Rnd 2: Ch 1, [hdc, 2 hdc in next st] 6 times, join. (18)
      Rnd 3: Ch 2, [dc 2, 2 dc in next st] 6 times, join. (24)
      Rnd 4: With B, ch 2, [dc 3, 2 dc in next st] 6 times, join. (30)
      Rnd 5: With A, ch 2, [dc 4, 2 dc in next st] 6 times, join. (36)
      Rnd 6: With B, ch 2, [dc 5, 2 dc in next st] 6 times, join. (42)
      Rnd 7: With A, ch 2, [dc 6, 2 dc in next st] 6 times, join. (48)
      Rnd 8: With B, ch 1, [sc, skip 2 sts, 5 dc in next st, skip 2 sts] 8 times, join. (48)
      Rnd 9: With A, ch 2, [dc, hdc, sc 3, hdc] 8 times, join. (48)
      Rnds 10-15: Repeat Rnds 8-9. (48)
      Rnds 16-24: Ch 1, sc in each st around, join. (48)
      Rnd 25: Ch 1, [hdc 3, ch 1, skip 1 st] 12 times, join. (36 hdc, 12 ch)
      Rnd 26: With C, ch 1, hdc in each st and ch around, join. (48)
    direction: left
    depth: 0.6
    details:
      - { kind: drawstring, color: C, round: 25 }
      - {
          kind: embroidery,
          name: eyes,
          shape: oval,
          size: 2.5,
          color: D,
          at: [{ round: 17, side: front }, { round: 17, side: back }],
        }
  - name: Tail
    rows: |
      With C, ch 5.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (4)
      Row 2: Ch 2, 2 dc in first st, dc 2, 2 dc in last st, turn. (6)
      Row 3: Ch 2, [dc, 2 dc in next st] 3 times, turn. (9)
      Row 4: Ch 2, [dc, 2 dc in next st, dc] 3 times, turn. (12)
      Row 5: Ch 3, 2 tr in first st, tr, dc, hdc, sc 4, hdc, dc, tr, 2 tr in last st. (14)
    attach:
      {
        to: Body,
        by: start,
        at: start,
        note: 'First lay the body flat, with its mouth to the right and its joins along the lower fold.',
      }
    direction: left
  - name: Fin
    rows: |
      With C, ch 11.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (10)
      Rows 2-4: Ch 1, sc2tog, sc in each st to last 2 sts, sc2tog, turn. (4)
      Row 5: Ch 1, sc2tog twice. (2)
    attach:
      {
        to: Body,
        by: start,
        at: [{ round: [10, 15], side: top }, { round: [10, 15], side: bottom }],
        note: They run along the two folds of the flattened body.,
      }
view: { azimuth: 5, background: butter }
