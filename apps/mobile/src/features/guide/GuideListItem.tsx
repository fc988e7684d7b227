import { isVideoLocked } from '@crochet/contracts';
import { getGuideEntry, type GuideId } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useSettings } from '../../hooks/useSettings';
import { ListItem } from '../../ui/ListItem';
import { RADIUS } from '../../ui/theme';
import { Poster } from './Poster';

export function GuideListItem({ id }: { id: GuideId }): ReactElement {
  const navigation = useNavigation();
  const { termsStyle } = useSettings();
  const { tier } = useEntitlement();
  const { title, terms, steps } = getGuideEntry(id, termsStyle);
  const videoAccess = isVideoLocked(id, tier) ? 'Pro video' : 'Free video';
  const details = [terms?.[termsStyle].abbreviation, tier === 'free' ? videoAccess : `${steps.length} steps`];
  return (
    <ListItem
      title={title}
      description={details.filter(Boolean).join(' · ')}
      leading={
        <View style={styles.thumbnail}>
          <Poster id={id} />
        </View>
      }
      onPress={() => navigation.navigate('GuideEntry', { id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.control, overflow: 'hidden' },
});
