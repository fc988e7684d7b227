import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { requestSignInLink } from '@crochet/mobile/src/features/account/testing/requestSignInLink';
import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { addNote, chooseMenuItem, openTracker } from '@crochet/mobile/src/features/tracker/testing/openTracker';
import { BALL, BEAR } from '@crochet/mobile/src/features/tracker/testing/patternTexts';
import { enterText, pressButton, renderApp } from '@crochet/mobile/src/testing/renderApp';
import { storeSettings } from '@crochet/mobile/src/testing/storeSettings';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOnlineServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';
import { waitWithClocksRunning } from '../support/waitWithClocksRunning';

const US_HAT = `Everyday Hat

Rnd 1: 8 sc in magic ring (8)
Rnd 2: 2 dc in each st around (16)
Rnd 3: [hdc in next st, 2 hdc in next st] x 8 (24)`;

const server = setUpServer({ PATH: process.env.PATH });

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function startAtRow(text, rowNumber) {
  storeProject(services, { name: 'Toy', text, rowNumber });
  await renderApp(services);
  await openTracker('Toy');
}

function advanceTime(durationMs) {
  return act(async () => services.clock.advanceTime(durationMs));
}

it('US pattern in UK terms', async () => {
  storeSettings(services, { termsStyle: 'UK' });
  await startAtRow(US_HAT, 1);
  expect(screen.getByText('UK terms')).toBeVisible();
  expect(screen.getByRole('button', { name: '8 dc in magic ring' })).toBeVisible();
  expect(screen.getByText('Make a magic ring. 1 double crochet in the ring')).toBeVisible();

  await pressButton('Next round');
  expect(screen.getByText(/^1 treble.* in the next stitch$/)).toBeVisible();

  await pressButton('2 tr in each st around');
  expect(screen.getByRole('heading', { name: /^Treble/ })).toBeVisible();
});

it("shows a pattern in the terms of the device's region before any setting is chosen", async () => {
  services.regionCode = 'GB';

  await startAtRow(BALL, 1);

  expect(screen.getByText(/UK terms/)).toBeVisible();
});

describe('counting', () => {
  it('counts two taps that arrive before one render', async () => {
    await startAtRow(BALL, 5);
    const target = screen.getByRole('button', { name: /Tap when done/ });

    act(() => [target, target].forEach((element) => fireEvent.press(element)));

    expect(screen.getByText('2 of 15 stitches made')).toBeVisible();
  });

  it('explains a chip', async () => {
    await startAtRow(BALL, 3);

    await pressButton('inc');

    expect(screen.getByRole('heading', { name: /Increase/ })).toBeVisible();
  });

  it('continues with the next section copy after the last row', async () => {
    await startAtRow(BEAR, 4);

    await pressButton('Finish last round');
    await pressButton(/Next: Arm 1 of 2/);

    expect(screen.getByText('Round 1 of 6')).toBeVisible();
  });

  it('offers to finish the project after the last step', async () => {
    await startAtRow(BALL, 20);

    await pressButton(/Fasten off/);
    await pressButton(/Finish project/);
    await pressButton('Mark as finished');

    expect(screen.getByRole('button', { name: /Tap to reopen/ })).toBeVisible();
  });

  it('counts an extra counter by its step', async () => {
    await startAtRow(null, 1);
    await chooseMenuItem('Extra counters');
    await pressButton('New counter');
    await enterText('Name', 'Stripes');
    await enterText('Each tap adds', '2');
    await pressButton('Save counter');

    await pressButton('Stripes: add 2');

    expect(screen.getByRole('button', { name: 'Stripes: 2' })).toBeVisible();
  });
});

describe('corrections', () => {
  it('opens the editor at the current row', async () => {
    await startAtRow('Row 1: sc 9 (9)\nRows 2-3: hdc 9 (9)\nRow 4: dc 9 (9)', 3);

    await chooseMenuItem('Correct this row');

    expect(await screen.findByLabelText('Your correction')).toHaveDisplayValue('Rows 2-3: hdc 9 (9)');
  });

  it('keeps the position and the note when the row is corrected', async () => {
    await startAtRow(BALL, 3);
    await pressButton(/Tap when done/);
    await addNote('Count again');

    await chooseMenuItem('Correct this round');
    const field = screen.getByLabelText('Your correction');
    fireEvent.changeText(field, field.props.value.replace('[sc 3, inc]', '[sc, inc, sc 2]'));
    await pressButton('Save pattern');

    expect(await screen.findByRole('button', { name: /^Increase.* 1 of 15 stitches made/ })).toBeVisible();
    expect(screen.getByText('Count again')).toBeVisible();
  });

  it('keeps the position and the note on their row when a row is inserted before it', async () => {
    await startAtRow('Row 1: sc 10 (10)\nRow 2: hdc 10 (10)', 2);
    await addNote('Keep it loose');

    await chooseMenuItem('Correct this row');
    await pressButton('Edit the whole pattern');
    await enterText('Rows and steps, one on each line', 'Row 1: sc 10 (10)\nRow 2: dc 10 (10)\nRow 3: hdc 10 (10)');
    await pressButton('Save pattern');

    expect(await screen.findByText('Row 3 of 3')).toBeVisible();
    expect(screen.getByText('Keep it loose')).toBeVisible();
  });
});

