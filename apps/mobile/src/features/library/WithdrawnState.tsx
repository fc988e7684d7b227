import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function WithdrawnState({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState icon={BookOpen} title={title} message="Your projects and saved patterns keep their own copies.">
        <Button
          label="Browse the library"
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
