export const VOICE_COMMANDS = ['next', 'back', 'repeat'] as const;
export type VoiceCommand = (typeof VOICE_COMMANDS)[number];

const FILLER_WORDS = new Set(['and', 'go', 'ok', 'okay', 'one', 'please', 'stitch', 'that']);
const WORD = /[a-z]+/g;

/** Returns `null` for a command word within a sentence, so that a conversation or a television counts nothing. */
export function parseVoiceCommand(transcript: string): VoiceCommand | null {
  const allWords = transcript.toLowerCase().match(WORD) ?? [];
  const words = new Set(allWords.filter((word) => !FILLER_WORDS.has(word)));
  return VOICE_COMMANDS.find((command) => words.size === 1 && words.has(command)) ?? null;
}
