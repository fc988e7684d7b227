title: Blankets to keep
description: Ripples, squares and deep textures, for a project to come back to.
order: 8
tint: stone
banner: harbour-ripple-blanket
patterns:
  - harbour-ripple-blanket
  - daisy-meadow-square-blanket
  - modernist-quarter-circle-throw
  - first-colour-block-blanket
  - rose-window-mandala-throw
  - selbu-snow-star-throw
include: { categories: [blankets] }
