title: Your first stitches
description: Never held a hook? These ten are all free. Make them in order, and each adds one new skill to the last.
order: 1
tint: sage
banner: no-sew-garden-carrot
sequence: true
patterns:
  - very-first-scarf # chain and single crochet
  - easy-ribbed-wrist-warmers # the back loop
  - corner-up-pot-holder # increases and decreases
  - fisherman-rib-beanie # half double crochet
  - snowdrift-jumbo-cowl # joined rounds
  - saturday-morning-beanie # the magic ring
  - no-sew-garden-carrot # a stuffed spiral
  - daisy-coasters # double crochet
  - carnival-granny-snood # chain spaces
  - sweetshop-granny-cushion # joined squares
