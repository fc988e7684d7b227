title: Stardust Unicorn Hat
description: A white unicorn hat with a ridged golden horn and a forelock and mane of pastel corkscrew curls. The curls twist by themselves as you work several stitches into each chain.
difficulty: easy
access: free
week: 11
yarn: { weight: 4, fiber: acrylic }
hookMm: 5
fit: head child
colors: { A: white, B: sunflower, C: pink, D: lavender, E: aqua }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - The joins run down the back of the hat, where the mane hides them.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (16)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 8 times, join. (24)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] 8 times, join. (32)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 8 times, join. (40)
      Rnd 6: Ch 1, [hdc 4, 2 hdc in next st] 8 times, join. (48)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 8 times, join. (56)
      Rnd 8: Ch 1, hdc in each st around, join. (56)
      Rnd 9: Ch 1, [hdc 6, 2 hdc in next st] 8 times, join. (64)
      Rnds 10-18: Ch 1, hdc in each st around, join. (64)
      Rnd 19: With E, ch 1, hdc in each st around, join. (64)
      Rnds 20-21: Ch 1, [FPhdc around next st, BPhdc around next st] 32 times, join. (64)
    details:
      - { kind: embroidery, shape: sleepingEye, size: 4, at: { round: 14, side: front, apart: 10 } }
      - { kind: embroidery, name: cheeks, shape: oval, size: 2, color: C, at: { round: 16, side: front, apart: 15 } }
  - name: Horn
    rows: |
      Rnd 1: With B, 4 sc in a magic ring. (4)
      Rnd 2: Working in back loops only, [sc, inc] twice. (6)
      Rnd 3: Working in back loops only, sc in each st around. (6)
      Rnd 4: Working in back loops only, [sc 2, inc] twice. (8)
      Rnd 5: Working in back loops only, sc in each st around. (8)
      Rnd 6: Working in back loops only, [sc 3, inc] twice. (10)
      Rnd 7: Working in back loops only, sc in each st around. (10)
      Rnd 8: Working in back loops only, [sc 4, inc] twice. (12)
      Rnd 9: Working in back loops only, sc in each st around. (12)
      Rnd 10: Working in back loops only, [sc 5, inc] twice. (14)
      Rnd 11: Working in back loops only, sc in each st around. (14)
      Rnd 12: Working in back loops only, [sc 6, inc] twice. (16)
      Rnd 13: Working in back loops only, sc in each st around. (16)
    shape: stuffed
    attach: { to: Hat, at: { round: [3, 6], side: front } }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring. (4)
      Rnd 2: [sc, inc] twice. (6)
      Rnd 3: [sc, inc] 3 times. (9)
      Rnd 4: [sc 2, inc] 3 times. (12)
      Rnd 5: [sc 2, inc] 4 times. (16)
      Rnds 6-8: Sc in each st around. (16)
      Rnd 9: [sc 2, dec] 4 times. (12)
    shape: flattened
    cup: 0.7
    attach: { to: Hat, at: { round: [6, 8], side: sides } }
  - name: Pink curl
    rows: |
      With C, ch 15.
      Row 1: 3 hdc in 2nd ch from hook and in each ch across. (42)
    shape: coil
    attach: { to: Hat, at: { round: 7, side: front, offset: 1 }, sink: -1 }
    direction: [1, -0.45, 0.1]
  - name: Lavender curl
    rows: |
      With D, ch 13.
      Row 1: 3 hdc in 2nd ch from hook and in each ch across. (36)
    shape: coil
    attach: { to: Hat, at: { round: 7, side: front } }
    direction: [-1, -0.45, 0.2]
  - name: Aqua curl
    rows: |
      With E, ch 21.
      Row 1: 3 hdc in 2nd ch from hook and in each ch across. (60)
    shape: coil
    attach:
      {
        to: Hat,
        at:
          [
            { round: 3, side: back },
            { round: 7, side: back },
            { round: 10, side: back, apart: 4 },
            { round: 13, side: back, apart: 4 },
          ],
      }
    direction: [0, -1, -0.6]
view: { background: lilac, azimuth: 15 }
