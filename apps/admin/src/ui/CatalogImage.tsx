import { getCatalogImagePath } from '@crochet/contracts';
import ImageIcon from '@mui/icons-material/ImageOutlined';
import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';

import { SERVER_URL } from '../api/sendRequest';

interface CatalogImageProps {
  imageKey: string | null | undefined;
  size: number;
  variant?: 'rounded' | 'square';
}

export function CatalogImage({ imageKey, size, variant = 'rounded' }: CatalogImageProps): ReactElement {
  const url = imageKey ? SERVER_URL + getCatalogImagePath(imageKey) : undefined;
  return (
    <Avatar
      variant={variant}
      src={url}
      alt=""
      sx={{ width: size, height: size, bgcolor: 'divider', color: 'text.secondary' }}
    >
      <ImageIcon />
    </Avatar>
  );
}
