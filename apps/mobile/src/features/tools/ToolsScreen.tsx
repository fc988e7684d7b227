import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Gauge from 'lucide-react-native/icons/gauge';
import Palette from 'lucide-react-native/icons/palette';
import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Scaling from 'lucide-react-native/icons/scaling';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TitledCard } from '../../ui/TitledCard';
import { StitchGuideCard } from '../guide/StitchGuideCard';

const TOOL_GROUPS = [
  {
    title: 'While you work',
    tone: 'primary',
    tools: [
      { route: 'Counters', icon: Tally5, title: 'Counters', description: 'For squares, repeats or anything' },
      {
        route: 'HookConverter',
        icon: ArrowLeftRight,
        title: 'Hook converter',
        description: 'Metric, US and old UK sizes',
      },
    ],
  },
  {
    title: 'Size and fit',
    tone: 'success',
    tools: [
      { route: 'Gauge', icon: Ruler, title: 'Gauge calculator', description: 'Stitches and rows for any size' },
      { route: 'Tension', icon: Gauge, title: 'Tension tester', description: 'Find out whether to change hooks' },
      { route: 'Resizer', icon: Scaling, title: 'Pattern resizer', description: 'A new width that keeps the repeat' },
    ],
  },
  {
    title: 'Yarn and colour',
    tone: 'warning',
    tools: [
      { route: 'Yardage', icon: Volleyball, title: 'Yardage calculator', description: 'How much yarn to buy' },
      { route: 'Substitution', icon: Repeat, title: 'Substitute yarn', description: 'Close matches from real brands' },
      { route: 'YarnWeights', icon: Weight, title: 'Yarn weights', description: 'Names, hooks and gauges, 0 to 7' },
      { route: 'Palette', icon: Palette, title: 'Palette designer', description: 'Try colours in stripes and squares' },
    ],
  },
] as const;

export function ToolsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenTitle title="Tools" subtitle="All free, and they work offline." />
      {TOOL_GROUPS.map(({ title, tone, tools }) => (
        <TitledCard key={title} title={title}>
          {tools.map(({ route, ...tool }) => (
            <ListItem key={route} tone={tone} onPress={() => navigation.navigate(route)} {...tool} />
          ))}
        </TitledCard>
      ))}
      <StitchGuideCard />
    </Screen>
  );
}
