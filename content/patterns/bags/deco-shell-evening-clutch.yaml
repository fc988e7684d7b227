title: Deco Shell Evening Clutch
description: Interlocking shells in petrol and old gold cover this slim clutch, and the last row gives the flap a scalloped edge. It shuts with a hidden clasp and has a tassel at one corner.
difficulty: intermediate
access: pro
published: 2026-12-07
yarn: { weight: 2, fiber: bamboo }
hookMm: 3
colors: { A: petrol, B: { name: Old gold, hex: '#d2a548' } }
stitchMultiple: { multiple: 6, offset: 2 }
specialStitches: { Shell: 5 dc in the same stitch. }
notions: [Sew-on magnetic clasp, Sewing needle and thread]
notes:
  - The ch 3 at the start of a row counts as a dc throughout. The ch 1 does not count.
  - Every shell goes into an sc, and every sc into the middle of a shell.
  - A stripe of one row leaves its yarn at the far edge. Cut it at each change, and work over the tails as you go.
pieces:
  - name: Clutch
    rows: |
      With A, ch 50.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (49)
      Row 2: Ch 1, sc in first st, [skip 2 sts, shell in next st, skip 2 sts, sc in next st] 8 times, turn. (49)
      Row 3: Ch 3, 2 dc in same st, skip 2 sts, sc in next st, [skip 2 sts, shell in next st, skip 2 sts, sc in next st] 7 times, skip 2 sts, 3 dc in last st, turn. (49)
      Row 4: With B, repeat Row 2. (49)
      Row 5: With A, repeat Row 3. (49)
      Row 6: With A, repeat Row 2. (49)
      Rows 7-42: Repeat Rows 3-6. (49)
      Rows 43-54: With B, repeat Rows 3-4. (49)
    shape: folded
    flapRows: 12
    details:
      - { kind: tassel, color: B, lengthCm: 8, at: { landmark: end, side: right, rise: -2 } }
finishing:
  - Sew one half of the clasp under the middle of the flap, and the other half where it meets the front.
view: { azimuth: 16, background: blush }
