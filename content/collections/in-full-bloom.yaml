title: In full bloom
description: Flowers that last and plants that never need watering, with a few garden visitors.
order: 12
tint: rose
banner: rose-and-blossom-wreath
patterns:
  - rose-and-blossom-wreath
  - daisy-coasters
  - windowsill-sunflower
  - daisy-meadow-square-blanket
  - flowering-cactus
  - rose-garden-sun-hat
  - bumble-the-jumbo-bee
  - cherry-blossom-bonsai
  - daisy-meadow-tote
  - daisy-chain-headband
  - water-lily-on-a-pad
  - midnight-dahlia-throw
  - meadow-butterfly
  - daisy-grab-ring
  - snake-plant-in-a-square-pot
  - sleepyhead-plant-pot-cover
  - seven-spot-ladybird
  - lotus-pond-mandala
  - slowcoach-garden-snail
  - jug-of-spring-tulips
  - tulip-field-cowl
  - beehive-tea-cosy
