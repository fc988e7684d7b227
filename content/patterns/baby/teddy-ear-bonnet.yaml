title: Teddy Ear Bonnet
description: A round-backed bonnet with two small ears and a cream edge that frames the face. It is left open at the nape and shaped to hug the cheeks, so it needs no ties.
difficulty: easy
access: pro
published: 2026-09-28
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
colors: { A: apricot, B: cream }
notes:
  - The bonnet suits a baby of up to about six months. The ch 1 at the start of a round or row does not count as a stitch.
pieces:
  - name: Back
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 4, 2 hdc in next st] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 8, 2 hdc in next st] 6 times, join. (60)
      Rnd 8: Ch 1, [hdc 9, 2 hdc in next st] 6 times, join. (66)
      Rnds 9-10: Ch 1, hdc in each st around, join. (66)
    shape: soft
    direction: back
  - name: Hood
    rows: |
      With the outside facing, join A to the 7th stitch of Rnd 10 of the back. The 12 stitches that Row 1 leaves unworked are the nape. Start Row 1 in the stitch where you joined.
      Row 1: Ch 1, hdc in next 54 sts, turn. (54)
      Rows 2-8: Ch 1, hdc in each st across, turn. (54)
      Row 9: With B, ch 1, hdc2tog, hdc 50, hdc2tog, turn. (52)
      Rows 10-11: Ch 1, sc in back loop only of each st across, turn. (52)
    attach: { to: Back, at: { landmark: end, side: top }, worked: true }
  - name: Ear
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 5, inc] x 3 (21)
      Rnds 5-6: sc in each st around (21)
      Rnd 7: [sc 5, dec] x 3 (18)
    shape: flattened
    cup: 0.6
    attach: { to: Hood, at: { row: 7, apart: 16 }, sink: -1.6 }
    direction: [0.8, 1, 0]
finishing:
  - Take the bonnet off before the baby sleeps, and as soon as you come indoors or get into a warm car.
view: { azimuth: 32, elevation: 16, background: sky }
