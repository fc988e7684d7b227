import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { StitchGuideCard } from '../guide/StitchGuideCard';
import { useCatalogIndex, useCatalogRefresh } from '../library/useCatalog';
import { SettingsButton } from '../settings/SettingsButton';
import { CollectionBanners } from './CollectionBanners';
import { ContinueProjectCard } from './ContinueProjectCard';
import { getGreeting, selectNewPatterns } from './homeContent';
import { NewPatterns } from './NewPatterns';

export function HomeScreen(): ReactElement {
  useCatalogRefresh();
  const { collections, newestPatterns } = useCatalogIndex();
  const time = useCurrentTime();
  return (
    <Screen>
      <ScreenTitle title={getGreeting(new Date(time).getHours())} action={<SettingsButton />} />
      <SessionExpiredNotice />
      <ContinueProjectCard />
      <CollectionBanners collections={collections} />
      {newestPatterns.length > 0 && <NewPatterns {...selectNewPatterns(newestPatterns, time)} />}
      <StitchGuideCard />
    </Screen>
  );
}

/** Re-renders whenever the user returns to the screen or to the app. */
function useCurrentTime(): number {
  const { clock } = useServices();
  useIsFocused();
  useIsForeground();
  return clock.getTime();
}
