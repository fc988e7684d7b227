import { FakeClock } from '@crochet/fakes/FakeClock';
import { FakeSpeechRecognizer } from '@crochet/fakes/FakeSpeechRecognizer';
import { FakeSpeechSynthesizer } from '@crochet/fakes/FakeSpeechSynthesizer';
import { beforeEach, expect, it, vi } from 'vitest';
import { createActor, waitFor } from 'xstate';

import { handsFreeMachine } from './handsFreeMachine';

let actions, actor, clock, speechRecognizer, speechSynthesizer;

beforeEach(() => {
  clock = new FakeClock();
  speechRecognizer = new FakeSpeechRecognizer();
  speechSynthesizer = new FakeSpeechSynthesizer();
  actions = { advance: vi.fn(), advanceRow: vi.fn(), undo: vi.fn(), reportDenial: vi.fn(), reportFailure: vi.fn() };
  actor = createActor(handsFreeMachine.provide({ actions }), { clock, input: { speechRecognizer, speechSynthesizer } });
  actor.start().send({ type: 'ANNOUNCE', announcement: 'Increase' });
});

async function answerPermissionRequest() {
  actor.send({ type: 'START' });
  await waitFor(actor, (snapshot) => !snapshot.matches('requestingPermission'));
}

async function startListening() {
  await answerPermissionRequest();
  clock.advanceTime(1_000);
  await waitFor(actor, (snapshot) => snapshot.matches({ on: 'listening' }));
}

function sayUtterance(...partialTranscripts) {
  for (const transcript of partialTranscripts) {
    speechRecognizer.session.onTranscript(transcript);
    clock.advanceTime(300);
  }
  clock.advanceTime(1_000);
}

it('says the instruction with the microphone off', async () => {
  await answerPermissionRequest();

  clock.advanceTime(1_000);

  expect(speechSynthesizer.spokenTexts).toEqual(['Increase']);
  expect(speechRecognizer.session).toBeNull();
});

it.each([
  ['next', 'advance'],
  ['next row', 'advanceRow'],
  ['back', 'undo'],
])('obeys "%s" once, although it arrives as a partial and a final result', async (command, action) => {
  await startListening();

  sayUtterance(command, command);

  expect(actions[action]).toHaveBeenCalledTimes(1);
});

it('says the instruction again on "repeat"', async () => {
  await startListening();

  sayUtterance('repeat');

  expect(speechSynthesizer.spokenTexts).toEqual(['Increase', 'Increase']);
});

it('ignores a sentence that starts with a command word', async () => {
  await startListening();

  sayUtterance('next', 'next week');

  expect(actions.advance).not.toHaveBeenCalled();
});

it('listens again after the platform ends the session', async () => {
  await startListening();
  speechRecognizer.session.onEnd();
  clock.advanceTime(1_000);

  sayUtterance('next');

  expect(actions.advance).toHaveBeenCalledTimes(1);
});

it('turns the microphone off and reports a recognition error', async () => {
  await startListening();

  speechRecognizer.session.onError(new Error('interrupted'));

  expect(speechRecognizer.session).toBeNull();
  expect(actions.reportFailure).toHaveBeenCalledTimes(1);
});

it('turns the microphone off after 30 minutes without a move', async () => {
  await startListening();

  clock.advanceTime(30 * 60_000);

  expect(speechRecognizer.session).toBeNull();
});

it('stays off when the microphone is denied', async () => {
  speechRecognizer.grantsPermission = false;

  await answerPermissionRequest();

  expect(actor.getSnapshot().value).toBe('off');
});
