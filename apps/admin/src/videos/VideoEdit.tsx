import { MAX_VIDEO_BYTES } from '@crochet/contracts';
import { Box, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  Edit,
  FileField,
  FileInput,
  minValue,
  NumberInput,
  required,
  SaveButton,
  SimpleForm,
  Toolbar,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';

import { formatMegabytes } from '../ui/formatMegabytes';
import { FormLayout, FormSection } from '../ui/FormLayout';
import type { VideoFormValues, VideoRecord } from './videoClient';

const MAX_SIZE_TEXT = formatMegabytes(MAX_VIDEO_BYTES);

function validateSize(upload: VideoFormValues['upload']): string | undefined {
  return upload.rawFile.size > MAX_VIDEO_BYTES ? `This file is larger than ${MAX_SIZE_TEXT}` : undefined;
}

export function VideoEdit(): ReactElement {
  const toolbar = (
    <Toolbar>
      <SaveButton label="Replace the video" />
    </Toolbar>
  );
  return (
    <Edit mutationMode="pessimistic">
      <SimpleForm noValidate warnWhenUnsavedChanges toolbar={toolbar}>
        <FormLayout preview={<UploadPreview />}>
          <FormSection title="New video">
            <FileInput
              source="upload"
              label={false}
              accept={{ 'video/mp4': ['.mp4'] }}
              validate={[required('Choose an MP4 file'), validateSize]}
              helperText={`A right-handed demonstration, as an MP4 (H.264) of up to ${MAX_SIZE_TEXT}. The app can mirror it, so leave text out.`}
            >
              <FileField source="src" title="title" />
            </FileInput>
          </FormSection>
          <StartTimesSection />
        </FormLayout>
      </SimpleForm>
    </Edit>
  );
}

function StartTimesSection(): ReactElement {
  const steps = useRecordContext<VideoRecord>()?.steps ?? [];
  return (
    <FormSection title="When each step starts">
      {steps.map((step, index) => (
        <NumberInput
          key={index}
          source={`stepStartSeconds.${index}`}
          label={`Step ${index + 1} (seconds)`}
          helperText={step}
          validate={[required(), minValue(0)]}
        />
      ))}
      <NumberInput
        source="repeatStartSeconds"
        label="Repeat at working speed (seconds)"
        helperText="Leave empty if the video has none"
        validate={minValue(0)}
      />
    </FormSection>
  );
}

function UploadPreview(): ReactElement {
  const upload = useWatch<Partial<VideoFormValues>, 'upload'>({ name: 'upload' });
  return (
    <FormSection title="Preview">
      {upload ? (
        <Box component="video" src={upload.src} controls sx={{ width: 1, borderRadius: 1 }} />
      ) : (
        <Typography color="textSecondary">Choose a file to play it here and find its times.</Typography>
      )}
    </FormSection>
  );
}
