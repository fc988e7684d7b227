import { RESTORE_PERIOD_DAYS } from '@crochet/contracts';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { HeaderAction } from '../../ui/HeaderAction';
import { IconButton } from '../../ui/IconButton';
import { HStack } from '../../ui/Stack';
import { usePatternLock } from '../library/usePatternLock';
import { LockedPattern } from './LockedPattern';
import { MissingPattern } from './MissingPattern';
import { OriginalLinks } from './OriginalLinks';
import { PatternView } from './PatternView';
import { UserPatternImage } from './UserPatternImage';

export function UserPatternScreen({ route }: StaticScreenProps<{ patternId: string }>): ReactElement {
  const { patternId } = route.params;
  const navigation = useNavigation();
  const { toasts } = useServices();
  const { recordStore } = useStores();
  const { isLocked, requestUnlock } = usePatternLock();
  const pattern = useRecord('pattern', patternId)?.data;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function deletePattern(): void {
    navigation.goBack();
    recordStore.deleteRecord('pattern', patternId);
    toasts.showSuccess('Pattern deleted');
  }

  if (!pattern) {
    return <MissingPattern />;
  }
  return (
    <>
      <HeaderAction>
        <HStack gap="none">
          {!isLocked(pattern) && (
            <IconButton
              icon={Pencil}
              label="Edit pattern"
              onPress={() => navigation.navigate('PatternEditor', { pattern })}
            />
          )}
          <IconButton icon={Trash} label="Delete" onPress={() => setIsConfirmingDeletion(true)} />
        </HStack>
      </HeaderAction>
      {isLocked(pattern) ? (
        <LockedPattern title={pattern.title} onUnlock={requestUnlock} />
      ) : (
        <PatternView pattern={pattern} image={<UserPatternImage pattern={pattern} />}>
          <OriginalLinks pattern={pattern} />
        </PatternView>
      )}
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title="Delete this pattern?"
          message={`You can restore it for ${RESTORE_PERIOD_DAYS} days. Projects that you started from it keep their own copy.`}
          confirmLabel="Delete pattern"
          cancelLabel="Keep pattern"
          onConfirm={deletePattern}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
