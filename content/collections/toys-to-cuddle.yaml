title: Toys to cuddle
description: Bears, birds, dinosaurs and doughnuts, most of them worked round and round in one simple stitch.
order: 2
tint: peach
banner: bramble-bear
patterns:
  - bramble-bear
  - peanut-the-elephant
  - bao-the-panda
  - hamish-highland-cow
  - fern-the-stegosaurus
  - capybara-with-an-orange
include: { categories: [amigurumi] }
