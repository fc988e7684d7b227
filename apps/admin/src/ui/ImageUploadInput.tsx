import { MAX_IMAGE_BYTES, uploadCatalogImageEndpoint } from '@crochet/contracts';
import { FormHelperText } from '@mui/material';
import type { ReactElement } from 'react';
import { InputHelperText, type InputProps, useInput } from 'react-admin';

import { sendRequest } from '../api/sendRequest';
import { formatMegabytes } from './formatMegabytes';
import { UploadButton } from './UploadButton';

/** Uploads the chosen file at once, and holds its image key as the field's value. */
export function ImageUploadInput(props: Pick<InputProps, 'source' | 'validate'>): ReactElement {
  const { field, fieldState } = useInput(props);

  async function uploadImage(file: File): Promise<void> {
    const { key } = await sendRequest(uploadCatalogImageEndpoint, { file });
    field.onChange(key);
  }

  return (
    <div>
      <UploadButton
        label={field.value ? 'Replace the picture' : 'Upload a picture'}
        accept="image/jpeg,image/png,image/webp"
        uploadFile={uploadImage}
      />
      <FormHelperText error={fieldState.invalid}>
        <InputHelperText
          error={fieldState.error?.message}
          helperText={`Square, on a plain light background. Up to ${formatMegabytes(MAX_IMAGE_BYTES)}.`}
        />
      </FormHelperText>
    </div>
  );
}
