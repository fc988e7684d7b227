import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';

import { useStoredValue } from '../../hooks/useStoredValue';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { HStack, VStack } from '../../ui/Stack';
import { SwitchField } from '../../ui/SwitchField';
import { HAS_AI_CONSENT } from '../ai/aiConsent';
import { DRAFT_HISTORY_KEYS } from '../ai/drafts/draftHistory';
import { ToolCard } from './ToolCard';
import { useToolStatus } from '../ai/useToolStatus';

/** Each title is also the name of the tool's route. */
const TOOLS = [
  {
    tool: 'generate',
    title: 'Generate',
    description: 'Turn your idea into a pattern that adds up.',
    icon: Sparkles,
    tone: 'primary',
  },
  {
    tool: 'scan',
    title: 'Scan',
    description: 'Photograph a piece to see how it was made.',
    icon: ScanSearch,
    tone: 'primary',
  },
  {
    tool: 'explain',
    title: 'Explain',
    description: 'Any row in plain English. Always free.',
    icon: TextSearch,
    tone: 'success',
    worksOffline: true,
  },
  {
    tool: 'check',
    title: 'Check',
    description: 'Find and fix a wrong row. Always free.',
    icon: ListChecks,
    tone: 'success',
    worksOffline: true,
  },
] as const;

export function StudioScreen(): ReactElement {
  const navigation = useNavigation();
  const chatStatus = useToolStatus('chat');
  const [hasConsent, setHasConsent] = useStoredValue(HAS_AI_CONSENT);
  const [{ drafts }] = useStoredValue(DRAFT_HISTORY_KEYS.generate);
  return (
    <Screen>
      <ScreenTitle title="AI Studio" subtitle="The AI suggests. The app counts every stitch." />
      <VStack>
        <HStack align="stretch" wrap>
          {TOOLS.map((tool) => (
            <ToolCard
              key={tool.title}
              {...tool}
              description={
                tool.tool === 'generate' && drafts.length > 0 ? 'Your draft is waiting here.' : tool.description
              }
              onPress={() => navigation.navigate(tool.title)}
            />
          ))}
        </HStack>
        <Card>
          <ListItem
            icon={MessageCircle}
            title="Chat"
            description={`Ask by text, voice or photo. ${chatStatus.label}.`}
            onPress={() => navigation.navigate('Chat')}
          />
        </Card>
        <Card>
          <ListItem
            icon={FolderOpen}
            tone="warning"
            title="My patterns"
            description="Import one, or write your own."
            onPress={() => navigation.navigate('MyPatterns')}
          />
        </Card>
      </VStack>
      <SwitchField
        label="Allow sharing with the AI"
        description="Only what you give an AI tool is sent."
        value={hasConsent}
        onChange={(isOn) => (isOn ? navigation.navigate('AiConsent') : setHasConsent(false))}
      />
    </Screen>
  );
}
