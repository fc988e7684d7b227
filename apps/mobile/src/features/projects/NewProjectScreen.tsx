import { MAX_PROJECT_NAME_LENGTH } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';

import { useRecentRecords } from '../../hooks/useRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Deferred } from '../../ui/Deferred';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { usePatternLock } from '../library/usePatternLock';
import { DEFAULT_PROJECT_NAME } from './createProjectRecords';
import { useProjectActivation } from './useProjectActivation';

export function NewProjectScreen(): ReactElement {
  const navigation = useNavigation();
  const { startProject } = useProjectActivation();
  const [name, setName] = useState('');

  function startBlankProject(): void {
    startProject({ pattern: null, name });
  }

  return (
    <Screen>
      <Heading>Without a pattern</Heading>
      <Card>
        <Text color="textSecondary">Just count rows and stitches.</Text>
        <TextField
          label="Project name"
          placeholder={DEFAULT_PROJECT_NAME}
          value={name}
          onChangeText={setName}
          maxLength={MAX_PROJECT_NAME_LENGTH}
          returnKeyType="done"
        />
        <Button label="Start blank" variant="secondary" onPress={startBlankProject} />
      </Card>
      <Heading>From a pattern</Heading>
      <Card>
        <ListItem
          title="Browse the library"
          description="Patterns that are ready to make"
          icon={BookOpen}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
        <ListItem
          title="Import a pattern"
          description="From text, photos or a PDF"
          icon={ClipboardPaste}
          onPress={() => navigation.navigate('Import')}
        />
        <Deferred>
          <StoredPatternItems onSelect={(pattern) => startProject({ pattern, name })} />
        </Deferred>
      </Card>
    </Screen>
  );
}

function StoredPatternItems({ onSelect }: { onSelect: (pattern: Pattern) => void }): ReactElement[] {
  const { isLocked, requestUnlock } = usePatternLock();
  const patterns = useRecentRecords('pattern');
  return patterns.map(({ id, data }) => (
    <ListItem
      key={id}
      title={data.title}
      description={data.designerName}
      icon={isLocked(data) ? Lock : FileText}
      tone="neutral"
      onPress={() => (isLocked(data) ? requestUnlock() : onSelect(data))}
    />
  ));
}
