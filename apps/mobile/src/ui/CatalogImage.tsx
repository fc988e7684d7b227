import { getCatalogImagePath } from '@crochet/contracts';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';
import { Icon } from './Icon';
import { useColors } from './useColors';

interface CatalogImageProps {
  imageKey: string;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

/** The image of a library pattern or a banner: from the app's bundle, or else from the server through a disk cache. */
export function CatalogImage({ imageKey, style }: CatalogImageProps): ReactElement {
  const colors = useColors();
  const { bundledCatalog, network } = useServices();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const asset = bundledCatalog.findImage(imageKey);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.border }, style]}>
      {hasFailed && <Icon icon={ImageOff} color="textSecondary" />}
      <Image
        // Remounting on reconnection repeats a failed download.
        key={asset ?? String(isOnline)}
        source={asset ?? { uri: network.serverUrl + getCatalogImagePath(imageKey) }}
        onLoad={() => setHasFailed(false)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
