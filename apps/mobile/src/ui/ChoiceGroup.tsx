import type { ReactElement } from 'react';

import { Carousel } from './Carousel';
import { Chip } from './Chip';
import { HStack, VStack } from './Stack';
import { Caption } from './Text';
import { SPACING } from './theme';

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
export function ChoiceGroup<Value>({ label, ...props }: ChoiceGroupProps<Value>): ReactElement {
  return (
    <VStack gap="xs">
      <Caption variant="captionBold">{label}</Caption>
      <HStack role="radiogroup" aria-label={label} gap="sm" wrap>
        <RadioChips {...props} />
      </HStack>
    </VStack>
  );
}

/** Radio chips on one scrolling line, whose `label` is for screen readers only. */
export function ChoiceCarousel<Value>({ label, ...props }: ChoiceGroupProps<Value>): ReactElement {
  return (
    <Carousel role="radiogroup" aria-label={label} gap={SPACING.sm}>
      <RadioChips {...props} />
    </Carousel>
  );
}

function RadioChips<Value>({ choices, value, onChange }: Omit<ChoiceGroupProps<Value>, 'label'>): ReactElement[] {
  return choices.map((choice) => (
    <Chip
      key={choice.label}
      role="radio"
      label={choice.label}
      isSelected={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
}
