import AddIcon from '@mui/icons-material/Add';
import RemoveIcon from '@mui/icons-material/RemoveCircleOutlineOutlined';
import { Button } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { Confirm, IconButtonWithTooltip, useSimpleFormIterator, useSimpleFormIteratorItem } from 'react-admin';

export function AddItemButton({ label }: { label: string }): ReactElement {
  const { add } = useSimpleFormIterator();
  return (
    <Button startIcon={<AddIcon />} onClick={() => add()}>
      {label}
    </Button>
  );
}

export function RemovePieceButton(): ReactElement {
  const { remove } = useSimpleFormIteratorItem();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButtonWithTooltip
        label="Remove this piece"
        size="small"
        color="warning"
        onClick={() => setIsConfirming(true)}
      >
        <RemoveIcon fontSize="small" />
      </IconButtonWithTooltip>
      <Confirm
        isOpen={isConfirming}
        title="Remove this piece?"
        content="Its rows are removed with it."
        onConfirm={() => remove()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
