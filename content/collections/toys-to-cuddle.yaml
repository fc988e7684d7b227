title: Toys to cuddle
description: Bears, birds and sea creatures, worked round and round in one simple stitch.
order: 2
tint: peach
banner: bramble-bear
patterns: [bramble-bear]
include: { categories: [amigurumi] }
