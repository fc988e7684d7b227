import { getSmoothStep } from '@crochet/geometry/math';

import type { Frame, Point } from '../point';
import { BACKGROUND_COLOR } from '../pose/colors';
import type { YarnSample } from '../pose/sampleStrand';
import { type Sprite, SPRITE_SCALE } from './sprites';

const YARN_RADIUS = 9.6;
const OUTLINE_WIDTH = 1.8;
/** Shades are the share of the outline color, from 0 to 256. */
const EDGE_SHADE = 62;
const PLY_PERIOD = 15;
const PLY_CONTRAST = 54;
/** The depth of the groove between two plies, over one period. Its length is a power of two. */
const PLY_PROFILE = Float64Array.from({ length: 64 }, (_, index) => Math.max(0, 1 - Math.abs(index - 32) / 10));
const PLY_SLANT = 1.1;
/** Two segments that are closer than this along the yarn are one surface, with no outline between them. */
const SAME_SURFACE_DISTANCE = 25;
const NO_SURFACE = -1e6;
const FADE_HEIGHT = 70;
const OPAQUE = 0xff << 24;

/** The square of the scene that the video shows. */
export interface Viewport {
  left: number;
  top: number;
  size: number;
  /** The y at which the fabric has faded into the background. */
  fadeY: number;
}

function packColor(red: number, green: number, blue: number): number {
  return OPAQUE | (blue << 16) | (green << 8) | red;
}

/** Blends two packed colors. `weight` is the share of `foreground`, from 0 to 256. */
function blendColors(background: number, foreground: number, weight: number): number {
  const inverse = 256 - weight;
  const redBlue = (Math.imul(background & 0xff00ff, inverse) + Math.imul(foreground & 0xff00ff, weight)) >>> 8;
  const green = ((background & 0xff00) * inverse + (foreground & 0xff00) * weight) >>> 8;
  return OPAQUE | (redBlue & 0xff00ff) | (green & 0xff00);
}

function darkenChannel(value: number): number {
  return ((value * value) / 255) * 0.66;
}

/** An RGBA image on which yarn and sprites are painted from back to front, with antialiased edges. */
export class Canvas {
  readonly pixels: Int32Array;
  /** For each pixel: the color below its top surface, that surface's position along the yarn, and its squared distance from the axis. */
  private readonly backdrops: Int32Array;
  private readonly surfaceIds: Float32Array;
  private readonly squaredDistances: Float32Array;
  private readonly scale: number;

  constructor(
    private readonly width: number,
    private readonly viewport: Viewport,
  ) {
    this.pixels = new Int32Array(width * width);
    this.backdrops = new Int32Array(width * width);
    this.surfaceIds = new Float32Array(width * width);
    this.squaredDistances = new Float32Array(width * width);
    this.scale = width / viewport.size;
  }

  clear(): void {
    this.pixels.fill(packColor(...BACKGROUND_COLOR));
    this.surfaceIds.fill(NO_SURFACE);
  }

