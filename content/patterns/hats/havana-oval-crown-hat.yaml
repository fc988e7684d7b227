title: Havana Oval Crown Sun Hat
description: A linen summer hat whose oval top widens into a tall, tapered crown. It has a narrow brim with a firm rim, and a small feather sewn against the band.
difficulty: intermediate
access: pro
published: 2026-07-27
yarn: { weight: 3, fiber: linen blend }
hookMm: 3.5
fit: head man
colors: { A: oatmeal, B: chocolate, C: teal }
notes:
  - The ends of the oval are the front and back of the hat. Work tightly, so that the crown stands by itself.
pieces:
  - name: Hat
    rows: |
      With A, ch 11.
      Rnd 1: Sc in 2nd ch from hook, sc in next 8 ch, 3 sc in last ch, working along the other side of the chain, sc in next 8 ch, 2 sc in last ch. (22)
      Rnd 2: Inc, sc 8, inc 3 times, sc 8, inc twice. (28)
      Rnd 3: Sc, inc, sc 8, [sc, inc] 3 times, sc 8, [sc, inc] twice. (34)
      Rnd 4: Sc 2, inc, sc 8, [sc 2, inc] 3 times, sc 8, [sc 2, inc] twice. (40)
      Rnd 5: Inc, sc 11, [inc, sc 3] 3 times, sc 8, [inc, sc 3] twice. (46)
      Rnd 6: Sc 4, inc, sc 8, [sc 4, inc] 3 times, sc 8, [sc 4, inc] twice. (52)
      Rnd 7: Inc, sc 13, [inc, sc 5] 3 times, sc 8, [inc, sc 5] twice. (58)
      Rnd 8: Sc 6, inc, sc 8, [sc 6, inc] 3 times, sc 8, [sc 6, inc] twice. (64)
      Rnd 9: Inc, sc 15, [inc, sc 7] 3 times, sc 8, [inc, sc 7] twice. (70)
      Rnd 10: Sc 8, inc, sc 8, [sc 8, inc] 3 times, sc 8, [sc 8, inc] twice. (76)
      Rnd 11: [sc 18, inc] 4 times. (80)
      Rnd 12: Working in back loops only, sc in each st around. (80)
      Rnd 13: Sc in each st around. (80)
      Rnd 14: [sc 15, inc] 5 times. (85)
      Rnds 15-16: Sc in each st around. (85)
      Rnd 17: [sc 16, inc] 5 times. (90)
      Rnds 18-20: Sc in each st around. (90)
      Rnd 21: [sc 17, inc] 5 times. (95)
      Rnds 22-24: Sc in each st around. (95)
      Rnd 25: [sc 18, inc] 5 times. (100)
      Rnds 26-28: Sc in each st around. (100)
      Rnd 29: [sc 19, inc] 5 times. (105)
      Rnds 30-31: Sc in each st around. (105)
      Rnd 32: With B, [sc 20, inc] 5 times. (110)
      Rnds 33-39: Sc in each st around. (110)
      Rnd 40: With A, working in front loops only, [sc 10, inc] 10 times. (120)
      Rnd 41: [sc 11, inc] 10 times. (130)
      Rnd 42: [sc 12, inc] 10 times. (140)
      Rnd 43: [sc 13, inc] 10 times. (150)
      Rnd 44: [sc 14, inc] 10 times. (160)
      Rnd 45: [sc 19, inc] 8 times. (168)
      Rnds 46-47: Sc in each st around. (168)
    shape: firm
    front: { round: 1, stitch: 11 }
  - name: Feather
    rows: |
      With C, ch 13.
      Rnd 1: Sc in 2nd ch from hook, sc in next 2 ch, hdc in next 3 ch, dc in next 4 ch, hdc in next ch, 3 sc in last ch, working along the other side of the chain, hdc in next ch, dc in next 4 ch, hdc in next 3 ch, sc in next 2 ch, 2 sc in last ch. (26)
    shape: flat
    attach: { to: Hat, at: { round: 31, side: right } }
    direction: [0, 1, -0.7]
view: { background: sky, elevation: 18, azimuth: 55 }
