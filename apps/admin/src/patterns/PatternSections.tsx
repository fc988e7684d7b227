import { CATEGORY_LABELS, DIFFICULTY_LABELS, MAX_PATTERN_TITLE_LENGTH, YARN_WEIGHT_LABELS } from '@crochet/contracts';
import type { YarnColor } from '@crochet/pattern';
import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import {
  ArrayInput,
  maxLength,
  NumberInput,
  required,
  SelectInput,
  SimpleFormIterator,
  TextInput,
  type TextInputProps,
} from 'react-admin';
import { useWatch } from 'react-hook-form';

import { CatalogImage } from '../ui/CatalogImage';
import { FormSection, InputRow } from '../ui/FormLayout';
import { ImageUploadInput } from '../ui/ImageUploadInput';
import { toChoices } from '../ui/toChoices';
import { type PatternFormValues, validateYamlFields } from './formValues';
import { AddItemButton, RemovePieceButton } from './ItemButtons';

const ACCESS_CHOICES = toChoices({ free: 'Free', pro: 'Pro' });
const IMAGE_SOURCE_CHOICES = toChoices({
  photo: 'A photo',
  rendered: 'Drawn from the instructions',
  ai: 'An AI illustration',
});
const YARN_WEIGHT_CHOICES = YARN_WEIGHT_LABELS.map((name, id) => ({ id, name }));
const COLOR_KEYS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];

function validateColorKeys(colors: YarnColor[]): string | undefined {
  return new Set(colors.map(({ key }) => key)).size < colors.length ? 'Give each colour its own letter' : undefined;
}

export function YamlInput(props: TextInputProps): ReactElement {
  return (
    <TextInput
      multiline
      spellCheck={false}
      validate={validateYamlFields}
      sx={{ textarea: { fontFamily: 'monospace', fontSize: 13 } }}
      {...props}
    />
  );
}

export function DetailsSection(): ReactElement {
  return (
    <FormSection title="Details">
      <TextInput
        source="plainFields.title"
        label="Title"
        validate={[required(), maxLength(MAX_PATTERN_TITLE_LENGTH)]}
      />
      <TextInput
        source="plainFields.description"
        label="Description"
        multiline
        helperText="Two sentences on what it is"
      />
      <InputRow>
        <SelectInput source="category" choices={toChoices(CATEGORY_LABELS)} validate={required()} />
        <SelectInput
          source="plainFields.difficulty"
          label="Difficulty"
          choices={toChoices(DIFFICULTY_LABELS)}
          validate={required()}
        />
        <SelectInput source="plainFields.access" label="Access" choices={ACCESS_CHOICES} validate={required()} />
      </InputRow>
    </FormSection>
  );
}

export function ImageSection(): ReactElement {
  const imageKey = useWatch<PatternFormValues, 'imageKey'>({ name: 'imageKey' });
  return (
    <FormSection title="Picture">
      <InputRow>
        <CatalogImage imageKey={imageKey} size={132} />
        <Stack sx={{ flex: 1, gap: 1 }}>
          <ImageUploadInput source="imageKey" />
          <SelectInput
            source="imageSource"
            label="The picture is"
            choices={IMAGE_SOURCE_CHOICES}
            validate={required()}
          />
        </Stack>
      </InputRow>
    </FormSection>
  );
}

export function YarnSection(): ReactElement {
  return (
    <FormSection title="Yarn and hook">
      <InputRow>
        <SelectInput
          source="plainFields.yarn.weight"
          label="Yarn weight"
          choices={YARN_WEIGHT_CHOICES}
          validate={required()}
        />
        <TextInput source="plainFields.yarn.fiber" label="Fibre" />
        <NumberInput source="plainFields.hookMm" label="Hook (mm)" min={0} step={0.25} />
      </InputRow>
      <ArrayInput source="colors" label={false} validate={validateColorKeys}>
        <SimpleFormIterator disableClear disableReordering addButton={<AddItemButton label="Add a colour" />}>
          <InputRow>
            <SelectInput source="key" label="Letter" choices={COLOR_KEYS} validate={required()} helperText={false} />
            <TextInput source="name" label="Colour name" validate={required()} helperText={false} />
            <TextInput
              source="hex"
              label="Shade"
              type="color"
              defaultValue="#a84a32"
              validate={required()}
              helperText={false}
            />
          </InputRow>
        </SimpleFormIterator>
      </ArrayInput>
    </FormSection>
  );
}

export function PiecesSection(): ReactElement {
  return (
    <FormSection title="Pieces">
      <ArrayInput source="pieces" label={false}>
        <SimpleFormIterator
          disableClear
          addButton={<AddItemButton label="Add a piece" />}
          removeButton={<RemovePieceButton />}
        >
          <TextInput source="name" label="Piece" helperText={false} />
          <TextInput
            source="rows"
            label="Rows"
            multiline
            minRows={4}
            spellCheck={false}
            helperText="One a line, such as: Rnd 1: With A, 6 sc in a magic ring (6)"
          />
          <YamlInput
            source="assemblyYaml"
            label="Shape and assembly"
            helperText="YAML, such as: attach: { to: Body }"
          />
        </SimpleFormIterator>
      </ArrayInput>
    </FormSection>
  );
}
