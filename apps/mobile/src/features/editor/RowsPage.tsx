import type { Pattern } from '@crochet/pattern';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/Button';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { HStack } from '../../ui/Stack';
import { getSectionName } from '../patterns/patternLabels';
import type { EditorValues } from './editorForm';
import { SectionFields } from './SectionFields';
import { createSectionValues } from './toEditorValues';

interface RowsPageProps {
  original: Pattern;
  /** The first section by default. */
  sectionId?: string;
  onSelectSection: (sectionId: string) => void;
}

export function RowsPage({ original, sectionId, onSelectSection }: RowsPageProps): ReactElement {
  const { createId } = useServices();
  const { control } = useFormContext<EditorValues>();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'sections' });
  const sections = useWatch({ control, name: 'sections' });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const choices = sections.map((section, index) => ({
    value: section.sectionId,
    label: getSectionName(section, index),
  }));
  const sectionIndex = Math.max(
    0,
    fields.findIndex((field) => field.sectionId === sectionId),
  );
  const selectedField = fields[sectionIndex];

  function addSection(): void {
    const section = createSectionValues(createId());
    append(section);
    onSelectSection(section.sectionId);
  }

  return (
    <>
      {choices.length > 1 && (
        <ChoiceGroup label="Piece" choices={choices} value={selectedField?.sectionId} onChange={onSelectSection} />
      )}
      <SectionFields key={selectedField?.id} original={original} sectionIndex={sectionIndex} />
      <Button label="Add a piece" icon={Plus} variant="secondary" onPress={addSection} />
      <HStack justify="center" wrap>
        {sectionIndex > 0 && (
          <Button label="Move earlier" variant="text" onPress={() => swap(sectionIndex, sectionIndex - 1)} />
        )}
        {fields.length > 1 && (
          <Button label="Remove this piece" variant="text" onPress={() => setIsConfirmingRemoval(true)} />
        )}
      </HStack>
      {isConfirmingRemoval && (
        <ConfirmationSheet
          title="Remove this piece?"
          message={`“${choices[sectionIndex]?.label ?? ''}” and all its rows will be removed.`}
          confirmLabel="Remove piece"
          cancelLabel="Keep piece"
          onConfirm={() => remove(sectionIndex)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
