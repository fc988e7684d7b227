title: Morning Mist Trellis Stole
description: Chain arches in lace-weight yarn make an airy net, crossed at intervals by a row of small, darker fans. Both ends are fringed, and the stole is light enough to fold into a handbag.
difficulty: intermediate
access: pro
published: 2026-06-01
yarn: { weight: 0, fiber: mohair-silk }
hookMm: 3
colors: { A: lilac, B: violet }
stitchMultiple: { multiple: 4, offset: 2 }
notes:
  - Work each sc into the space under a chain arch, not into one of its chains. The totals leave out chains, and the chains at the start of a row do not count as a stitch.
  - Cut the yarn at each colour change, since the fan row ends at the opposite edge.
  - Mohair is hard to undo, so count the arches after every row.
pieces:
  - name: Stole
    rows: |
      With A, ch 98.
      Row 1: Sc in 2nd ch from hook, [ch 5, skip 3 ch, sc in next ch] 24 times, turn. (25 sc)
      Row 2: Ch 3, dc in first st, ch 2, sc in next ch-5 sp, [ch 5, sc in next ch-5 sp] 23 times, ch 2, dc in last st, turn. (26)
      Row 3: Ch 1, sc in first st, [ch 5, sc in next ch-5 sp] 23 times, ch 5, sc in last st, turn. (25 sc)
      Rows 4-7: Repeat Rows 2-3. (25 sc)
      Row 8: With B, ch 3, dc in first st, ch 2, sc in next ch-5 sp, [5 dc in next sc, sc in next ch-5 sp] 23 times, ch 2, dc in last st, turn. (141)
      Row 9: With A, ch 1, sc in first st, ch 5, skip ch-2 sp, skip 3 sts, sc in next st, [ch 5, skip 5 sts, sc in next st] 22 times, ch 5, skip 3 sts, skip ch-2 sp, sc in last st, turn. (25 sc)
      Rows 10-249: Repeat Rows 2-9. (25 sc)
      Rows 250-255: Repeat Rows 2-3. (25 sc)
    details:
      - { kind: fringe, color: B, lengthCm: 8, along: ends, note: That makes two knots in each chain space. }
finishing:
  - Soak the stole and pin it out firmly on all four sides. The trellis opens into diamonds as it dries.
view: { pose: folded, zoom: 1.3, background: butter }
