import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function StudioScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenTitle title="AI Studio" subtitle="Help with any pattern, wherever it came from." />
      <Card>
        <ListItem
          icon={TextSearch}
          title="Explain"
          description="Turn a row into plain English, stitch by stitch. Free, and works offline."
          onPress={() => navigation.navigate('Explain')}
        />
      </Card>
      <Card>
        <ListItem
          icon={ListChecks}
          tone="success"
          title="Check"
          description="Find the row that does not add up, and fix it. Free, and works offline."
          onPress={() => navigation.navigate('Check')}
        />
      </Card>
      <Card>
        <ListItem
          icon={FolderOpen}
          tone="warning"
          title="My patterns"
          description="Import a PDF or photos, or write your own."
          onPress={() => navigation.navigate('MyPatterns')}
        />
      </Card>
    </Screen>
  );
}
