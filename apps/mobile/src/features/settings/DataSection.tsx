import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useAuthState } from '../../hooks/useAccount';
import { ListItem } from '../../ui/ListItem';
import { TitledCard } from '../../ui/TitledCard';
import { useRequireAccount } from '../account/useRequireAccount';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { EraseDataSheet } from './EraseDataSheet';
import { ExportItem } from './ExportItem';
import { RestoreItem } from './RestoreItem';

export function DataSection(): ReactElement {
  const isLocal = useAuthState().status === 'local';
  const requireAccount = useRequireAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  const DeletionSheet = isLocal ? EraseDataSheet : DeleteAccountSheet;

  async function startDeletion(): Promise<void> {
    setIsDeleting(isLocal || (await requireAccount('To delete your account, first sign in again.')));
  }

  return (
    <TitledCard title="Your data">
      <ExportItem />
      <RestoreItem />
      <ListItem
        title={isLocal ? 'Erase my data' : 'Delete account'}
        description={isLocal ? 'Removes everything from this device' : 'Removes all of your data, everywhere'}
        icon={Trash}
        tone="error"
        onPress={() => void startDeletion()}
      />
      {isDeleting && <DeletionSheet onClose={() => setIsDeleting(false)} />}
    </TitledCard>
  );
}
