title: Made in an evening
description: Small things that take about two hours or less, once you know the stitches.
order: 4
tint: stone
banner: pocket-penguin
patterns:
  - pocket-penguin
  - saturday-morning-beanie
  - daisy-coasters
  - snowdrift-jumbo-cowl
  - no-sew-garden-carrot
  - corner-up-pot-holder
include: { maxHours: 2 }
