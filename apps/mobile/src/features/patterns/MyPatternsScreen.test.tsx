import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { screen, waitFor } from '@testing-library/react-native';

import { openTestStores } from '../../testing/openTestStores';
import { enterText, openTab, pressButton, renderApp, restartApp } from '../../testing/renderApp';
import { createPattern } from '../tracker/testing/builders';
import { openMyPatterns } from './testing/openMyPatterns';

const FIRST_ROUND = 'Rnd 1: 6 sc in magic ring (6)';
const SECOND_ROUND = 'Rnd 2: inc in each st around (12)';
const ROWS_LABEL = 'Rows and steps, one on each line';

let services;

beforeEach(async () => {
  services = createFakeServices();
  const pattern = createPattern(`Coaster / mat\n\n${FIRST_ROUND}`);
  openTestStores(services).recordStore.saveRecord('pattern', pattern.id, pattern);
  await renderApp(services);
  await openMyPatterns();
});

function findStoredPattern(title) {
  return waitFor(
    () =>
      openTestStores(services)
        .recordStore.listRecords('pattern')
        .find(({ data }) => data.title === title).data,
  );
}

it('restores a deleted pattern', async () => {
  await pressButton('Coaster / mat');
  await pressButton('Delete');
  await pressButton('Delete pattern');

  await pressButton('Recently deleted');
  await pressButton('Restore Coaster / mat');

  expect(screen.getByRole('button', { name: 'Coaster / mat' })).toBeVisible();
});

it('shares a PDF whose name is the title without path separators', async () => {
  await pressButton('Coaster / mat');

  await pressButton('Print or share');
  await pressButton('Share as a PDF');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Coaster mat.pdf' }]));
});

describe('import from photos', () => {
  it('joins the text of two photos and keeps the credit', async () => {
    services.photoPicker.photos.push(services.photoPicker.photos[0]);
    services.textRecognizer.nextTexts.push(`Ball\n${FIRST_ROUND}`, SECOND_ROUND);
    await pressButton('Import a pattern');
    await pressButton('Choose photos');
    await screen.findByText(/Added the text of 2 photos/);

    await pressButton('Review pattern');
    await pressButton('Continue');
    await enterText('Designer (optional)', 'Ada');
    await pressButton('Save pattern');

    expect(await findStoredPattern('Ball')).toMatchObject({
      designerName: 'Ada',
      sections: [{ rows: [{ index: 1 }, { index: 2 }] }],
    });
  });

  it('says when a photo has no text', async () => {
    services.textRecognizer.nextTexts.push('');
    await pressButton('Import a pattern');

    await pressButton('Photograph a page');

    expect(await screen.findByText(/No text was found in that photo/)).toBeVisible();
  });
});

describe('editor', () => {
  it('checks a new pattern while it is typed, and saves the fix', async () => {
    await pressButton('Write your own');
    await enterText('Title', 'Ball');
    await openTab('Rows');
    await enterText(ROWS_LABEL, `${FIRST_ROUND}\nRnd 2: inc in each st around (13)`);

    await pressButton('Use this fix');
    await pressButton('Save pattern');

    expect((await findStoredPattern('Ball')).sections[0].rows[1].text).toBe('inc in each st around (12)');
  });

  it('keeps an unsaved draft after a restart', async () => {
    await pressButton('Coaster / mat');
    await pressButton('Edit pattern');
    await enterText(ROWS_LABEL, 'Rnd 1: 8 sc');

    await restartApp(services);
    await openMyPatterns();
    await pressButton('Coaster / mat');
    await pressButton('Edit pattern');

    expect(screen.getByLabelText(ROWS_LABEL)).toHaveDisplayValue('Rnd 1: 8 sc');
  });

  it('shows a saved change and drops its draft', async () => {
    await pressButton('Coaster / mat');
    await pressButton('Edit pattern');
    await enterText(ROWS_LABEL, `${FIRST_ROUND}\n${SECOND_ROUND}`);

    await pressButton('Save pattern');
    await screen.findByText('inc in each st around (12)');
    await pressButton('Edit pattern');

    expect(screen.queryByText(/unsaved changes/)).toBeNull();
  });

  it('rejects a pattern without rows', async () => {
    await pressButton('Write your own');
    await enterText('Title', 'Ball');

    await pressButton('Save pattern');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Write at least one row/);
  });
});
