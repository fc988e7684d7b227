import type { GuideId } from '@crochet/pattern';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { POSTERS } from './bundledMedia';

/** Fills its parent with a still from the entry's video, mirrored for a left-handed user. */
export function Poster({ id }: { id: GuideId }): ReactElement {
  const scaleX = useSettings().handedness === 'left' ? -1 : 1;
  return <Image source={POSTERS[id]} alt="" style={[StyleSheet.absoluteFill, { transform: [{ scaleX }] }]} />;
}
