import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';

import { useAuthState } from '../../hooks/useAccount';
import { Button } from '../../ui/Button';
import { ListItem } from '../../ui/ListItem';
import { ListRow } from '../../ui/ListRow';
import { TitledCard } from '../../ui/TitledCard';
import { SignOutSheet } from './SignOutSheet';
import { SyncStatusRow } from './SyncStatusRow';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { status, user } = useAuthState();
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (status === 'local') {
    return (
      <TitledCard title="Account">
        <ListRow
          accessible
          icon={Smartphone}
          tone="neutral"
          title="Saved on this device only"
          description="Sign in to keep your work safe and use it on other devices."
        />
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </TitledCard>
    );
  }
  return (
    <TitledCard title="Account">
      <ListRow
        accessible
        icon={UserRound}
        tone="neutral"
        title={status === 'signedIn' ? 'Signed in' : 'Sign-in has expired'}
        description={user.email ?? 'With Apple or Google'}
      />
      {status === 'signedIn' && <SyncStatusRow />}
      <ListItem title="Sign out" icon={LogOut} onPress={() => setIsSigningOut(true)} />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </TitledCard>
  );
}