describe('annotations', () => {
  it('shows a note only in its row', async () => {
    await startAtRow(BALL, 5);
    await addNote('Second ball');

    await pressButton('Next round');
    expect(screen.queryByText('Second ball')).toBeNull();

    await pressButton('Previous round');
    expect(screen.getByText('Second ball')).toBeVisible();
  });

  it('names the limit of a note that is too long', async () => {
    await startAtRow(null, 1);
    await pressButton('Note');

    await enterText('Your note', 'x'.repeat(1_003));

    expect(screen.getByRole('alert')).toHaveTextContent('The limit is 1,000 characters. Remove 3.');
  });

  it('asks before it discards a typed note', async () => {
    await startAtRow(null, 1);
    await pressButton('Note');
    await enterText('Your note', 'Second ball');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Second ball');
  });

  it('hides a mistake flag that is resolved', async () => {
    await startAtRow(null, 5);
    await pressButton('Mistake');
    await enterText(/What went wrong/, 'One short');
    await pressButton('Save flag');

    await pressButton('One short');
    await pressButton('Mark as fixed');

    expect(screen.queryByText('One short')).toBeNull();
  });

  it('returns to the stitch of a checkpoint', async () => {
    await startAtRow(BALL, 5);
    await pressButton(/Tap when done/);
    await pressButton('Checkpoint');
    await pressButton('Save checkpoint');
    await pressButton('Next round');

    await chooseMenuItem('Notes and checkpoints');
    await pressButton('Return here: Round 5 of 19');

    expect(screen.getByText('1 of 15 stitches made')).toBeVisible();
  });
});

describe('time', () => {
  it('shows the time since the last tap', async () => {
    await startAtRow(null, 5);

    await advanceTime(10_000);

    expect(screen.getByText('Last tap 10 s ago')).toBeVisible();
  });

  it('accrues time only in the foreground', async () => {
    await startAtRow(null, 1);
    await advanceTime(2 * 60_000);

    act(() => services.appLifecycle.setForeground(false));
    await advanceTime(5 * 60_000);

    expect(screen.getByText('2 min')).toBeVisible();
  });

  it('keeps the screen on only while the tracker is shown', async () => {
    await startAtRow(null, 1);
    expect(services.keepAwake.lockCount).toBe(1);

    await chooseMenuItem('Hook and yarn');

    expect(services.keepAwake.lockCount).toBe(0);
  });
});

describe('hands-free mode', () => {
  it('counts on "next" and says the following instruction', async () => {
    await startAtRow(BALL, 19);
    await pressButton('Start hands-free');
    await screen.findByRole('button', { name: 'Stop hands-free' });
    await advanceTime(500);

    act(() => services.speechRecognizer.session.onTranscript('Next'));
    await advanceTime(500);
    await advanceTime(500);

    expect(services.speechSynthesizer.spokenTexts).toEqual([
      'Round 19. Stuff firmly.',
      '1 single crochet in the next stitch',
    ]);
  });

  it('is hidden once the microphone is denied', async () => {
    services.speechRecognizer.grantsPermission = false;
    await startAtRow(null, 1);

    await pressButton('Start hands-free');
    await advanceTime(0);

    expect(screen.queryByRole('button', { name: /hands-free/ })).toBeNull();
  });
});

it('dates a progress photo from the library when it was taken', async () => {
  services.photoPicker.captureTime = new Date(2025, 11, 24, 12).getTime();
  await startAtRow(BALL, 1);
  await pressButton('Photo');

  await pressButton('Choose from your photos');

  expect(await screen.findByRole('button', { name: 'Photo from 24 Dec 2025' })).toBeVisible();
});

it('asks for sign-in, then exports the progress photos as an MP4 to the share sheet', async () => {
  services = createOnlineServices(server);
  await startAtRow(null, 1);
  await pressButton('Photo');
  await pressButton('Take a photo');
  await pressButton('Choose from your photos');

  await pressButton('Play time-lapse');
  await pressButton('Export video');
  await enterText('Or paste the link here', await requestSignInLink(server, 'video@example.com'));
  await pressButton('Sign in with this link');

  await waitWithClocksRunning([services], () => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  const [{ mimeType, content }] = services.shareSheet.sharedFiles;
  expect([mimeType, String.fromCharCode(...content.slice(4, 8))]).toEqual(['video/mp4', 'ftyp']);
});
