import type { TermsStyle } from '@crochet/pattern';
import type { ReactElement } from 'react';

import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { VStack } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { TERMS_CHOICES } from '../patterns/patternChoices';

interface TermsChoiceProps {
  value: TermsStyle;
  onChange: (termsStyle: TermsStyle) => void;
}

export function TermsChoice({ value, onChange }: TermsChoiceProps): ReactElement {
  return (
    <VStack gap="xs">
      <ChoiceGroup label="Which terms is it written in?" choices={TERMS_CHOICES} value={value} onChange={onChange} />
      <Caption>“dc” is a tall stitch in US patterns, and a short one in British and Australian patterns.</Caption>
    </VStack>
  );
}
