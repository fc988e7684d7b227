import { MAX_PROJECT_NAME_LENGTH } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { getTimestamp } from '../../services/Clock';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';

export function NewProjectScreen(): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { recordStore } = useStores();
  const [name, setName] = useState('');

  function startBlankProject(): void {
    recordStore.createRecord('project', {
      name: name.trim() || 'My project',
      status: 'active',
      patternId: null,
      createdAt: getTimestamp(clock),
    });
    navigation.goBack();
  }

  return (
    <Screen footer={<Button label="Start blank" onPress={startBlankProject} />}>
      <TextField
        label="Project name"
        placeholder="My project"
        value={name}
        onChangeText={setName}
        maxLength={MAX_PROJECT_NAME_LENGTH}
      />
    </Screen>
  );
}
