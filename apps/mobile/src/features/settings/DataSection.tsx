import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useAuthState } from '../../hooks/useAccount';
import { ListItem } from '../../ui/ListItem';
import { TitledCard } from '../../ui/TitledCard';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { EraseDataSheet } from './EraseDataSheet';
import { ExportItem } from './ExportItem';
import { RestoreItem } from './RestoreItem';

export function DataSection(): ReactElement {
  const isLocal = useAuthState().status === 'local';
  const [isDeleting, setIsDeleting] = useState(false);
  const DeletionSheet = isLocal ? EraseDataSheet : DeleteAccountSheet;
  return (
    <TitledCard title="Your data">
      <ExportItem />
      <RestoreItem />
      <ListItem
        title={isLocal ? 'Erase my data' : 'Delete account'}
        description={isLocal ? 'Removes everything from this device' : 'Removes all of your data, everywhere'}
        icon={Trash}
        tone="error"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeletionSheet onClose={() => setIsDeleting(false)} />}
    </TitledCard>
  );
}
