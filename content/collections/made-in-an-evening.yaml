title: Made in an evening
description: Small things that take about three hours or less.
order: 5
tint: rose
banner: pocket-penguin
include: { maxHours: 3 }
