import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A labelled set of radio chips. */
export function ChoiceGroup<Value>({ label, choices, value, onChange }: ChoiceGroupProps<Value>): ReactElement {
  return (
    <VStack gap="xs">
      <Text variant="captionBold" color="textSecondary">
        {label}
      </Text>
      <HStack role="radiogroup" aria-label={label} gap="sm" wrap>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </HStack>
    </VStack>
  );
}
