import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { cornerRadii, createThemedStyles, fonts, spacing, useThemeColors } from '@/theme';

import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';

type SearchFieldProps = { query: string; onChange: (query: string) => void };

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={styles.field}>
      <AppIcon icon={Search} size={20} color="textSecondary" />
      <TextInput
        aria-label="Search"
        placeholder="Search by name or number"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primaryMuted}
        cursorColor={colors.primaryText}
        selectionHandleColor={colors.primaryText}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: cornerRadii.input,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
