import type { Analytics, AnalyticsEvent } from '@crochet/mobile/src/services/Monitoring';

export class FakeAnalytics implements Analytics {
  readonly events: AnalyticsEvent[] = [];

  trackEvent = (event: AnalyticsEvent): void => {
    this.events.push(event);
  };
}
