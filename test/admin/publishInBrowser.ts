// A child process of the acceptance tests, since Playwright does not run in Jest's React Native environment.
import { launchChromium } from '@crochet/server/testing/launchChromium';

import { openSignInLink, savePattern, writePattern } from './adminSteps';

const [serverUrl, mailedUrl, title] = process.argv.slice(2);
const browser = await launchChromium();
try {
  const page = await browser.newPage();
  await openSignInLink(page, serverUrl, mailedUrl);
  await writePattern(page, title);
  await savePattern(page, 'Published');
  await page.getByText('Saved', { exact: true }).waitFor();
} finally {
  await browser.close();
}
