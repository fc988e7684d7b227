import type { BannerTint, CollectionInput } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';
import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';

import { useAllPatterns } from '../patterns/useAllPatterns';
import { CatalogImage } from '../ui/CatalogImage';
import { COLORS } from '../ui/theme';

export const TINTS: Record<BannerTint, { name: string; light: string; dark: string }> = {
  sage: { name: 'Sage', ...COLORS.successContainer },
  butter: { name: 'Butter', ...COLORS.warningContainer },
  peach: { name: 'Peach', ...COLORS.primaryContainer },
  rose: { name: 'Rose', ...COLORS.errorContainer },
  stone: { name: 'Stone', ...COLORS.border },
};

/** A collection's banner as Home shows it. */
export function Banner({ collection }: { collection: Partial<CollectionInput> }): ReactElement {
  const { title, tint = 'sage', bannerImageKey, patternIds = [] } = collection;
  const { data: patterns } = useAllPatterns();
  const publishedCount = patterns?.filter(({ id, status }) => status === 'published' && patternIds.includes(id)).length;
  return (
    <Stack
      direction="row"
      sx={{ width: 312, borderRadius: '18px', overflow: 'hidden', bgcolor: ({ palette }) => TINTS[tint][palette.mode] }}
    >
      <Box sx={{ flex: 1, p: 2, pr: 1, overflowWrap: 'anywhere' }}>
        <Typography variant="h6" component="p" sx={{ lineHeight: 1.3 }}>
          {title}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {publishedCount !== undefined && describeCount(publishedCount)}
        </Typography>
      </Box>
      <CatalogImage imageKey={bannerImageKey} size={150} variant="square" />
    </Stack>
  );
}

function describeCount(publishedCount: number): string {
  return publishedCount === 0 ? 'Hidden until it has a published pattern' : formatCount(publishedCount, 'pattern');
}
