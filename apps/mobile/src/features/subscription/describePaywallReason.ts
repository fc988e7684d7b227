import type { AiTool, FreeLimits } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';

/** The limit that the user has met, or `request` when they asked to see Pro. */
export type PaywallReason = { kind: 'projects' | 'pattern' | 'video' | 'request' } | { kind: 'aiTool'; tool: AiTool };

const AI_USE_NOUNS: Record<AiTool, string> = {
  generate: 'AI draft',
  scan: 'scan',
  explain: 'AI explanation',
  check: 'AI check',
  substitute: 'AI yarn look-up',
  chat: 'chat message',
};

export function describePaywallReason(reason: PaywallReason, limits: FreeLimits): { title: string; message: string } {
  switch (reason.kind) {
    case 'projects':
      return {
        title: 'Room for another project',
        message: `The free plan keeps ${formatCount(limits.activeProjects, 'project')} active at a time. Pause one, or have as many as you like with Pro.`,
      };
    case 'pattern':
      return { title: 'This pattern is part of Pro', message: 'Pro opens every pattern in the library.' };
    case 'video':
      return { title: 'This video is part of Pro', message: 'The written steps for every stitch are always free.' };
    case 'aiTool': {
      const noun = AI_USE_NOUNS[reason.tool];
      return {
        title: `No free ${noun}s left`,
        message: `The free plan includes ${formatCount(limits.aiUsesPerMonth, noun)} a month. The count starts again on the 1st.`,
      };
    }
    case 'request':
      return { title: 'Make more with Pro', message: 'If you stop, your projects and notes stay yours.' };
  }
}
