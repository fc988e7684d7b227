import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { interleaveFreePatterns } from './interleaveFreePatterns';
import { PatternBrowser } from './PatternBrowser';
import { useCatalogPatterns } from './useCatalog';
import { useInitialProAccess } from './useInitialProAccess';

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const patterns = useCatalogPatterns();
  const orderMatches = useInitialProAccess() ? undefined : interleaveFreePatterns;
  const action = (
    <Button label="My patterns" icon={Bookmark} variant="text" onPress={() => navigation.navigate('MyPatterns')} />
  );
  return (
    <PatternBrowser
      title={<ScreenTitle title="Library" action={action} />}
      patterns={patterns}
      orderMatches={orderMatches}
    />
  );
}
