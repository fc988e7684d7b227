import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Controller, useFieldArray, useFormContext } from 'react-hook-form';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { HStack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { NOTATION_INPUT_PROPS } from '../check/PatternTextField';
import { TermsChoice } from '../check/TermsChoice';
import { CreditFields } from '../patterns/CreditFields';
import { CATEGORY_CHOICES, DIFFICULTY_CHOICES } from '../patterns/patternChoices';
import { DIMENSION_LABELS, DIMENSIONS } from '../patterns/patternLabels';
import { EditorChoice, NO_CHOICE } from './EditorChoice';
import type { EditorValues } from './editorForm';
import { WrappingColumn } from '../../ui/WrappingColumn';

export function DetailsPage({ sizeNames }: { sizeNames?: string[] }): ReactElement {
  const { control, getValues } = useFormContext<EditorValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'specialStitches' });
  return (
    <>
      <CreditFields />
      <Controller
        control={control}
        name="termsStyle"
        render={({ field }) => <TermsChoice value={field.value} onChange={field.onChange} />}
      />
      {sizeNames && (
        <EditorChoice name="sizeIndex" label="Size" choices={sizeNames.map((label, value) => ({ label, value }))} />
      )}
      <EditorChoice name="difficulty" label="Difficulty" choices={[NO_CHOICE, ...DIFFICULTY_CHOICES]} />
      <EditorChoice name="category" label="Category" choices={[NO_CHOICE, ...CATEGORY_CHOICES]} />
      <FormTextField control={control} name="description" label="Description (optional)" multiline />
      <FormTextField control={control} name="notes" label="Notes (optional)" multiline />
      <Heading>Finished size</Heading>
      <HStack align="flex-start" wrap>
        {DIMENSIONS.map((name) => (
          <WrappingColumn key={name} minWidth={120}>
            <FormTextField
              control={control}
              name={`finishedSize.${name}`}
              label={DIMENSION_LABELS[name]}
              suffix={getValues('units')}
              inputMode="decimal"
            />
          </WrappingColumn>
        ))}
      </HStack>
      <Heading>Special stitches</Heading>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormTextField control={control} name={`specialStitches.${index}.name`} label="Stitch name" />
          <FormTextField
            control={control}
            name={`specialStitches.${index}.abbreviation`}
            label="Abbreviation (optional)"
            {...NOTATION_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name={`specialStitches.${index}.definition`}
            label="How it is worked"
            placeholder="5 dc in same st"
            multiline
            {...NOTATION_INPUT_PROPS}
          />
          <Button label="Remove this stitch" variant="text" onPress={() => remove(index)} />
        </Card>
      ))}
      <Button
        label="Add a special stitch"
        icon={Plus}
        variant="secondary"
        onPress={() => append({ name: '', abbreviation: '', definition: '' })}
      />
    </>
  );
}
