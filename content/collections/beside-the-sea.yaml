title: Beside the sea
description: Rock pool creatures, sun hats and deckchair stripes.
order: 10
tint: butter
banner: big-splash-whale
patterns:
  - big-splash-whale
  - rock-pool-crab
  - breton-stripe-bucket-hat
  - marina-the-jellyfish
  - harbour-ripple-blanket
  - lagoon-sea-turtle
  - deckchair-filet-tote
  - deckchair-stripe-scarf
  - coral-reef-clownfish
  - lighthouse-stacking-cups
  - skipper-the-octopus
  - regatta-raffia-boater
  - seagrass-seahorse
  - mermaid-shell-stitch-throw
  - regatta-sailing-boat
  - estuary-long-wave-scarf
  - sandy-the-starfish
  - riviera-raffia-circle-bag
  - shoreline-feather-and-fan-wrap
  - gliding-manta-ray
  - no-sew-pufferfish
  - hector-the-hammerhead
  - deep-sea-submarine
