import { arrangePageText } from './arrangePageText';

interface Point {
  x: number;
  y: number;
}

/** One line of text that was recognized in a photo. */
export interface RecognizedLine {
  text: string;
  /** In pixels, clockwise from the corner above the first letter. */
  corners: readonly [Point, Point, Point, Point];
}

function getMedianAngle(lines: RecognizedLine[]): number {
  const angles = lines.map(({ corners: [start, end] }) => Math.atan2(end.y - start.y, end.x - start.x));
  return angles.sort((first, second) => first - second)[Math.floor(angles.length / 2)] ?? 0;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** Returns the text of a photographed page in reading order, however the page is rotated in the photo. */
export function arrangePhotoText(lines: RecognizedLine[]): string {
  const angle = -getMedianAngle(lines);
  const fragments = lines.map(({ text, corners: [topLeft, topRight, , bottomLeft] }) => {
    const { x: left, y: baseline } = rotatePoint(bottomLeft, angle);
    const fontSize = Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
    return { text, left, right: rotatePoint(topRight, angle).x, baseline, fontSize };
  });
  return arrangePageText(fragments);
}
