title: Around the house
description: Cushions, baskets, rugs and something for the table.
order: 11
tint: sage
banner: cottage-doorstop
patterns:
  - cottage-doorstop
  - square-shelf-basket
  - sea-sunset-cushion
  - orange-slice-trivets
  - flowering-cactus
  - half-moon-rainbow-mat
include: { categories: [home] }
