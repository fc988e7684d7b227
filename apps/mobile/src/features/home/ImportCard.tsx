import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';

export function ImportCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <ListItem
        icon={FileText}
        title="Bring your own pattern"
        description="From a PDF, photos or pasted text"
        onPress={() => navigation.navigate('Import')}
      />
    </Card>
  );
}
