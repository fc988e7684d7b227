import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { openMyPatterns } from '@crochet/mobile/src/features/patterns/testing/openMyPatterns';
import { storePattern } from '@crochet/mobile/src/features/tracker/testing/builders';
import { addNote } from '@crochet/mobile/src/features/tracker/testing/openTracker';
import { openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import { enterText, openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { createPdf } from '@crochet/server/modules/imports/testing/createPdf';
import { screen, waitFor } from '@testing-library/react-native';

import { createOnlineServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

function createSectionText(heading) {
  return `${heading}
Rnd 1: 6 sc in magic ring (6)
Rnd 2: [sc in next st, 2 sc in next
st] 3 times (9)
Rnds 3-6: sc in each st around (9)
Fasten off, leaving a long tail.`;
}

const RABBIT_PAGES = [
  [`Clover Rabbit\nDesigned by Ada Example\n\n${createSectionText('Body')}`, createSectionText('Arms (make 2)')],
  [
    createSectionText('Legs (make 2)'),
    `${createSectionText('Ears (make 2)')}\n\nAssembly\nSew every piece to the body.`,
  ],
];

const DISHCLOTH = `Dishcloth

Gauge: 20 sts and 20 rows = 10 cm in sc

Ch 41.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (40)
Rows 2-50: Ch 1, sc in each st across, turn. (40)`;

const FIRST_ROUND = 'Rnd 1: 6 sc in magic ring (6)';
const SECOND_ROUND = 'Rnd 2: inc in each st around (12)';
const ROWS_LABEL = 'Rows and steps, one on each line';

const server = setUpServer();

async function choosePdf(content) {
  const services = createOnlineServices(server);
  services.documentPicker.document = { name: 'rabbit.pdf', content };
  await renderApp(services);
  await openMyPatterns();
  await pressButton('Import a pattern');
  await pressButton('Choose a PDF');
  return services;
}

async function selectSectionCopy(name) {
  await pressButton(/Choose a piece/);
  await pressButton(name);
}

async function advanceRounds(roundCount) {
  for (let index = 0; index < roundCount; index += 1) {
    await pressButton('Next round');
  }
}

it('Multi-piece PDF import', async () => {
  const pdf = await createPdf(RABBIT_PAGES);
  const services = await choosePdf(pdf);
  await pressButton('Send and read');
  expect(await screen.findByRole('heading', { name: 'Every round adds up' })).toBeVisible();

  await pressButton('Continue');
  await pressButton('Save pattern');
  await pressButton('Open the original PDF');
  expect(screen.getByText('By Ada Example')).toBeVisible();
  expect(services.files.getByteCount(services.pdfViewer.openedPaths[0])).toBe(pdf.length);

  await pressButton('Start project');
  await selectSectionCopy('Arm 2 of 2');
  await advanceRounds(3);
  await addNote('Changed to grey here');
  await selectSectionCopy('Ear 1 of 2');
  await advanceRounds(2);

  await restartApp(services);
  await openTab('Projects');
  await pressButton('Clover Rabbit');
  expect(screen.getByText('Round 3 of 6')).toBeVisible();
  expect(screen.queryByText('Changed to grey here')).toBeNull();
  await selectSectionCopy('Arm 2 of 2');
  expect(screen.getByText('Round 4 of 6')).toBeVisible();
  expect(screen.getByText('Changed to grey here')).toBeVisible();
  await selectSectionCopy('Leg 2 of 2');
  expect(screen.getByText('Round 1 of 6')).toBeVisible();
});

it('keeps the PDF when clearing its text is undone', async () => {
  await choosePdf(await createPdf(RABBIT_PAGES));
  await pressButton('Send and read');
  await pressButton('Edit the text');

  await pressButton('Clear');
  await pressButton('Undo');
  await pressButton('Review pattern');
  await pressButton('Continue');
  await pressButton('Save pattern');

  expect(await screen.findByRole('button', { name: 'Open the original PDF' })).toBeVisible();
});

it('names the cause when a PDF is a scan', async () => {
  await choosePdf(await createPdf([[]]));

  await pressButton('Send and read');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This PDF is a scan/);
});

it('shows the shape and the size of a pattern without an image', async () => {
  const services = createFakeServices();
  storePattern(services, DISHCLOTH);
  await renderApp(services);
  await openMyPatterns();

  await pressButton('Dishcloth');

  expect(await screen.findByRole('img', { name: 'Shape of the piece, Width 20 cm, Length 25 cm' })).toBeVisible();
});

describe('with a stored pattern', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    storePattern(services, `Coaster / mat\n\n${FIRST_ROUND}`);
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
});
