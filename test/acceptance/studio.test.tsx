import { checkText } from '@crochet/mobile/src/features/check/testing/checkText';
import { enterText, openTab, pressButton, renderApp } from '@crochet/mobile/src/testing/renderApp';
import { screen } from '@testing-library/react-native';

const FIRST_TWO_ROUNDS = 'Rnd 1: 6 sc in magic ring (6)\nRnd 2: inc in each st around (12)';

it('Correct row in Explain', async () => {
  await renderApp();
  await checkText(`${FIRST_TWO_ROUNDS}\nRnd 3: [sc, inc] × 6 (18)`);
  expect(screen.getByRole('heading', { name: 'Every round adds up' })).toBeVisible();

  screen.unmount();
  await renderApp();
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
  await renderApp();

  await checkText(`${FIRST_TWO_ROUNDS}\nRnd 3: sc 5, inc (12)`);
  expect(screen.getByRole('heading', { name: 'Round 3: the count is off' })).toBeVisible();
  expect(screen.getByText('Expected 7 · found 12')).toBeVisible();
  expect(screen.getByText(/uses only 6 of the 12 stitches/)).toBeVisible();

  await pressButton('Use this fix');
  expect(screen.getByRole('heading', { name: 'Every round adds up' })).toBeVisible();
});
