export const BALL = `Ball

Rnd 1: 6 sc in magic ring (6)
Rnd 2: inc in each st around (12)
Rnd 3: [sc 3, inc] x 3 (15)
Rnds 4-18: sc in each st around (15)

Stuff firmly.

Rnd 19: [sc, dec] x 5 (10)

Fasten off and close the hole.`;

export const BLANKET = `Ridge Blanket

Ch 21.

Row 1: sc in 2nd ch from hook and in each ch across, turn (20)
Row 2: ch 1, sc in each st across, turn (20)
Row 3: ch 1, hdc in each st across, turn (20)
Row 4: ch 1, sc in each st across, turn (20)
Row 5: ch 1, sc in back loop of each st across, turn (20)

Repeat rows 2-5 until the blanket measures 120 cm.

Next row: ch 1, sl st in each st across (20)`;

export const BEAR = `Pocket Bear

Head
Rnd 1: 6 sc in magic ring (6)
Rnd 2: inc in each st around (12)
Rnd 3: [sc, inc] x 6 (18)
Rnd 4: sc in each st around (18)

Arms (make 2)
Rnd 1: 6 sc in magic ring (6)
Rnds 2-6: sc in each st around (6)

Legs (make 2)
Rnd 1: 8 sc in magic ring (8)
Rnds 2-8: sc in each st around (8)

Ears (make 2)
Rnd 1: 5 sc in magic ring (5)
Rnd 2: inc in each st around (10)

Assembly
Sew the ears to the head.`;
