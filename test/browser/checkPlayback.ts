// `npm run check:playback`: plays a stitch video through expo-video in Chromium. It is separate from `npm test`
// because it first builds the preview.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, it } from 'node:test';

import { launchChromium } from '@crochet/server/testing/launchChromium';
import { serveDirectory } from '@crochet/server/testing/serveDirectory';
import sharp from 'sharp';

import { ROOT_DIRECTORY, runTool } from '../../scripts/native/runTool';

const PREVIEW_DIRECTORY = join(ROOT_DIRECTORY, 'dev/preview');
const [A_SECONDS, B_SECONDS] = [4, 6.5];

runTool(['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'], {
  workingDirectory: PREVIEW_DIRECTORY,
});
const site = await serveDirectory(join(PREVIEW_DIRECTORY, 'dist'));
const browser = await launchChromium();
after(() => Promise.all([browser.close(), site.close()]));

async function openChainVideo() {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await page.goto(site.url);
  for (const name of ['Continue without account', 'Stitch guide', 'Chain']) {
    await pressButton(name);
  }
  await page.waitForFunction('document.querySelector("video")?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA');
  return {
    page,
    pressButton,
    video: page.locator('video'),
    mirrorSwitch: page.getByRole('switch', { name: 'Mirror' }),
  };
}

/** Returns the half of the video, as it appears on the screen, that holds more of the gold working yarn. */
async function findWorkingYarnSide(video) {
  const { data, info } = await sharp(await video.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  let balance = 0;
  for (let index = 0; index < info.width * info.height; index++) {
    const [, green, blue] = data.subarray(index * info.channels, index * info.channels + 3);
    balance += green - blue > 80 ? Math.sign((index % info.width) - info.width / 2) : 0;
  }
  return ['left', 'neither', 'right'][Math.sign(balance) + 1];
}

/** Plays on until the time jumps back, and returns the times on either side of the jump. */
function waitForJump(video) {
  return video.evaluate(async (element) => {
    let fromSeconds;
    do {
      fromSeconds = element.currentTime;
      await new Promise(requestAnimationFrame);
    } while (element.currentTime >= fromSeconds && !element.ended);
    return { fromSeconds, toSeconds: element.currentTime };
  });
}

it('loops between A and B, mirrored', async (context) => {
  const { page, pressButton, video, mirrorSwitch } = await openChainVideo();
  const setMarker = async (name, seconds) => {
    await pressButton('Play');
    await page.waitForFunction(`document.querySelector("video").currentTime >= ${seconds}`);
    await pressButton('Pause');
    await pressButton(name);
    return video.evaluate((element) => element.currentTime);
  };
  const startSeconds = await setMarker('Set A', A_SECONDS);
  const endSeconds = await setMarker('Set B', B_SECONDS);
  await mirrorSwitch.click();

  await pressButton('Play');
  await page.waitForFunction(`document.querySelector("video").currentTime < ${endSeconds - 1}`);
  const jumps = [await waitForJump(video), await waitForJump(video)];

  context.diagnostic(JSON.stringify({ startSeconds, endSeconds, jumps }));
  for (const { fromSeconds, toSeconds } of jumps) {
    assert.ok(Math.abs(fromSeconds - endSeconds) < 0.5 && Math.abs(toSeconds - startSeconds) < 0.5);
  }
  assert.equal(await findWorkingYarnSide(video), 'right');
});

it('shows the working yarn on the left without the mirror', async () => {
  const { video } = await openChainVideo();
  assert.equal(await findWorkingYarnSide(video), 'left');
});
