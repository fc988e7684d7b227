import { assign, type EventObject, fromCallback, fromPromise, setup } from 'xstate';

import type { SpeechRecognizer } from '../../services/SpeechRecognizer';
import type { SpeechSynthesizer } from '../../services/SpeechSynthesizer';
import { COMMANDS_BY_PHRASE, parseVoiceCommand, type VoiceCommand } from './parseVoiceCommand';

interface HandsFreeInput {
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
}

interface HandsFreeContext extends HandsFreeInput {
  announcement: string;
  command: VoiceCommand | null;
}

type HandsFreeEvent =
  | { type: 'START' }
  | { type: 'STOP' }
  | { type: 'ANNOUNCE'; announcement: string }
  | { type: 'TRANSCRIPT'; transcript: string }
  | { type: 'RECOGNITION_ENDED' }
  | { type: 'RECOGNITION_FAILED' };

/**
 * Alternates between saying the instruction and listening for a command.
 * The microphone is off during speech, because instructions contain the command words.
 */
export const handsFreeMachine = setup({
  types: { input: {} as HandsFreeInput, context: {} as HandsFreeContext, events: {} as HandsFreeEvent },
  actors: {
    requestPermission: fromPromise<boolean, HandsFreeContext>(({ input }) =>
      input.speechRecognizer.requestPermission(),
    ),
    speakAnnouncement: fromPromise(({ input, signal }: { input: HandsFreeContext; signal: AbortSignal }) =>
      input.speechSynthesizer.speakText(input.announcement, signal),
    ),
    recognizeSpeech: fromCallback<EventObject, HandsFreeContext>(({ input, sendBack }) =>
      input.speechRecognizer.startListening({
        expectedPhrases: [...COMMANDS_BY_PHRASE.keys()],
        onTranscript: (transcript) => sendBack({ type: 'TRANSCRIPT', transcript }),
        onEnd: () => sendBack({ type: 'RECOGNITION_ENDED' }),
        onError: () => sendBack({ type: 'RECOGNITION_FAILED' }),
      }),
    ),
  },
  // The caller provides these.
  actions: {
    advance: () => undefined,
    advanceRow: () => undefined,
    undo: () => undefined,
    reportDenial: () => undefined,
    reportFailure: () => undefined,
  },
  delays: { renderDelay: 150, restartDelay: 300, endOfUtterance: 500, idleTimeout: 30 * 60_000 },
}).createMachine({
  id: 'handsFree',
  context: ({ input }) => ({ ...input, announcement: '', command: null }),
  initial: 'off',
  on: {
    STOP: '.off',
    ANNOUNCE: { actions: assign(({ event }) => ({ announcement: event.announcement })) },
  },
  states: {
    off: { id: 'off', on: { START: 'requestingPermission' } },
    requestingPermission: {
      // The permission dialog takes the app out of the foreground, which must not cancel the request.
      on: { STOP: {} },
      invoke: {
        src: 'requestPermission',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output, target: 'on' },
          { target: 'off', actions: 'reportDenial' },
        ],
        onError: { target: 'off', actions: 'reportFailure' },
      },
    },
    on: {
      id: 'on',
      initial: 'waiting',
      after: { idleTimeout: 'off' },
      on: {
        ANNOUNCE: {
          target: 'on',
          reenter: true,
          actions: assign(({ event }) => ({ announcement: event.announcement })),
        },
        RECOGNITION_FAILED: { target: 'off', actions: 'reportFailure' },
      },
      states: {
        waiting: { after: { renderDelay: 'speaking' } },
        speaking: {
          invoke: {
            src: 'speakAnnouncement',
            input: ({ context }) => context,
            onDone: 'listening',
            onError: { target: '#off', actions: 'reportFailure' },
          },
        },
        listening: {
          invoke: { src: 'recognizeSpeech', input: ({ context }) => context },
          initial: 'silence',
          on: {
            TRANSCRIPT: {
              target: '.utterance',
              actions: assign(({ event }) => ({ command: parseVoiceCommand(event.transcript) })),
            },
          },
          states: {
            silence: { on: { RECOGNITION_ENDED: '#on.restarting' } },
            utterance: {
              after: {
                endOfUtterance: [
                  { guard: ({ context }) => context.command === 'next', target: '#on.waiting', actions: 'advance' },
                  {
                    guard: ({ context }) => context.command === 'nextRow',
                    target: '#on.waiting',
                    actions: 'advanceRow',
                  },
                  { guard: ({ context }) => context.command === 'back', target: '#on.waiting', actions: 'undo' },
                  { guard: ({ context }) => context.command === 'repeat', target: '#on.waiting' },
                  { target: '#on.restarting' },
                ],
              },
            },
          },
        },
        // A new session starts with an empty transcript.
        restarting: { after: { restartDelay: 'listening' } },
      },
    },
  },
});
