export type VoiceCommand = 'next' | 'nextRow' | 'back' | 'repeat';

export const COMMANDS_BY_PHRASE: ReadonlyMap<string, VoiceCommand> = new Map([
  ['next', 'next'],
  ['next row', 'nextRow'],
  ['next round', 'nextRow'],
  ['back', 'back'],
  ['repeat', 'repeat'],
]);

const FILLER_WORDS = new Set(['and', 'go', 'ok', 'okay', 'one', 'please', 'stitch', 'that']);
const WORD = /[a-z]+/g;

/** Returns `null` for a command word within a sentence, so that a conversation or a television counts nothing. */
export function parseVoiceCommand(transcript: string): VoiceCommand | null {
  const allWords = transcript.toLowerCase().match(WORD) ?? [];
  const words = new Set(allWords.filter((word) => !FILLER_WORDS.has(word)));
  return COMMANDS_BY_PHRASE.get([...words].join(' ')) ?? null;
}
