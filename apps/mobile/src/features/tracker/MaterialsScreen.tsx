import { MAX_NOTE_LENGTH } from '@crochet/contracts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRecord } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { MaterialList } from '../patterns/MaterialList';
import { useProjectPattern } from './useProjectProgress';

export function MaterialsScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { projectId } = route.params;
  const { recordStore } = useStores();
  const project = useRecord('project', projectId);
  const pattern = useProjectPattern(projectId);
  const hookMm = pattern?.hookMm;
  return (
    <Screen>
      <Text color="textSecondary">
        Write down what you are using, so that you can pick this up again months from now. It is saved as you type.
      </Text>
      <TextField
        label="Hook"
        placeholder="Size and brand"
        hint={hookMm === undefined ? undefined : `The pattern asks for ${hookMm} mm.`}
        value={project?.data.hookUsed ?? ''}
        onChangeText={(hookUsed) => recordStore.updateRecord('project', projectId, { hookUsed })}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
      <TextField
        label="Yarn"
        placeholder="Brand, colour and dye lot"
        value={project?.data.yarnUsed ?? ''}
        onChangeText={(yarnUsed) => recordStore.updateRecord('project', projectId, { yarnUsed })}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {pattern && <MaterialList pattern={pattern} />}
    </Screen>
  );
}
