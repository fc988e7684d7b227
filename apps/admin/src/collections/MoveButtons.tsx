import DownIcon from '@mui/icons-material/ArrowDownward';
import UpIcon from '@mui/icons-material/ArrowUpward';
import { IconButton, Stack } from '@mui/material';
import type { ReactElement } from 'react';

interface MoveButtonsProps {
  ids: readonly string[];
  /** The item of `ids` that the buttons move. */
  id: string;
  title: string;
  onChange: (ids: string[]) => void;
}

export function MoveButtons({ ids, id, title, onChange }: MoveButtonsProps): ReactElement {
  const index = ids.indexOf(id);
  const moveTo = (targetIndex: number): void => onChange(ids.toSpliced(index, 1).toSpliced(targetIndex, 0, id));
  return (
    // In a table, a click that reached the row would open it.
    <Stack direction="row" onClick={(event) => event.stopPropagation()}>
      <IconButton aria-label={`Move ${title} up`} disabled={index === 0} onClick={() => moveTo(index - 1)}>
        <UpIcon />
      </IconButton>
      <IconButton
        aria-label={`Move ${title} down`}
        disabled={index === ids.length - 1}
        onClick={() => moveTo(index + 1)}
      >
        <DownIcon />
      </IconButton>
    </Stack>
  );
}
