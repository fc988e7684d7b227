title: High days and holidays
description: Decorations and dressing up for Christmas, Easter, Halloween and birthdays.
order: 14
tint: peach
banner: top-hat-snowman
patterns:
  - top-hat-snowman
  - curly-vine-pumpkin
  - nest-of-easter-eggs
  - birthday-cupcake
  - tiered-christmas-tree
  - no-sew-christmas-pudding
  - gingerbread-friend-ornament
  - midwinter-bauble-trio
  - nordic-heirloom-bauble
  - candy-cane-stocking-cap
  - no-sew-little-ghost
  - midnight-witch-hat
  - no-sew-one-eyed-monster
  - no-sew-hatching-chick
  - no-sew-jumbo-bunny
  - first-birthday-crown
  - garden-party-bunting
