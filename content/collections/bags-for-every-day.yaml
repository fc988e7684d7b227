title: Bags for every day
description: Totes, pouches and clutches, from the market run to an evening out.
order: 9
tint: rose
banner: sweetheart-tote
patterns:
  - sweetheart-tote
  - saturday-string-bag
  - strawberry-drawstring-pouch
  - sunburst-crossbody-bag
  - pond-hopper-frog-bag
  - envelope-clutch
include: { categories: [bags] }