  /**
   * Paints the yarn between two samples. `surfaceId` is the start's distance along all the yarn in the frame.
   * `capFraction` is the share of each round end that the neighboring segments leave uncovered.
   */
  drawSegment(start: YarnSample, end: YarnSample, surfaceId: number, capFraction: number, shadow: number): void {
    const { pixels, backdrops, surfaceIds, squaredDistances, scale, width } = this;
    const [startX, startY] = this.toPixel(start.position);
    const [endX, endY] = this.toPixel(end.position);
    const length = Math.hypot(endX - startX, endY - startY);
    const directionX = (endX - startX) / length || 1e-6;
    const directionY = (endY - startY) / length || 1e-6;
    const radius = YARN_RADIUS * scale + 0.5;
    const fillRadius = radius - OUTLINE_WIDTH * scale;
    const capLength = radius * capFraction + 0.6;
    const [red, green, blue] = end.color;
    const fill = packColor(red, green, blue);
    const outline = packColor(darkenChannel(red), darkenChannel(green), darkenChannel(blue));
    const plyFrequency = PLY_PROFILE.length / (PLY_PERIOD * scale);
    const plyStart = (end.sectionDistance * scale - length) * plyFrequency;
    // Pale yarn is background, and a texture on it would take most of the video's bits.
    const plyContrast = PLY_CONTRAST * getSmoothStep(185, 125, Math.min(green, blue));
    const roundness = EDGE_SHADE / (fillRadius * fillRadius);

    const reachY = radius * Math.abs(directionX) + capLength * Math.abs(directionY);
    const lastRow = Math.min(width - 1, Math.max(startY, endY) + reachY);
    for (let row = Math.max(0, Math.ceil(Math.min(startY, endY) - reachY)); row <= lastRow; row++) {
      // Clip the row to the segment's rectangle: between its two ends, and between its two sides.
      const offsetY = row - startY;
      const alongStart = (-capLength - offsetY * directionY) / directionX;
      const alongEnd = (length + capLength - offsetY * directionY) / directionX;
      const acrossStart = (offsetY * directionX - radius) / directionY;
      const acrossEnd = (offsetY * directionX + radius) / directionY;
      const left = startX + Math.max(Math.min(alongStart, alongEnd), Math.min(acrossStart, acrossEnd));
      const right = startX + Math.min(Math.max(alongStart, alongEnd), Math.max(acrossStart, acrossEnd));
      const lastColumn = Math.floor(Math.min(width - 1, right));
      const firstColumn = Math.ceil(Math.max(0, left));
      let along = (firstColumn - 1 - startX) * directionX + offsetY * directionY;
      let across = offsetY * directionX - (firstColumn - 1 - startX) * directionY;
      const lastIndex = (row * width + lastColumn) | 0;
      // This loop is most of the rendering time, and Math.min and Math.max are slow in it.
      for (let index = (row * width + firstColumn) | 0; index <= lastIndex; index++) {
        along += directionX;
        across -= directionY;
        const beyondEnd = along > length ? along - length : 0;
        const overhang = along < 0 ? along : beyondEnd;
        const squaredDistance = across * across + overhang * overhang;
        const isSameSurface = Math.abs((surfaceIds[index] ?? 0) - surfaceId) < SAME_SURFACE_DISTANCE;
        if (squaredDistance >= (isSameSurface ? (squaredDistances[index] ?? 0) : radius * radius)) {
          continue;
        }
        if (!isSameSurface) {
          backdrops[index] = pixels[index] ?? 0;
        }
        surfaceIds[index] = surfaceId;
        squaredDistances[index] = squaredDistance;
        const distance = Math.sqrt(squaredDistance);
        if (distance > radius - 1) {
          pixels[index] = blendColors(backdrops[index] ?? 0, outline, ((radius - distance) * 256) | 0);
        } else if (distance > fillRadius) {
          pixels[index] = outline;
        } else {
          const plyIndex = (plyStart + (along + across * PLY_SLANT) * plyFrequency) & (PLY_PROFILE.length - 1);
          const shade = shadow + (PLY_PROFILE[plyIndex] ?? 0) * plyContrast + squaredDistance * roundness;
          const outlineCoverage = (1 - fillRadius + distance) * 256;
          pixels[index] = blendColors(fill, outline, (shade > outlineCoverage ? shade : outlineCoverage) | 0);
        }
      }
    }
  }

  /** Paints the part of `sprite` whose own x lies between `minX` and `maxX`. */
  drawSprite({ bounds, pixels: source }: Sprite, frame: Frame, minX = -Infinity, maxX = Infinity): void {
    const { pixels, surfaceIds, scale, width } = this;
    const [left, top, spriteWidth, spriteHeight] = bounds;
    const colors = new Int32Array(source.buffer, source.byteOffset, source.length / 4);
    const [originX, originY] = this.toPixel(frame.origin);
    const cos = Math.cos(frame.radians) / scale;
    const sin = Math.sin(frame.radians) / scale || 1e-9;
    const [firstX, lastX] = [Math.max(left, minX), Math.min(left + spriteWidth - 0.5, maxX)];
    for (let row = 0; row < width && firstX < lastX; row++) {
      const offsetY = row - originY;
      const alongLimits = [firstX, lastX].map((x) => (x - offsetY * sin) / cos);
      const acrossLimits = [top, top + spriteHeight - 0.5].map((y) => (offsetY * cos - y) / sin);
      const firstColumn = Math.max(0, originX + Math.max(Math.min(...alongLimits), Math.min(...acrossLimits)));
      const lastColumn = Math.min(width - 1, originX + Math.min(Math.max(...alongLimits), Math.max(...acrossLimits)));
      for (let column = Math.ceil(firstColumn); column <= lastColumn; column++) {
        const x = ((column - originX) * cos + offsetY * sin - left) * SPRITE_SCALE;
        const y = (offsetY * cos - (column - originX) * sin - top) * SPRITE_SCALE;
        const color = colors[(y | 0) * spriteWidth * SPRITE_SCALE + (x | 0)] ?? 0;
        const alpha = color >>> 24;
        const index = row * width + column;
        pixels[index] = blendColors(pixels[index] ?? 0, color, alpha + (alpha >> 7));
        if (alpha > 127) {
          surfaceIds[index] = NO_SURFACE;
        }
      }
    }
  }

  /** Fades the bottom of the image into the background. */
  fadeBottom(): void {
    const { pixels, width } = this;
    const background = packColor(...BACKGROUND_COLOR);
    const [, fadedRow] = this.toPixel([0, this.viewport.fadeY, 0]);
    const lastRow = Math.floor(fadedRow);
    const firstRow = Math.floor(lastRow - FADE_HEIGHT * this.scale);
    pixels.fill(background, lastRow * width);
    for (let row = firstRow; row < lastRow; row++) {
      const weight = Math.round(getSmoothStep(firstRow, lastRow, row) * 256);
      for (let index = row * width; index < (row + 1) * width; index++) {
        pixels[index] = blendColors(pixels[index] ?? 0, background, weight);
      }
    }
  }

  private toPixel([x, y]: Point): [x: number, y: number] {
    return [(x - this.viewport.left) * this.scale, (y - this.viewport.top) * this.scale];
  }
}
