import { openMyPatterns } from '@crochet/mobile/src/features/patterns/testing/openMyPatterns';
import { enterText, openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { createPdf } from '@crochet/server/modules/imports/testing/createPdf';
import { screen } from '@testing-library/react-native';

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
  await pressButton('Note');
  await enterText('Your note', 'Changed to grey here');
  await pressButton('Save note');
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
