import { createRows, createSource } from '@crochet/server/modules/catalog/testing/createSource';
import { createImage } from '@crochet/server/modules/media/testing/mediaRequests';

/** Follows a mailed link, whose host is the PUBLIC_URL of the tests. */
export async function openSignInLink(page, serverUrl, mailedUrl) {
  const { pathname, hash } = new URL(mailedUrl);
  await page.goto(serverUrl + pathname + hash);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

async function uploadFile(page, button, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(file);
}

async function selectOption(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).click();
}

/** Fills in a new, free pattern that passes the content rules. */
export async function writePattern(page, title) {
  await page.getByRole('menuitem', { name: 'Patterns' }).click();
  await page.getByRole('link', { name: 'Create' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Description' }).fill(createSource().description);
  await selectOption(page, 'Category', 'Home');
  await selectOption(page, 'Difficulty', 'Beginner');
  await selectOption(page, 'Access', 'Free');
  await page.getByRole('spinbutton', { name: 'Hook (mm)' }).fill('5');
  await page.getByRole('textbox', { name: 'Rows' }).fill(createRows());
  await page.getByRole('textbox', { name: 'Other fields' }).fill('stitchMultiple: { multiple: 1, offset: 0 }');
  const image = { name: 'mat.png', mimeType: 'image/png', buffer: await createImage().png().toBuffer() };
  await uploadFile(page, page.getByRole('button', { name: 'Upload a picture' }), image);
  await page.getByRole('button', { name: 'Replace the picture' }).waitFor();
}

export async function savePattern(page, status) {
  await page.getByRole('radio', { name: status, exact: true }).check();
  await page.getByRole('button', { name: 'Save' }).click();
}
