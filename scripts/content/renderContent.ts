import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { checkContent, formatViolation } from '@crochet/geometry/content';
import type { Pattern } from '@crochet/pattern';
import sharp from 'sharp';

import { DRAFT_QUALITY, FINAL_QUALITY, renderImage, type RenderQuality } from '../images/renderImage';
import { renderVideos } from '../videos/renderVideos';
import { MAX_SHEET_ENTRY_COUNT, writeContactSheet, type SheetEntry } from './contactSheet';
import { formatSummary } from './formatSummary';
import { getImageStamp, getImageState } from './imageHash';
import { forEachPattern, listPatternFiles, reportProblem, resolveArgumentPath } from './patternFiles';

const DEFAULT_OUTPUT_DIRECTORY = '.data/drafts';
const WEBP_QUALITY = 76;

function renderPattern(pattern: Pattern, quality: RenderQuality): ReturnType<typeof sharp> {
  return sharp(renderImage(pattern, quality), { raw: { width: quality.sizePx, height: quality.sizePx, channels: 3 } });
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    draft: { type: 'boolean' },
    sheet: { type: 'boolean' },
    force: { type: 'boolean' },
    output: { type: 'string' },
  },
});
const outputDirectory = values.output ? resolveArgumentPath(values.output) : path.resolve(DEFAULT_OUTPUT_DIRECTORY);
if (values.draft ?? values.sheet) mkdirSync(outputDirectory, { recursive: true });

const entries: SheetEntry[] = [];
await forEachPattern(listPatternFiles(positionals), async ({ slug, pattern }, file) => {
  const imagePath = values.draft ? path.join(outputDirectory, `${slug}.png`) : file.imagePath;
  if (values.draft) {
    checkContent(pattern).forEach((violation) => reportProblem(file, formatViolation(violation)));
    await renderPattern(pattern, DRAFT_QUALITY).toFile(imagePath);
    console.log(`${slug}: ${formatSummary(pattern)}`);
  } else if (pattern.imageSource === 'rendered' && (values.force ?? getImageState(pattern, imagePath) !== 'current')) {
    const metadata = { IFD0: { ImageDescription: getImageStamp(pattern) } };
    const { size } = await renderPattern(pattern, FINAL_QUALITY)
      .withExif(metadata)
      .webp({ quality: WEBP_QUALITY, smartSubsample: true })
      .toFile(imagePath);
    console.log(`${slug}: ${Math.round(size / 1000)} KB`);
  }
  entries.push({ slug, imagePath });
});

for (let start = 0; values.sheet && start < entries.length; start += MAX_SHEET_ENTRY_COUNT) {
  const sheetPath = path.join(outputDirectory, `sheet-${start / MAX_SHEET_ENTRY_COUNT + 1}.jpg`);
  await writeContactSheet(entries.slice(start, start + MAX_SHEET_ENTRY_COUNT), sheetPath);
  console.log(sheetPath);
}

if (positionals.length === 0 && !values.draft) await renderVideos();
