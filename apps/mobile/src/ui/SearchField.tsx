import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { FONTS, RADIUS, SPACING, TEXT_VARIANTS } from './theme';
import { useColors } from './useColors';

const LABEL = 'Search by title';
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <HStack
      flex={1}
      gap="none"
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Icon icon={Search} color="textSecondary" size={20} />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
