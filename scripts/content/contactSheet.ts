import sharp from 'sharp';

export interface SheetEntry {
  slug: string;
  imagePath: string;
}

export const MAX_SHEET_ENTRY_COUNT = 12;
const COLUMN_COUNT = 4;
const TILE_SIZE_PX = 360;
const LABEL_HEIGHT_PX = 26;

/** Writes `entries` as a grid of images, each above its slug. */
export async function writeContactSheet(entries: readonly SheetEntry[], outputPath: string): Promise<void> {
  const rowHeight = TILE_SIZE_PX + LABEL_HEIGHT_PX;
  const width = Math.min(COLUMN_COUNT, entries.length) * TILE_SIZE_PX;
  const height = Math.ceil(entries.length / COLUMN_COUNT) * rowHeight;
  const tiles = await Promise.all(
    entries.map(async ({ slug, imagePath }, index) => ({
      slug,
      input: await sharp(imagePath).resize(TILE_SIZE_PX, TILE_SIZE_PX).png({ compressionLevel: 0 }).toBuffer(),
      left: (index % COLUMN_COUNT) * TILE_SIZE_PX,
      top: Math.floor(index / COLUMN_COUNT) * rowHeight,
    })),
  );
  const labels = tiles.map(
    ({ slug, left, top }) => `<text x="${left + TILE_SIZE_PX / 2}" y="${top + rowHeight - 8}">${slug}</text>`,
  );
  const svg = `<svg width="${width}" height="${height}" font-family="sans-serif" font-size="16" text-anchor="middle">
    <rect width="100%" height="100%" fill="white"/>${labels.join('')}</svg>`;
  await sharp(Buffer.from(svg)).composite(tiles).jpeg({ quality: 88 }).toFile(outputPath);
}
