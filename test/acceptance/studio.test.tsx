import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { checkText, openCheck } from '@crochet/mobile/src/features/check/testing/checkText';
import { openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import { enterText, openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

const FIRST_TWO_ROUNDS = 'Rnd 1: 6 sc in magic ring (6)\nRnd 2: inc in each st around (12)';
const INCORRECT_PATTERN = 'Rnd 1: 6 sc in magic ring (6)\nRnd 2: inc × 6 (12)\nRnd 3: [sc 2, inc] × 6 (18)';

const server = setUpServer();

it('Correct row in Explain', async () => {
  const services = await createSignedInServices(server);
  await renderApp(services);
  await checkText(`${FIRST_TWO_ROUNDS}\nRnd 3: [sc, inc] × 6 (18)`);
  expect(screen.getByRole('heading', { name: 'Every round adds up' })).toBeVisible();

  await restartApp(services);
  await openTab('AI Studio');
  await pressButton('Explain');
  await enterText('Row', '[sc, inc] × 6 (18)');
  await enterText('Stitches in the row before (optional)', '12');
  expect(screen.getByText('It adds up')).toBeVisible();

  await pressButton('inc');
  expect(screen.getByRole('heading', { name: 'Increase' })).toBeVisible();
  expect(screen.getByText('Work 1 more in that same stitch.')).toBeVisible();
  expect(screen.getByRole('img', { name: 'Chart symbol for Increase' })).toBeVisible();

  await pressButton('Watch video');
  expect(await screen.findByText(/^Moving on for the second stitch/)).toBeVisible();
});

it('Incorrect row in Check', async () => {
  await renderApp(await createSignedInServices(server));

  await checkText(`${FIRST_TWO_ROUNDS}\nRnd 3: sc 5, inc (12)`);
  expect(screen.getByRole('heading', { name: 'Round 3: the count is off' })).toBeVisible();
  expect(screen.getByText('Expected 7 · found 12')).toBeVisible();
  expect(screen.getByText(/uses only 6 of the 12 stitches/)).toBeVisible();

  await pressButton('Use this fix');
  expect(screen.getByRole('heading', { name: 'Every round adds up' })).toBeVisible();
});

describe('Check', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    await renderApp(services);
  });

  function getProjectPattern() {
    return openTestStores(services).recordStore.listRecords('projectPattern')[0].data.pattern;
  }

  it('keeps text without rows in the field and says why', async () => {
    await checkText('A lovely hat');

    expect(screen.getByRole('alert')).toHaveTextContent(/No rows were found/);
    expect(screen.getByLabelText('Pattern text')).toHaveDisplayValue('A lovely hat');
  });

  it('keeps the text after a restart', async () => {
    await checkText(INCORRECT_PATTERN);

    await restartApp(services);
    await openCheck();

    expect(screen.getByLabelText('Pattern text')).toHaveDisplayValue(INCORRECT_PATTERN);
  });

  it('undoes a fix', async () => {
    await checkText(INCORRECT_PATTERN);
    await pressButton('Use this fix');

    await pressButton('Undo the last fix');

    expect(screen.getByRole('heading', { name: '1 round needs a fix' })).toBeVisible();
  });

  it('starts a project from the corrected text', async () => {
    await checkText(INCORRECT_PATTERN);
    await pressButton('Use this fix');

    await pressButton('Save and start project');

    expect(getProjectPattern().sections[0].rows[2].text).toBe('[sc 1, inc] × 6 (18)');
  });

  it('saves the terms that the user chooses for ambiguous text', async () => {
    await checkText('Row 1: 10 dc (10)\nRow 2: dc in each st (10)');
    fireEvent.press(screen.getByRole('radio', { name: 'UK terms' }));

    await pressButton('Save and start project');

    expect(getProjectPattern().termsStyle).toBe('UK');
  });

  it('saves the size that the user chooses', async () => {
    await checkText('Sizes: S (M, L)\n\nRow 1: sc 10 (12, 14)\nRow 2: sc in each st');
    fireEvent.press(screen.getByRole('radio', { name: 'L' }));

    await pressButton('Save and start project');

    expect(getProjectPattern().sizes).toEqual({ names: ['S', 'M', 'L'], selectedIndex: 2 });
  });

  it('shows an issue at the end of a long pattern without scrolling', async () => {
    const correctRows = Array.from({ length: 199 }, (_, index) => `Row ${index + 1}: sc 20 (20)`);

    await checkText([...correctRows, 'Row 200: sc 20 (21)'].join('\n'));

    expect(screen.getByRole('heading', { name: 'Row 200: the count is off' })).toBeVisible();
  });
});
