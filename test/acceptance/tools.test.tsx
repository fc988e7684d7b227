import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { PALETTE_DRAFT } from '@crochet/mobile/src/features/palettes/paletteDraft';
import { createUserPattern } from '@crochet/mobile/src/features/patterns/createUserPattern';
import { openMyPatterns } from '@crochet/mobile/src/features/patterns/testing/openMyPatterns';
import { getAlternatesKey } from '@crochet/mobile/src/storage/ValueStore';
import { openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import { enterText, openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { importPattern } from '@crochet/pattern';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

const MAT = `Table Mat
Gauge: 10 sts and 10 rows = 10 cm
Materials
- Worsted cotton, 100 m

Ch 21.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (20)
Rows 2-20: Ch 1, sc in each st across, turn. (20)`;

const server = setUpServer();

async function openTool(name) {
  await openTab('Tools');
  await pressButton(name);
}

async function launchTool(name, services = createFakeServices()) {
  await renderApp(services);
  await openTool(name);
  return services;
}

async function launchPattern(overrides = {}) {
  const services = createFakeServices();
  const pattern = { ...createUserPattern(importPattern(MAT, services), services.createId(), 'imported'), ...overrides };
  openTestStores(services).recordStore.saveRecord('pattern', pattern.id, pattern);
  await renderApp(services);
  await openMyPatterns();
  await pressButton('Table Mat');
  return services;
}

it('Hook converter', async () => {
  await launchTool('Hook converter', await createSignedInServices(server));

  await enterText('Hook size', '5.0 mm');

  expect(await screen.findByText('5 mm · US H-8 · UK 6')).toBeVisible();
});

it('repeats the result above an open keyboard', async () => {
  await launchTool('Gauge calculator');
  await enterText('Stitches', '14');

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }));

  expect(screen.getAllByText('1.4 stitches per cm', { includeHiddenElements: true })).toHaveLength(2);
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
});

it('shows the error of a number at its field', async () => {
  await launchTool('Gauge calculator');

  await enterText('Stitches', '0');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number above 0.');
});

it("remembers a tool's input after a restart", async () => {
  const services = await launchTool('Tension tester');
  await enterText('The pattern asks for', '14');
  await enterText('Your swatch has', '16');
  await screen.findByText('Go up a hook size');

  await restartApp(services);
  await openTool('Tension tester');

  expect(await screen.findByText('Go up a hook size')).toBeVisible();
});

it('undoes the reset of a standalone counter', async () => {
  const services = createFakeServices();
  openTestStores(services).recordStore.createRecord('counter', { label: 'Squares', value: 12, step: 1 });
  await launchTool('Counters', services);
  await pressButton('Squares: 12');
  await pressButton('Reset to 0');

  await pressButton('Squares: undo reset');

  expect(screen.getByRole('button', { name: 'Squares: 12' })).toBeVisible();
});

it('saves a palette as a record', async () => {
  const services = await launchTool('Palette designer');
  await pressButton(/Change colour 2/);
  await enterText('Colour code', '#123456');
  await pressButton('Use this colour');
  await pressButton('Move colour 2 up');

  await pressButton('Save palette');
  await enterText('Name', 'Harbour');
  await pressButton('Save as a new palette');

  const [{ data }] = openTestStores(services).recordStore.listRecords('palette');
  expect([data.name, data.colors[0]]).toEqual(['Harbour', '#123456']);
});

it('cannot undo the edit of one palette draft in the other', async () => {
  const services = createFakeServices();
  const alternate = { paletteId: null, colors: [{ hex: '#123456', isLocked: false }] };
  openTestStores(services).accountValueStore.setValue(getAlternatesKey(PALETTE_DRAFT), [alternate]);
  await launchTool('Palette designer', services);
  await pressButton('Move colour 2 up');

  await pressButton('Switch drafts');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('saves a resized pattern and opens it', async () => {
  await launchPattern();
  await pressButton('Resize');

  await enterText('Width', '30');
  await pressButton('Rewrite the rows');
  await pressButton('Save as a new pattern');

  expect(await screen.findByRole('heading', { name: 'Table Mat (30 cm)' })).toBeVisible();
  expect(screen.getByText('Ch 31.')).toBeVisible();
});

it('withdraws a resized result when the size is edited', async () => {
  await launchPattern();
  await pressButton('Resize');
  await pressButton('Rewrite the rows');
  await screen.findByText('Every new row adds up');

  await enterText('Width', '30');

  expect(screen.queryByRole('button', { name: 'Save as a new pattern' })).toBeNull();
});

it('gives the size of a toy by yarn weight', async () => {
  await launchPattern({ category: 'amigurumi', yarnWeight: 3, hookMm: 3, finishedSize: { heightCm: 10 } });

  await pressButton('Resize');

  expect(await screen.findByText('Height 22 cm')).toBeVisible();
});

it('locks a resized Pro pattern for a free user', async () => {
  await launchPattern({ source: 'resized', isPro: true });

  expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeVisible();
  expect(screen.queryByText('Ch 21.')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Edit pattern' })).toBeNull();
});

it("counts the skeins of each substitute for a pattern's yarn", async () => {
  await launchPattern();

  await pressButton('Substitute yarn');

  expect(await screen.findAllByText(/^[12] balls?$/)).toHaveLength(5);
});

it('suggests catalog yarns for a yarn that the AI describes', async () => {
  await launchTool('Substitute yarn', await createSignedInServices(server));
  await enterText('Brand or yarn name', 'Village Mill Cotton');
  await pressButton('My yarn is not listed');

  await pressButton('Fill in with AI');
  await pressButton('Allow and continue');
  await screen.findByText(/AI filled this in/);
  await pressButton('Find substitutes');

  expect(await screen.findByText('Worsted (aran) · 100% cotton · 85 m in 50 g')).toBeVisible();
  expect(screen.getAllByText('Why it matches')).toHaveLength(5);
});
