import type { AiTool } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';

/** Every property is a boolean or an enumeration, so that no event can carry the user's content. */
export type AnalyticsEvent =
  | { name: 'pattern_opened'; source: Pattern['source']; isPro: boolean }
  | { name: 'project_row_changed'; direction: 'forward' | 'backward' }
  | { name: 'ai_tool_used'; tool: AiTool }
  | { name: 'paywall_shown'; reason: 'projects' | 'pattern' | 'video' | 'aiTool' | 'request' };

/** Sends nothing but the events that it is given. Features call it through `useTrackEvent`. */
export interface Analytics {
  /** Returns at once, so it is safe in a tap handler. */
  trackEvent: (event: AnalyticsEvent) => void;
}

export interface CrashReporter {
  /** Starts reporting uncaught errors, and returns the function that stops it. */
  startReporting: () => () => void;
  /** Does nothing unless reporting has started. */
  reportError: (error: unknown) => void;
}
