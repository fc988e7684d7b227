import { PaletteScreen } from '../palettes/PaletteScreen';
import { ResizePatternScreen } from '../resize/ResizePatternScreen';
import { SubstitutionScreen } from '../substitution/SubstitutionScreen';
import { YarnLabelScreen } from '../substitution/YarnLabelScreen';
import { YarnSearchScreen } from '../substitution/YarnSearchScreen';
import { GaugeScreen } from './GaugeScreen';
import { HookConverterScreen } from './HookConverterScreen';
import { ResizerScreen } from './ResizerScreen';
import { TensionScreen } from './TensionScreen';
import { YardageScreen } from './YardageScreen';
import { YarnWeightsScreen } from './YarnWeightsScreen';

export const toolScreens = {
  Gauge: { screen: GaugeScreen, options: { title: 'Gauge calculator' } },
  HookConverter: { screen: HookConverterScreen, options: { title: 'Hook converter' } },
  Palette: { screen: PaletteScreen, options: { title: 'Palette designer' } },
  ResizePattern: { screen: ResizePatternScreen, options: { title: 'Resize' } },
  Resizer: { screen: ResizerScreen, options: { title: 'Pattern resizer' } },
  Substitution: { screen: SubstitutionScreen, options: { title: 'Substitute yarn' } },
  Tension: { screen: TensionScreen, options: { title: 'Tension tester' } },
  Yardage: { screen: YardageScreen, options: { title: 'Yardage calculator' } },
  YarnLabel: { screen: YarnLabelScreen, options: { title: 'Substitute yarn' } },
  YarnSearch: { screen: YarnSearchScreen, options: { title: 'Substitute yarn' } },
  YarnWeights: { screen: YarnWeightsScreen, options: { title: 'Yarn weights' } },
};
