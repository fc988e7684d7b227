import { ChatScreen } from '../chat/ChatScreen';
import { GenerateScreen } from '../generate/GenerateScreen';
import { ScanScreen } from '../scan/ScanScreen';

export const studioScreens = {
  Generate: { screen: GenerateScreen, options: { title: 'Generate a pattern' } },
  Scan: { screen: ScanScreen, options: { title: 'Scan a piece' } },
  Chat: { screen: ChatScreen, options: { title: 'Crochet chat' } },
};
