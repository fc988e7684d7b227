export { getStitchSymbol } from './chart/symbols/getStitchSymbol';
