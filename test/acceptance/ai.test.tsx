import { requestSignInLink } from '@crochet/mobile/src/features/account/testing/requestSignInLink';
import { HAS_AI_CONSENT } from '@crochet/mobile/src/features/ai/aiConsent';
import { DRAFT_HISTORY_KEYS } from '@crochet/mobile/src/features/ai/drafts/draftHistory';
import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { openTestAccountManager, openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import { enterText, openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createOnlineServices, createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';
import { waitWithClocksRunning } from '../support/waitWithClocksRunning';

const PROMPT_LABEL = 'What would you like to make?';
const SAMPLE_ANSWER = /Count the Vs/;
const TWIG_PATTERN = 'Rnd 1: 6 sc in magic ring (6)\nRnd 2: [sc, twig st] x 3 (12)';

const server = setUpServer();

afterEach(() => server.call('setUnavailableAiModels', []));

async function openStudioTool(name) {
  await openTab('AI Studio');
  await screen.findAllByText(/free use|Unlimited/);
  await pressButton(name);
}

async function launchTool(name, userOptions = {}) {
  const services = await createSignedInServices(server, userOptions);
  openTestStores(services).accountValueStore.setValue(HAS_AI_CONSENT, true);
  await renderApp(services);
  await openStudioTool(name);
  return services;
}

function chargeGenerateUses(services, useCount) {
  const statement = `INSERT INTO ai_uses (owner_id, request_id, tool, month, reserved_at, expires_at)
    SELECT $1, gen_random_uuid(), 'generate', to_char(now() AT TIME ZONE 'UTC', 'YYYY-MM'), now(), 'infinity'
    FROM generate_series(1, $2)`;
  return server.call('runSql', statement, [openTestAccountManager(services).authSession.getState().user.id, useCount]);
}

async function submitPrompt() {
  await enterText(PROMPT_LABEL, 'A small clementine');
  await pressButton('Write my pattern');
}

function findDraft() {
  return screen.findByRole('heading', { name: 'Sample Clementine' });
}

function advanceUntilText(services, text) {
  return waitWithClocksRunning([services], () => expect(screen.queryByText(text)).toBeVisible());
}

/** Lets the next `lostRequest` reach the server and withholds its response. Resolves when the server has answered. */
function loseResponse({ network }, lostRequest) {
  return new Promise((resolve) => {
    network.interceptOnce(lostRequest, async (sendRequest) => {
      await sendRequest();
      resolve();
      return new Promise(() => {});
    });
  });
}

function listModelRequests({ network }) {
  return network.sentRequests.filter((request) => request.startsWith('POST /ai/'));
}

it('AI credit on failure', async () => {
  const services = await launchTool('Generate');
  await chargeGenerateUses(services, 2);
  await server.call('setUnavailableAiModels', ['text']);

  await submitPrompt();

  await advanceUntilText(services, /The AI service is not answering/);
  expect(await screen.findByText('1 free use left')).toBeVisible();
  expect(screen.getByLabelText(PROMPT_LABEL)).toHaveDisplayValue('A small clementine');
  expect(listModelRequests(services)).toEqual(['POST /ai/generate', 'POST /ai/generate']);
});

it('Camera permission denied', async () => {
  const { photoPicker } = await launchTool('Scan');
  photoPicker.isCameraDenied = true;

  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Scan this photo' })).toBeVisible();
  expect(photoPicker.openedSources).toEqual(['library']);
});

describe('before a request', () => {
  it('sends nothing when consent is declined', async () => {
    const services = await createSignedInServices(server);
    await renderApp(services);
    await openStudioTool('Generate');
    await submitPrompt();
    await pressButton('Not now');
    await screen.findByLabelText(PROMPT_LABEL);
    expect(listModelRequests(services)).toEqual([]);
  });

  it('asks for consent and sign-in, and then continues', async () => {
    const services = createOnlineServices(server);
    await renderApp(services);
    await openStudioTool('Generate');
    await submitPrompt();
    await pressButton('Allow and continue');
    const url = await requestSignInLink(server, 'generate@example.com');

    act(() => services.links.receiveUrl(url));
    expect(await findDraft()).toBeVisible();
  });

  it('needs a connection', async () => {
    const services = await launchTool('Generate');
    act(() => services.network.setAirplaneMode(true));
    expect(screen.getByText('Needs a connection')).toBeVisible();
    await submitPrompt();
    expect(await screen.findByText('Try again when you are back online.')).toBeVisible();
  });

  it('opens the paywall when no use is left', async () => {
    await chargeGenerateUses(await launchTool('Generate'), 3);
    await submitPrompt();
    expect(await screen.findByText('No free AI drafts left')).toBeVisible();
  });

  it('shows no error after the paywall is closed', async () => {
    const services = await launchTool('Generate');
    await chargeGenerateUses(services, 3);
    await submitPrompt();
    await pressButton('Close');
    const readHistory = () => openTestStores(services).accountValueStore.getValue(DRAFT_HISTORY_KEYS.generate);
    await waitFor(() => expect(readHistory().pendingRequestId).toBeUndefined());
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('drafts', () => {
  it('syncs a saved pattern with its labelled image', async () => {
    const services = await launchTool('Generate');
    await submitPrompt();
    await screen.findByText(/An AI illustration/);
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Edit pattern' });
    const statement = `SELECT data::json ->> 'imageSource' AS source FROM records
      JOIN media_files ON key::text = data::json ->> 'imageKey' WHERE kind = 'pattern'`;
    await waitWithClocksRunning([services], async () => {
      expect(await server.call('runSql', statement)).toEqual([{ source: 'ai' }]);
    });
  });

  it('keeps the pattern when its image fails', async () => {
    const services = await launchTool('Generate');
    await server.call('setUnavailableAiModels', ['image']);
    await submitPrompt();
    await screen.findByText('Drawing a picture…');
    await advanceUntilText(services, /There is no picture yet/);
    expect(await findDraft()).toBeVisible();
  });

  it('opens a draft without an image after the session has expired', async () => {
    const services = await launchTool('Generate');
    await server.call('setUnavailableAiModels', ['image']);
    await submitPrompt();
    await findDraft();
    openTestAccountManager(services).authSession.expireSession();
    await restartApp(services);
    await openStudioTool('Generate');
    expect(await screen.findByRole('button', { name: 'Draw the picture' })).toBeVisible();
    expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen();
  });

  it('recovers a charged draft whose response a restart has lost', async () => {
    const services = await launchTool('Generate');
    const responseLoss = loseResponse(services, 'POST /ai/generate');
    await submitPrompt();
    await act(() => responseLoss);
    await restartApp(services);
    await openStudioTool('Generate');
    expect(await findDraft()).toBeVisible();
  });

  it('undoes a refinement after a restart', async () => {
    const services = await launchTool('Generate');
    await submitPrompt();
    await pressButton('Refine');
    await enterText('What should change?', 'Add ridges');
    await pressButton('Refine pattern');
    await screen.findByText(/Version 2 of 2/);
    await restartApp(services);
    await openStudioTool('Generate');
    await pressButton('Undo');
    expect(await screen.findByText('sc in each st around (30)')).toBeVisible();
  });

  it('opens a scanned draft in the editor and saves it', async () => {
    const services = await launchTool('Scan');
    await pressButton('Take a photo');
    await pressButton('Scan this photo');
    await screen.findByText('95% sure');
    await pressButton('Edit the draft');
    await pressButton('Save pattern');
    await screen.findByRole('button', { name: 'Edit pattern' });
    expect(openTestStores(services).recordStore.listRecords('pattern')).toMatchObject([
      { data: { source: 'scanned' } },
    ]);
  });
});

describe('unknown stitches', () => {
  async function checkTwigPattern(userOptions) {
    const services = await launchTool('Check', userOptions);
    await enterText('Pattern text', TWIG_PATTERN);
    await pressButton('Check pattern');
    return services;
  }

  it('counts again after one tap, and marks the row', async () => {
    await checkTwigPattern();
    await pressButton('Ask the AI');
    expect(await screen.findByLabelText('Rnd 2: [sc, twig st] x 3 (12). Adds up. AI-assisted.')).toBeVisible();
  });

  it('asks automatically for Pro', async () => {
    const services = await checkTwigPattern({ tier: 'pro' });
    await advanceUntilText(services, 'Every round adds up');
    expect(listModelRequests(services)).toHaveLength(1);
  });

  it('lets the engine find a wrong total in Explain', async () => {
    await launchTool('Explain');
    await enterText('Row', '[sc, twig st] x 3 (14)');
    await pressButton('Ask the AI');
    expect(await screen.findByText('This makes 12 stitches, not 14.')).toBeVisible();
  });
});

describe('chat', () => {
  async function askQuestion() {
    await enterText('Your question', 'How do I count?');
    await pressButton('Send');
    await screen.findByText(SAMPLE_ANSWER);
  }

  it('keeps a thread with a photo after a restart', async () => {
    const services = await launchTool('Chat');
    await pressButton('Attach a photo');
    await screen.findByRole('button', { name: 'Remove the photo' });
    await askQuestion();
    await restartApp(services);
    await openStudioTool('Chat');
    expect(await screen.findByText(SAMPLE_ANSWER)).toBeVisible();
    expect(screen.getByLabelText('Your photo')).toBeVisible();
  });

  it('charges once for a message that is sent again after a restart', async () => {
    const services = await launchTool('Chat');
    const responseLoss = loseResponse(services, 'POST /ai/chat');
    await enterText('Your question', 'How do I count?');
    await pressButton('Send');
    await act(() => responseLoss);
    await restartApp(services);
    await openStudioTool('Chat');
    await pressButton('Send');
    await screen.findByText(SAMPLE_ANSWER);
    const { id } = openTestAccountManager(services).authSession.getState().user;
    expect(await server.call('runSql', 'SELECT tool FROM ai_uses WHERE owner_id = $1', [id])).toHaveLength(1);
  });

  it('transcribes speech into the field without sending it', async () => {
    const services = await launchTool('Chat');
    const button = await screen.findByRole('button', { name: 'Hold to talk' });
    fireEvent(button, 'pressIn');
    await screen.findByText('Listening…');
    act(() => services.clock.advanceTime(3000));
    fireEvent(button, 'pressOut');
    expect(await screen.findByDisplayValue(/sample transcript/)).toBeVisible();
    expect(listModelRequests(services)).toEqual(['POST /ai/transcribe']);
  });

  it('hides the voice button when the microphone is denied', async () => {
    const { voiceRecorder } = await launchTool('Chat');
    const button = await screen.findByRole('button', { name: 'Hold to talk' });
    voiceRecorder.isMicrophoneDenied = true;
    fireEvent(button, 'pressIn');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Hold to talk' })).not.toBeOnTheScreen());
  });

  it("attaches the tracker's row", async () => {
    const services = await createSignedInServices(server);
    storeProject(services, { name: 'Twig', text: TWIG_PATTERN, rowNumber: 2 });
    await renderApp(services);
    await openTab('Projects');
    await pressButton('Twig');
    await pressButton('Project menu');
    await pressButton('Ask about this round');
    expect(await screen.findByRole('button', { name: 'Remove the row' })).toBeVisible();
  });

  it('reports an answer', async () => {
    await launchTool('Chat');
    await askQuestion();
    await pressButton('Report this answer');
    await pressButton('Send report');
    await waitFor(() => expect(screen.queryByText('What is the problem?')).not.toBeOnTheScreen());
    expect(await server.call('runSql', 'SELECT answer FROM ai_reports')).toEqual([
      { answer: expect.stringMatching(SAMPLE_ANSWER) },
    ]);
  });
});
