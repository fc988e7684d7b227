import {
  type CollectionInput,
  MAX_COLLECTION_DESCRIPTION_LENGTH,
  MAX_COLLECTION_TITLE_LENGTH,
} from '@crochet/contracts';
import type { ReactElement } from 'react';
import { BooleanInput, Create, Edit, maxLength, required, SelectInput, SimpleForm, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { FormLayout, FormSection } from '../ui/FormLayout';
import { ImageUploadInput } from '../ui/ImageUploadInput';
import { Banner, TINTS } from './Banner';
import { MembersInput } from './MembersInput';

const NEW_COLLECTION: Partial<CollectionInput> = { tint: 'sage', isSequence: false, patternIds: [] };
const TINT_CHOICES = Object.entries(TINTS).map(([id, { name }]) => ({ id, name }));

export function CollectionCreate(): ReactElement {
  return (
    <Create title="New collection" record={NEW_COLLECTION} redirect="list">
      <CollectionForm />
    </Create>
  );
}

export function CollectionEdit(): ReactElement {
  return (
    <Edit mutationMode="pessimistic">
      <CollectionForm />
    </Edit>
  );
}

function CollectionForm(): ReactElement {
  return (
    <SimpleForm warnWhenUnsavedChanges>
      <FormLayout preview={<BannerPreview />}>
        <FormSection title="Details">
          <TextInput source="title" validate={[required(), maxLength(MAX_COLLECTION_TITLE_LENGTH)]} />
          <TextInput
            source="description"
            multiline
            validate={[required(), maxLength(MAX_COLLECTION_DESCRIPTION_LENGTH)]}
          />
          <SelectInput source="tint" choices={TINT_CHOICES} validate={required()} />
          <ImageUploadInput
            source="bannerImageKey"
            validate={required('Upload a picture, or use that of a pattern below')}
          />
        </FormSection>
        <FormSection title="Patterns">
          <BooleanInput source="isSequence" label="Number them, as a path to follow" helperText={false} />
          <MembersInput />
        </FormSection>
      </FormLayout>
    </SimpleForm>
  );
}

function BannerPreview(): ReactElement {
  return (
    <FormSection title="On Home">
      <Banner collection={useWatch<CollectionInput>()} />
    </FormSection>
  );
}
