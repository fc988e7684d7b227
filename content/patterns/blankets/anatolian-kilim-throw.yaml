title: Anatolian Kilim Throw
description: Stepped medallions and sawtooth bands in five earthy colours echo a flat-woven rug. Some rows use every yarn at once, and both ends are fringed like a warp.
difficulty: advanced
access: pro
published: 2027-01-04
yarn: { weight: 4, fiber: wool }
hookMm: 6
colors: { A: rust, B: cream, C: navy, D: mustard, E: teal }
stitchMultiple: { multiple: 20, offset: 2 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Change colour on the last yarn over of the stitch before.
  - In the sawtooth bands, work over the resting yarns. In the medallion rows, carry only A and B across, and wind a bobbin of C, D or E for each patch. Keep the bobbins on the wrong side.
pieces:
  - name: Throw
    rows: |
      With C, ch 142.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (141)
      Row 2: With C, ch 1, sc in each st across, turn. (141)
      Row 3: With C, ch 1, sc 5 in C, [sc 1 in B, sc 9 in C] 13 times, sc 1 in B, sc 5 in C, turn. (141)
      Row 4: With C, ch 1, sc 4 in C, [sc 3 in B, sc 7 in C] 13 times, sc 3 in B, sc 4 in C, turn. (141)
      Row 5: With C, ch 1, sc 3 in C, [sc 5 in B, sc 5 in C] 13 times, sc 5 in B, sc 3 in C, turn. (141)
      Row 6: With C, ch 1, sc 2 in C, [sc 3 in B, sc 1 in E, sc 3 in B, sc 3 in C] 13 times, sc 3 in B, sc 1 in E, sc 3 in B, sc 2 in C, turn. (141)
      Row 7: With C, ch 1, [sc 1 in C, sc 3 in B, sc 3 in E, sc 3 in B] 14 times, sc 1 in C, turn. (141)
      Row 8: With D, ch 1, sc in each st across, turn. (141)
      Row 9: With A, ch 1, sc in each st across, turn. (141)
      Row 10: With E, ch 1, sc 3 in E, [sc 2 in B, sc 5 in A, sc 1 in B, sc 5 in A, sc 2 in B, sc 5 in E] 6 times, sc 2 in B, sc 5 in A, sc 1 in B, sc 5 in A, sc 2 in B, sc 3 in E, turn. (141)
      Row 11: With E, ch 1, sc 3 in E, [sc 2 in B, sc 5 in A, sc 1 in B, sc 5 in A, sc 2 in B, sc 5 in E] 6 times, sc 2 in B, sc 5 in A, sc 1 in B, sc 5 in A, sc 2 in B, sc 3 in E, turn. (141)
      Row 12: With E, ch 1, [sc 1 in E, sc 2 in B, sc 5 in A, sc 5 in B, sc 5 in A, sc 2 in B] 7 times, sc 1 in E, turn. (141)
      Row 13: With E, ch 1, [sc 1 in E, sc 2 in B, sc 5 in A, sc 2 in B, sc 1 in C, sc 2 in B, sc 5 in A, sc 2 in B] 7 times, sc 1 in E, turn. (141)
      Row 14: With B, ch 1, [sc 1 in B, sc 5 in A, sc 2 in B, sc 5 in C, sc 2 in B, sc 5 in A] 7 times, sc 1 in B, turn. (141)
      Row 15: With B, ch 1, [sc 1 in B, sc 5 in A, sc 2 in B, sc 2 in C, sc 1 in D, sc 2 in C, sc 2 in B, sc 5 in A] 7 times, sc 1 in B, turn. (141)
      Row 16: With A, ch 1, sc 4 in A, [sc 2 in B, sc 3 in C, sc 3 in D, sc 3 in C, sc 2 in B, sc 7 in A] 6 times, sc 2 in B, sc 3 in C, sc 3 in D, sc 3 in C, sc 2 in B, sc 4 in A, turn. (141)
      Row 17: With A, ch 1, sc 4 in A, [sc 2 in B, sc 2 in C, sc 2 in D, sc 1 in B, sc 2 in D, sc 2 in C, sc 2 in B, sc 7 in A] 6 times, sc 2 in B, sc 2 in C, sc 2 in D, sc 1 in B, sc 2 in D, sc 2 in C, sc 2 in B, sc 4 in A, turn. (141)
      Row 18: With A, ch 1, sc 2 in A, [sc 2 in B, sc 3 in C, sc 2 in D, sc 1 in B, sc 1 in A, sc 1 in B, sc 2 in D, sc 3 in C, sc 2 in B, sc 3 in A] 6 times, sc 2 in B, sc 3 in C, sc 2 in D, sc 1 in B, sc 1 in A, sc 1 in B, sc 2 in D, sc 3 in C, sc 2 in B, sc 2 in A, turn. (141)
      Row 19: With A, ch 1, sc 4 in A, [sc 2 in B, sc 2 in C, sc 2 in D, sc 1 in B, sc 2 in D, sc 2 in C, sc 2 in B, sc 7 in A] 6 times, sc 2 in B, sc 2 in C, sc 2 in D, sc 1 in B, sc 2 in D, sc 2 in C, sc 2 in B, sc 4 in A, turn. (141)
      Row 20: With A, ch 1, sc 4 in A, [sc 2 in B, sc 3 in C, sc 3 in D, sc 3 in C, sc 2 in B, sc 7 in A] 6 times, sc 2 in B, sc 3 in C, sc 3 in D, sc 3 in C, sc 2 in B, sc 4 in A, turn. (141)
      Row 21: With B, ch 1, [sc 1 in B, sc 5 in A, sc 2 in B, sc 2 in C, sc 1 in D, sc 2 in C, sc 2 in B, sc 5 in A] 7 times, sc 1 in B, turn. (141)
      Row 22: With B, ch 1, [sc 1 in B, sc 5 in A, sc 2 in B, sc 5 in C, sc 2 in B, sc 5 in A] 7 times, sc 1 in B, turn. (141)
      Row 23: With E, ch 1, [sc 1 in E, sc 2 in B, sc 5 in A, sc 2 in B, sc 1 in C, sc 2 in B, sc 5 in A, sc 2 in B] 7 times, sc 1 in E, turn. (141)
      Row 24: With E, ch 1, [sc 1 in E, sc 2 in B, sc 5 in A, sc 5 in B, sc 5 in A, sc 2 in B] 7 times, sc 1 in E, turn. (141)
      Row 25: With E, ch 1, sc 3 in E, [sc 2 in B, sc 5 in A, sc 1 in B, sc 5 in A, sc 2 in B, sc 5 in E] 6 times, sc 2 in B, sc 5 in A, sc 1 in B, sc 5 in A, sc 2 in B, sc 3 in E, turn. (141)
      Row 26: With E, ch 1, sc 3 in E, [sc 2 in B, sc 5 in A, sc 1 in B, sc 5 in A, sc 2 in B, sc 5 in E] 6 times, sc 2 in B, sc 5 in A, sc 1 in B, sc 5 in A, sc 2 in B, sc 3 in E, turn. (141)
      Row 27: With A, ch 1, sc in each st across, turn. (141)
      Row 28: With D, ch 1, sc in each st across, turn. (141)
      Row 29: With C, ch 1, [sc 1 in C, sc 3 in B, sc 3 in E, sc 3 in B] 14 times, sc 1 in C, turn. (141)
      Row 30: With C, ch 1, sc 2 in C, [sc 3 in B, sc 1 in E, sc 3 in B, sc 3 in C] 13 times, sc 3 in B, sc 1 in E, sc 3 in B, sc 2 in C, turn. (141)
      Row 31: With C, ch 1, sc 3 in C, [sc 5 in B, sc 5 in C] 13 times, sc 5 in B, sc 3 in C, turn. (141)
      Row 32: With C, ch 1, sc 4 in C, [sc 3 in B, sc 7 in C] 13 times, sc 3 in B, sc 4 in C, turn. (141)
      Row 33: With C, ch 1, sc 5 in C, [sc 1 in B, sc 9 in C] 13 times, sc 1 in B, sc 5 in C, turn. (141)
      Row 34: With C, ch 1, sc in each st across, turn. (141)
      Row 35: With C, ch 1, sc in each st across, turn. (141)
      Rows 36-205: Repeat Rows 2-35. (141)
    details:
      - { kind: fringe, color: B, lengthCm: 8, along: ends }
view: { pose: draped, zoom: 0.9, background: stone }
