title: For a new baby
description: Soft presents with no small parts, cords or pompoms.
order: 6
tint: sage
banner: first-steps-booties
patterns: [first-steps-booties]
include: { categories: [baby] }
