import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useOpenLegalPage } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { ListItem } from '../../ui/ListItem';
import { TitledCard } from '../../ui/TitledCard';
import { AdPrivacyItem } from '../ads/AdPrivacyItem';
import { MonitoringSwitches } from './MonitoringSwitches';

export function PrivacySection(): ReactElement {
  const { ads } = useServices();
  const openLegalPage = useOpenLegalPage();
  return (
    <TitledCard title="Privacy">
      <MonitoringSwitches />
      {ads && <AdPrivacyItem ads={ads} />}
      <ListItem title="Privacy policy" icon={ShieldCheck} onPress={() => openLegalPage('privacy')} />
      <ListItem title="Terms of use" icon={FileText} onPress={() => openLegalPage('terms')} />
    </TitledCard>
  );
}
