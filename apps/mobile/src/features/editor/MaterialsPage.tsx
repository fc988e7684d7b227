import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { useSettings } from '../../hooks/useSettings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { HStack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { YARN_WEIGHT_CHOICES } from '../patterns/patternChoices';
import { GAUGE_LABELS } from '../patterns/patternLabels';
import { ColorFields } from './ColorFields';
import { EditorChoice, NO_CHOICE } from './EditorChoice';
import type { EditorValues } from './editorForm';

export function MaterialsPage(): ReactElement {
  const { control, getValues } = useFormContext<EditorValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'materials' });
  const { termsStyle } = useSettings();
  const gaugeFields = [
    { name: 'gaugeStitches', label: 'Stitches' },
    { name: 'gaugeRows', label: 'Rows' },
    { name: 'gaugeSize', label: `Over (${getValues('units')})` },
  ] as const;
  return (
    <>
      <FormTextField control={control} name="hookMm" label="Hook size" suffix="mm" inputMode="decimal" />
      <EditorChoice name="yarnWeight" label="Yarn weight" choices={[NO_CHOICE, ...YARN_WEIGHT_CHOICES]} />
      <Heading>{GAUGE_LABELS[termsStyle]}</Heading>
      <HStack align="flex-start" wrap>
        {gaugeFields.map(({ name, label }) => (
          <WrappingColumn key={name} minWidth={72}>
            <FormTextField control={control} name={name} label={label} inputMode="decimal" />
          </WrappingColumn>
        ))}
      </HStack>
      <ColorFields />
      <Heading>You will need</Heading>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormTextField control={control} name={`materials.${index}.name`} label={`Item ${index + 1}`} />
          <HStack align="flex-end" wrap>
            <WrappingColumn minWidth={64}>
              <FormTextField control={control} name={`materials.${index}.qty`} label="Amount" inputMode="decimal" />
            </WrappingColumn>
            <WrappingColumn minWidth={64}>
              <FormTextField
                control={control}
                name={`materials.${index}.unit`}
                label="Unit"
                placeholder="m, g"
                autoCapitalize="none"
              />
            </WrappingColumn>
            <IconButton icon={Trash} label={`Remove item ${index + 1}`} onPress={() => remove(index)} />
          </HStack>
        </Card>
      ))}
      <Button
        label="Add an item"
        icon={Plus}
        variant="secondary"
        onPress={() => append({ name: '', qty: '', unit: '' })}
      />
    </>
  );
}
