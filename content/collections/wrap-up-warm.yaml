title: Wrap up warm
description: Hats, scarves and mittens in yarn thick enough for a frosty morning.
order: 4
tint: butter
banner: harvest-stripe-beanie
patterns: [harvest-stripe-beanie]
include: { categories: [hats, scarves, gloves], yarnWeights: [4, 5, 6, 7] }
