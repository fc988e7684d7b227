import type {
  ChatInput,
  GenerateInput,
  ImageSubject,
  PatternDraft,
  RefineInput,
  TokenDefinition,
  UnknownRows,
  YarnDescription,
} from '@crochet/contracts';

/**
 * What the app can ask of a model. An instance belongs to one request id, so a repeated call is charged once.
 * Paths are those of `services.files`.
 */
export interface AiService {
  requestId: string;
  generatePattern: (input: GenerateInput) => Promise<PatternDraft>;
  refinePattern: (input: RefineInput) => Promise<PatternDraft>;
  scanPhoto: (photoPath: string) => Promise<PatternDraft>;
  defineTokens: (tool: 'explain' | 'check', input: UnknownRows) => Promise<TokenDefinition[]>;
  /** The `substitute` tool. Rejects with `ai_unknown_yarn`, which is not charged. */
  describeYarn: (name: string) => Promise<YarnDescription>;
  answerChat: (input: ChatInput) => Promise<string>;
  transcribeAudio: (audioPath: string) => Promise<string>;
  /** Resolves to the path of a temporary JPEG of the finished item. */
  generateImage: (draftId: string, subject: ImageSubject) => Promise<string>;
}
