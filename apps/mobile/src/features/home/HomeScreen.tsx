import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { StitchGuideCard } from '../guide/StitchGuideCard';
import { useCatalogIndex, useCatalogRefresh } from '../library/useCatalog';
import { useInitialProAccess } from '../library/useInitialProAccess';
import { useLastUsedProject } from '../projects/useLastUsedProject';
import { SettingsButton } from '../settings/SettingsButton';
import { CollectionBanners } from './CollectionBanners';
import { ContinueProjectCard } from './ContinueProjectCard';
import { getGreeting, selectPatternLists } from './homeContent';
import { ImportCard } from './ImportCard';
import { PatternCarousel } from './PatternCarousel';
import { SuggestedPatternCard } from './SuggestedPatternCard';

export function HomeScreen(): ReactElement {
  useCatalogRefresh();
  const index = useCatalogIndex();
  const project = useLastUsedProject();
  const time = useCurrentTime();
  const hasPro = useInitialProAccess();
  const [firstList, secondList] = selectPatternLists(index, time, hasPro);
  return (
    <Screen>
      <ScreenTitle title={getGreeting(new Date(time).getHours())} action={<SettingsButton />} />
      <SessionExpiredNotice />
      {project ? <ContinueProjectCard project={project} /> : <SuggestedPatternCard />}
      <CollectionBanners collections={index.collections} />
      {firstList && <PatternCarousel key={firstList.title} {...firstList} />}
      <StitchGuideCard />
      {secondList && <PatternCarousel key={secondList.title} {...secondList} />}
      <ImportCard />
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
