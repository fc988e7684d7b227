import { Image, type ImageContentFit } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useStoredPhoto } from '../hooks/usePhotos';
import { Icon, IconCircle } from './Icon';
import { Spinner } from './Spinner';
import { SPACING } from './theme';
import { useColors } from './useColors';

interface StoredPhotoProps {
  storageKey: string;
  label: string;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
}

/** Shows one of the user's photos on any of their devices, and marks a failed upload. */
export function StoredPhoto({ storageKey, label, style, contentFit = 'cover' }: StoredPhotoProps): ReactElement {
  const colors = useColors();
  const { uri, isDownloading, uploadState } = useStoredPhoto(storageKey);
  const labelParts = [
    label,
    uri === undefined && 'not on this device yet',
    uploadState === 'failed' && 'upload failed',
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.frame, { backgroundColor: colors.border }, style]}
    >
      {uri === undefined && (isDownloading ? <Spinner /> : <Icon icon={ImageOff} color="textSecondary" />)}
      {/* A disk cache would keep a copy after the account's files are erased. */}
      {uri !== undefined && (
        <Image source={{ uri }} cachePolicy="memory" contentFit={contentFit} style={StyleSheet.absoluteFill} />
      )}
      {uploadState === 'failed' && (
        <View style={styles.badge}>
          <IconCircle icon={CloudOff} tone="warning" size={28} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
