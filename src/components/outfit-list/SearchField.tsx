import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { getCardStyle } from '@/components/common/cardStyle';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook, useTheme } from '@/hooks/presentation/useTheme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        accessibilityLabel="Search"
        placeholder="Search by title or occasion"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        selectionColor={colors.selection}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.default}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query === '' ? null : (
        <Touchable
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        >
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: SPACING.xs + 2,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.search,
    borderColor: colors.chipOutline,
  },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
