title: Around the house
description: Cushions, baskets and plants that never need watering.
order: 8
tint: butter
banner: flowering-cactus
patterns: [flowering-cactus]
include: { categories: [home] }
