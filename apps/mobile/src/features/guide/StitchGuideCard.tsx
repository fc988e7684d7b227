import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';

export function StitchGuideCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <ListItem
        icon={GraduationCap}
        title="Stitch guide"
        description="Start with the chain stitch"
        onPress={() => navigation.navigate('Guide')}
      />
    </Card>
  );
}
