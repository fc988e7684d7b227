import type { Settings } from '@crochet/contracts';
import type { ReactElement } from 'react';

import type { Units } from '../../formatting/formatMeasurements';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { type Choice, ChoiceGroup } from '../../ui/ChoiceGroup';
import { Caption } from '../../ui/Text';
import { TitledCard } from '../../ui/TitledCard';
import { TERMS_CHOICES } from '../patterns/patternChoices';

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'cm', label: 'Centimetres' },
  { value: 'in', label: 'Inches' },
];
const HANDEDNESS_CHOICES: Choice<Settings['handedness']>[] = [
  { value: 'left', label: 'Left hand' },
  { value: 'right', label: 'Right hand' },
];

export function PreferencesSection(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <TitledCard title="How you crochet">
      <ChoiceGroup
        label="Stitch names"
        choices={TERMS_CHOICES}
        value={settings.termsStyle}
        onChange={(termsStyle) => updateSettings({ termsStyle })}
      />
      <ChoiceGroup
        label="Measurements"
        choices={UNIT_CHOICES}
        value={settings.units}
        onChange={(units) => updateSettings({ units })}
      />
      <ChoiceGroup
        label="I hold the hook in my"
        choices={HANDEDNESS_CHOICES}
        value={settings.handedness}
        onChange={(handedness) => updateSettings({ handedness })}
      />
      {settings.handedness === 'left' && <Caption>Charts and videos are mirrored for you.</Caption>}
    </TitledCard>
  );
}
