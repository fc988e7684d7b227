title: Bags for every day
description: Totes, pouches and clutches, from the market run to an evening out.
order: 3
tint: stone
banner: sweetheart-tote
patterns: [sweetheart-tote]
include: { categories: [bags] }
