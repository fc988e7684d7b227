title: Granny squares and friends
description: Squares, hexagons and granny stripes, with a place for every leftover ball.
order: 5
tint: rose
banner: sweetshop-granny-cushion
patterns:
  - cottage-garden-granny-blanket
  - sweetshop-granny-cushion
  - sunburst-crossbody-bag
  - marigold-square-bucket-hat
  - daisy-meadow-square-blanket
  - carnival-granny-snood
  - sunset-giant-granny-square-throw
  - marigold-square-scarf
  - granny-stripe-project-bag
  - african-flower-hexagon-blanket
  - festival-granny-slouch
  - midnight-dahlia-throw
  - marigold-square-mitts
  - allotment-granny-stripe-blanket
  - anemone-hexagon-wrap
  - daisy-meadow-tote
  - paintbox-polka-dot-blanket
  - carnival-granny-arm-warmers
  - honeycomb-hexagon-throw
  - seafoam-lace-shawl
  - sorbet-granny-ripple-throw
  - flying-geese-scarf
  - grandmothers-flower-garden-blanket
  - trip-around-the-world-blanket
