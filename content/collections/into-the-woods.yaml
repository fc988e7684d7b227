title: Into the woods
description: Foxes, owls, toadstools and fir trees, to cuddle and to wear.
order: 7
tint: sage
banner: rowan-the-fox
patterns:
  - rowan-the-fox
  - conker-the-hedgehog
  - fairy-ring-toadstool-hat
  - sleepy-fox-scarf
  - no-sew-tawny-owlet
  - fir-forest-tapestry-throw
  - hazel-red-squirrel
  - little-fox-mittens
  - dapple-resting-fawn
  - toadstool-cottage
  - twilight-owl-hat
  - bramble-bear
  - little-fox-satchel
  - pinewood-tapestry-beanie
  - bandit-the-raccoon
  - copse-fox-hat
  - thimble-mouse
  - dormouse-slippers
  - mole-in-a-molehill
  - hedgerow-sampler-shawl
  - woodland-stag-beetle
