/** The library's named yarn colors. Even the darkest and the lightest leave the stitches visible in an image. */
export const YARN_SHADES = {
  white: '#f8f4ec', cream: '#f4e7d5', oatmeal: '#ddcdb4', sand: '#d9bd94', linen: '#c9bba5', taupe: '#a39282',
  caramel: '#c39468', toffee: '#a9744a', chestnut: '#85553a', chocolate: '#5f4030',
  silver: '#cfcfcf', grey: '#a3a5a8', slate: '#727c88', charcoal: '#505158', black: '#35333a',
  butter: '#f4dd94', lemon: '#f3d95c', sunflower: '#f0bf3a', mustard: '#e2ad4c', ochre: '#c8923a',
  peach: '#f3bf9f', apricot: '#efa66e', orange: '#e8873c', rust: '#c4673f', terracotta: '#c77b5d', coral: '#ea8672',
  red: '#cc4640', cherry: '#ad3440', burgundy: '#7d3343',
  blush: '#f1cdc5', pink: '#efaab6', rose: '#dc9590', raspberry: '#c5527a',
  lilac: '#cdb8de', lavender: '#a999cc', mauve: '#ab8499', violet: '#7d62a8', plum: '#6f4569',
  ice: '#d3e4ea', sky: '#a3c6de', cornflower: '#7499cf', denim: '#587aa1', cobalt: '#3f62ad', navy: '#384668',
  aqua: '#93d0cb', turquoise: '#4fb0b0', teal: '#4f8a8e', petrol: '#356672',
  mint: '#bcdcc3', sage: '#8fa98c', pistachio: '#bfcb8a', lime: '#a4c25a', green: '#62a058', moss: '#798a4c', olive: '#8b8750', forest: '#41694d',
} as const;
