import { type ConstructionType, convertTerms, type Pattern } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Choice } from '../../ui/ChoiceGroup';
import { FormTextField } from '../../ui/FormTextField';
import { HStack } from '../../ui/Stack';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { NOTATION_INPUT_PROPS, PATTERN_PLACEHOLDER } from '../check/PatternTextField';
import { EditorChoice } from './EditorChoice';
import type { EditorValues } from './editorForm';
import { SectionCheck } from './SectionCheck';
import { useTermsHint } from './useTermsHint';

const CONSTRUCTION_CHOICES: Choice<ConstructionType | null>[] = [
  { value: null, label: 'As written' },
  { value: 'flatRows', label: 'Flat rows' },
  { value: 'rounds', label: 'Joined rounds' },
  { value: 'spiral', label: 'A spiral' },
];

export function SectionFields({ original, sectionIndex }: { original: Pattern; sectionIndex: number }): ReactElement {
  const { control } = useFormContext<EditorValues>();
  const termsStyle = useWatch({ control, name: 'termsStyle' });
  const termsHint = useTermsHint();
  return (
    <>
      <HStack align="flex-start" wrap>
        <WrappingColumn minWidth={170}>
          <FormTextField control={control} name={`sections.${sectionIndex}.name`} label="Piece name" />
        </WrappingColumn>
        <WrappingColumn minWidth={70}>
          <FormTextField
            control={control}
            name={`sections.${sectionIndex}.copyCount`}
            label="How many"
            inputMode="numeric"
          />
        </WrappingColumn>
      </HStack>
      <FormTextField
        control={control}
        name={`sections.${sectionIndex}.text`}
        label="Rows and steps, one on each line"
        hint={termsHint}
        placeholder={convertTerms(PATTERN_PLACEHOLDER, 'US', termsStyle)}
        multiline
        style={styles.text}
        {...NOTATION_INPUT_PROPS}
      />
      <SectionCheck original={original} sectionIndex={sectionIndex} />
      <EditorChoice
        name={`sections.${sectionIndex}.constructionType`}
        label="Worked in"
        choices={CONSTRUCTION_CHOICES}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180, maxHeight: 240 } });
