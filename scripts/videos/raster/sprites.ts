import sharp from 'sharp';

/** Sprite pixels per scene unit. */
export const SPRITE_SCALE = 4;

type Bounds = [left: number, top: number, width: number, height: number];

export interface Sprite {
  bounds: Bounds;
  /** RGBA. */
  pixels: Uint8Array;
}

const GRADIENTS = `<linearGradient id="metal" gradientUnits="userSpaceOnUse" x1="0" y1="-20" x2="0" y2="24">
  <stop stop-color="#8fa9c4"/><stop offset=".24" stop-color="#dfeaf5"/>
  <stop offset=".5" stop-color="#a3bbd4"/><stop offset="1" stop-color="#6f8cad"/></linearGradient>`;
const METAL = 'fill="url(#metal)" stroke="#2c3e58" stroke-width="1.8" stroke-linejoin="round"';
const SKIN = 'fill="#dcae8c" stroke="#96674a" stroke-width="1.8"';

const HOOK = `<path ${METAL} d="M1000 -15H-10C-28 -15 -38 -8 -38 1C-38 14 -14 24 14 22Q21 21 15 17
  C6 13 -9 11 -9 3C-9 -3 2 -4 12 -2C36 2 48 15 72 15H1000Z"/>`;

const FINGERS = `<path ${SKIN} d="M-700 -110C-400 -110 -300 -84 -200 -82L160 -72a36 36 0 0 1 0 72H-190H190a36 36 0 0 1 0 72
  L-230 80H-120a34 34 0 0 1 0 68H-240H-150a30 30 0 0 1 0 60L-700 230Z"/>
  <path fill="none" stroke="#b98865" stroke-width="2" stroke-linecap="round"
    d="M70 -60q6 21 0 42M-50 -62q7 23 0 46M-60 -58q5 19 0 38M92 18q6 21 0 42M-36 16q7 23 0 46M-46 20q5 19 0 38"/>`;

const BLADE = `<ellipse cx="-92" cy="-24" rx="32" ry="20" fill="none" stroke="#3d6b50" stroke-width="11"/>
  <path ${METAL} d="M-64 -20L-6 -6L130 -2Q80 20 -4 13L-66 -9Z"/><circle r="4" fill="#2c3e58"/>`;

async function drawSprite(markup: string, bounds: Bounds): Promise<Sprite> {
  const [, , width, height] = bounds;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${bounds.join(' ')}"
    width="${width * SPRITE_SCALE}" height="${height * SPRITE_SCALE}">${GRADIENTS}${markup}</svg>`;
  // The blur antialiases the nearest-neighbor lookup.
  return { bounds, pixels: await sharp(Buffer.from(svg)).blur(1.3).ensureAlpha().raw().toBuffer() };
}

export type Sprites = Record<'hook' | 'barb' | 'fingers' | 'upperBlade' | 'lowerBlade', Sprite>;

export async function loadSprites(): Promise<Sprites> {
  return {
    hook: await drawSprite(HOOK, [-42, -19, 1000, 46]),
    barb: await drawSprite(HOOK, [-42, 6, 66, 21]),
    fingers: await drawSprite(FINGERS, [-400, -110, 636, 336]),
    upperBlade: await drawSprite(BLADE, [-134, -54, 268, 108]),
    lowerBlade: await drawSprite(`<g transform="scale(1 -1)">${BLADE}</g>`, [-134, -54, 268, 108]),
  };
}
