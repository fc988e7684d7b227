import { PaletteScreen } from '../palettes/PaletteScreen';
import { ResizePatternScreen } from '../resize/ResizePatternScreen';
import { SubstitutionScreen } from '../substitution/SubstitutionScreen';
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
  YarnWeights: { screen: YarnWeightsScreen, options: { title: 'Yarn weights' } },
};
