export { drawShapes, type ShapeDrawing } from './drawShapes';
export { renderShapeSvg } from './renderShapeSvg';
