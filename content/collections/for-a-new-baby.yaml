title: For a new baby
description: Soft presents with no small parts, cords or pompoms.
order: 6
tint: peach
banner: first-steps-booties
patterns:
  - first-steps-booties
  - bunny-ring-toy
  - twinkle-star-blanket
  - teddy-ear-bonnet
  - elephant-lovey
  - soft-ring-stacker
include: { categories: [baby] }
