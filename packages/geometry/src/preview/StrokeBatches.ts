import { clamp } from '../math/numbers';
import { parseHexChannels } from '../math/parseHexChannels';
import type { Vector } from '../math/vector';

/** Round-capped strokes of one color and width. */
export interface ShapePath {
  data: string;
  hex: string;
  strokeWidth: number;
}

export interface StrokeStyle {
  /** Strokes with a higher order are painted later. */
  order: number;
  hex: string;
  brightness: number;
  /** In stitch widths. */
  width: number;
}

/** Drawing units in a stitch width. Coordinates are integers, which keeps path data short. */
export const DRAWING_SCALE = 10;

function scaleColor(hex: string, brightness: number): string {
  const channels = parseHexChannels(hex).map((channel) => clamp(Math.round(channel * brightness), 0, 255));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function formatPoint(point: Vector): string {
  return `${Math.round(point[0] * DRAWING_SCALE)} ${Math.round(-point[1] * DRAWING_SCALE)}`;
}

/** Collects thousands of strokes into a few paths, since a phone pays for each SVG element. */
export class StrokeBatches {
  /** The points of all strokes. */
  readonly points: Vector[] = [];
  private readonly batches = new Map<string, { style: StrokeStyle; commands: string[] }>();

  addStroke(points: readonly Vector[], style: StrokeStyle): void {
    const key = `${style.order} ${style.hex} ${Math.round(100 * style.brightness)} ${Math.round(100 * style.width)}`;
    const batch = this.batches.get(key) ?? { style, commands: [] };
    this.batches.set(key, batch);
    this.points.push(...points);
    batch.commands.push(`M${points.map(formatPoint).join('L')}`);
  }

  listPaths(): ShapePath[] {
    return [...this.batches.values()]
      .sort((first, second) => first.style.order - second.style.order)
      .map(({ style, commands }) => ({
        data: commands.join(''),
        hex: scaleColor(style.hex, style.brightness),
        strokeWidth: Math.round(style.width * DRAWING_SCALE),
      }));
  }
}
