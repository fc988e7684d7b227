title: Wrap up warm
description: Woolly hats, scarves and mittens for a frosty morning.
order: 3
tint: butter
banner: harvest-stripe-beanie
patterns:
  - harvest-stripe-beanie
  - dockside-ribbed-scarf
  - snow-day-mittens
  - alpine-ear-flap-hat
  - lumberjack-check-scarf
  - lumberjack-check-mittens
  - lumberjack-plaid-trapper
  - cloudberry-puff-cowl
  - fisherman-rib-beanie
  - commuter-flip-top-mittens
  - book-nook-pocket-scarf
  - woodsmoke-waffle-beanie
  - fell-walker-neck-gaiter
  - snowberry-bobble-mittens
  - snowdrift-jumbo-hat
  - snowdrift-jumbo-cowl
  - log-store-top-down-mittens
  - ember-spike-stitch-hat
  - ember-spike-stitch-cowl
  - sheepskin-loop-cuff-mittens
  - lambkin-loop-stitch-cowl
  - meander-ski-band
  - tailors-houndstooth-scarf
  - city-tipped-gloves
