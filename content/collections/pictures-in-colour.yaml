title: Pictures in colour
description: Stars, checks and landscapes, made by changing colour within the row. Start with gingham and work up to a kilim.
order: 13
tint: stone
banner: high-peaks-wall-hanging
patterns:
  - picnic-gingham-placemat
  - high-peaks-wall-hanging
  - pinewood-tapestry-beanie
  - modernist-quarter-circle-throw
  - sweetheart-tote
  - warm-heart-bottle-cover
  - painted-cottages-patchwork-blanket
  - nordic-diamond-mitts
  - chequerboard-shoulder-bag
  - sea-sunset-cushion
  - chequerboard-bucket-hat
  - picnic-gingham-blanket
  - high-peaks-tapestry-cowl
  - prairie-sawtooth-star-throw
  - counting-sheep-blanket
  - lisbon-tile-blanket
  - north-star-beanie
  - lerwick-star-cowl
  - mountain-sunrise-phone-sling
  - selbu-star-mittens
  - canyon-tapestry-bucket-bag
  - clubhouse-argyle-scarf
  - selbu-snow-star-throw
  - stepped-diamond-kilim-rug
  - anatolian-kilim-throw
