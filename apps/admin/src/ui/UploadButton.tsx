import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Button, FormHelperText } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ChangeEvent, type ReactElement, useRef } from 'react';

interface UploadButtonProps {
  label: string;
  /** MIME types, separated by commas. */
  accept: string;
  uploadFile: (file: File) => Promise<void>;
}

export function UploadButton({ label, accept, uploadFile }: UploadButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const { mutate, error, isPending } = useMutation({ mutationFn: uploadFile });

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Choosing the same file again fires no event unless the input is cleared.
    target.value = '';
    if (file) {
      mutate(file);
    }
  }

  return (
    <div>
      <Button
        variant="outlined"
        startIcon={<UploadIcon />}
        loading={isPending}
        onClick={() => inputRef.current?.click()}
      >
        {label}
      </Button>
      <input ref={inputRef} type="file" accept={accept} hidden onChange={handleChange} />
      {error && (
        <FormHelperText error role="alert">
          {error.message}
        </FormHelperText>
      )}
    </div>
  );
}
