export const STATUS_LABELS = { draft: 'Not published', scheduled: 'Scheduled', published: 'Published' };
export type PublicationStatus = keyof typeof STATUS_LABELS;

export function getPublicationStatus(publishedAt: string | null, now: Date): PublicationStatus {
  if (publishedAt === null) {
    return 'draft';
  }
  return new Date(publishedAt) > now ? 'scheduled' : 'published';
}
