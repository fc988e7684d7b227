import Volleyball from 'lucide-react-native/icons/volleyball';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { CatalogImage } from '../../ui/CatalogImage';
import { Icon } from '../../ui/Icon';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { RADIUS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { useProgressPhotos } from '../progressPhotos/useProgressPhotos';
import { useProjectPattern } from '../tracker/useProjectProgress';

const THUMBNAIL_SIZE = 72;

/** The latest progress photo, or else the pattern's image, or else an icon. */
export const ProjectThumbnail = memo(function ProjectThumbnail({
  projectId,
  style,
}: {
  projectId: string;
  style?: ViewStyle;
}): ReactElement {
  const colors = useColors();
  const latestPhoto = useProgressPhotos(projectId).at(-1);
  const { source, imageKey } = useProjectPattern(projectId) ?? {};
  const frameStyle = [styles.thumbnail, style];
  if (latestPhoto) {
    return <StoredPhoto storageKey={latestPhoto.data.storageKey} label="Latest photo" style={frameStyle} />;
  }
  if (imageKey === undefined) {
    return (
      <View style={[frameStyle, { backgroundColor: colors.primaryContainer }]}>
        <Icon icon={Volleyball} color="primary" size={32} />
      </View>
    );
  }
  return source === 'curated' ? (
    <CatalogImage imageKey={imageKey} style={frameStyle} />
  ) : (
    <StoredPhoto storageKey={imageKey} label="Picture of the pattern" style={frameStyle} />
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
