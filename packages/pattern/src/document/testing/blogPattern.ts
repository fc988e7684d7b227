export const BLOG_PATTERN = `Pocket Hedgehog
Designed by Example Studio

Skill level: Easy
Gauge: 18 sc and 20 rows = 4" [10 cm]

Materials
• DK yarn in brown (A) and cream (B)
• 3,5 mm hook
• 2 safety eyes

Special stitches
Spike stitch (spk): insert the hook one round below, yarn over and pull up a long loop.

Notes
1. The body is worked in a spiral.
2. A ch 1 is never a stitch.

BODY
With A, make a magic ring.
Rnd 1: 6 sc in ring (6)
Rnd 2: inc in each st around (12)
Rnd 3: (sc, inc) x 6 (18)
Rnds 4-6: sc in each st around (18)
Stuff the body firmly.
Rnd 7: (sc, dec) x 6 (12)

FEET (make 4)
With B, ch 4.
Row 1 (RS): sc in 2nd ch from hook and in each ch across, turn (3)
Row 2: ch 1, sc in each st across, turn (3)
Repeat Row 2 twice more.
Next row: ch 1, sc3tog (1)

Assembly
1. Sew the feet to Rnd 4.
2. Embroider the nose.
`;
