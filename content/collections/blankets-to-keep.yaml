title: Blankets to keep
description: Ripples, squares and deep textures, for a project to come back to.
order: 7
tint: peach
banner: cottage-garden-granny-blanket
patterns: [cottage-garden-granny-blanket]
include: { categories: [blankets] }
