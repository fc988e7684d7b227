import type { TypedRecord } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { joinLabelParts } from '../../formatting/formatText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Heading } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useTimeSpentLabel } from '../workSessions/useTimeSpentLabel';
import type { Cursor } from './position/cursor';
import { getSectionCopyName } from './position/positionLabels';
import { SectionCopySheet } from './SectionCopySheet';
import { TrackerMenuSheet } from './TrackerMenuSheet';
import { useProjectPattern } from './useProjectProgress';

/** The width that the back button and the menu button take. */
const HEADER_BUTTONS_WIDTH = 132;

interface TrackerHeaderProps {
  project: TypedRecord<'project'>;
  cursors: readonly Cursor[];
  cursor: Cursor;
  onSelectSectionCopy: (cursor: Cursor) => void;
}

/** Fills the native header, and renders the sheets that it opens. */
export function TrackerHeader({
  project,
  cursors,
  cursor,
  onSelectSectionCopy,
}: TrackerHeaderProps): ReactElement | null {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'sectionCopies' | null>(null);
  const title = project.data.name;
  const shownTerms = cursor.sequence?.pattern.termsStyle;
  const isConverted = useProjectPattern(project.id)?.termsStyle !== shownTerms;
  const termsLabel = shownTerms && isConverted ? `${shownTerms} terms` : null;
  const sizes = cursor.sequence?.pattern.sizes;
  const sizeName = sizes?.names[sizes.selectedIndex];
  const subtitle = joinLabelParts([
    getSectionCopyName(cursor),
    sizeName && `size ${sizeName}`,
    useTimeSpentLabel(project.id),
    termsLabel,
  ]);
  const hasSeveralCopies = cursors.length > 1;

  useLayoutEffect(() => {
    const onPress = hasSeveralCopies ? () => setSheet('sectionCopies') : undefined;
    navigation.setOptions({
      headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} onPress={onPress} />,
      headerRight: () => <IconButton icon={Ellipsis} label="Project menu" onPress={() => setSheet('menu')} />,
    } satisfies NativeStackNavigationOptions);
    // The screen outlives the tracker when another device deletes the project.
    return () => navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [navigation, title, subtitle, hasSeveralCopies]);

  if (sheet === 'sectionCopies') {
    return (
      <SectionCopySheet
        cursors={cursors}
        currentCursor={cursor}
        onSelect={onSelectSectionCopy}
        onClose={() => setSheet(null)}
      />
    );
  }
  return sheet && <TrackerMenuSheet project={project} cursor={cursor} onClose={() => setSheet(null)} />;
}

interface HeaderTitleProps {
  title: string;
  subtitle: string;
  onPress: (() => void) | undefined;
}

function HeaderTitle({ title, subtitle, onPress }: HeaderTitleProps): ReactElement {
  const { width } = useWindowDimensions();
  const content = (
    <VStack gap="none" style={{ maxWidth: width - HEADER_BUTTONS_WIDTH }}>
      <Heading variant="bodyBold" align="center" numberOfLines={1} allowFontScaling={false}>
        {title}
      </Heading>
      {subtitle !== '' && (
        <HStack gap="xs" justify="center">
          <Caption numberOfLines={1} allowFontScaling={false} style={styles.subtitle}>
            {subtitle}
          </Caption>
          {onPress && <Icon icon={ChevronDown} color="textSecondary" size={14} />}
        </HStack>
      )}
    </VStack>
  );
  return onPress ? (
    <Touchable label={`${title}, ${subtitle}. Choose a piece`} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({ subtitle: { flexShrink: 1 } });
