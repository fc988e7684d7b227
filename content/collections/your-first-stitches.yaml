title: Your first stitches
description: Never held a hook? Make these in order. Each one builds on the last.
order: 1
tint: sage
banner: very-first-scarf
sequence: true
patterns:
  - very-first-scarf
  - easy-ribbed-wrist-warmers
  - envelope-clutch
  - fisherman-rib-beanie
  - daisy-coasters
  - marina-the-jellyfish
