import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { getCardStyle } from '@/components/common/cardStyle';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { SheetHeader } from '@/components/common/SheetHeader';
import { Touchable } from '@/components/common/Touchable';
import { PrivacyPatch } from '@/components/settings/PrivacyPatch';
import { APP_NAME, APP_VERSION } from '@/constants/identity';
import { SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/materials';
import { createStylesHook, useTheme } from '@/hooks/presentation/useTheme';
import { useActions, useModalStore, useQueryStore } from '@/hooks/useStores';

import type { SheetState } from './SheetState';

const WEEK_START_OPTIONS = [
  { value: 'monday', label: 'Monday' },
  { value: 'sunday', label: 'Sunday' },
] as const;

export function SettingsSheet({ isClosing, onClose }: SheetState): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { weekStart, reduceMotion } = useQueryStore((state) => state.settings);
  const openDeleteAllDataDialog = useModalStore((state) => state.openDeleteAllDataDialog);
  const { updateSettings } = useActions();

  return (
    <Sheet
      isClosing={isClosing}
      onRequestClose={onClose}
      background="background"
      header={<SheetHeader title="Settings" onClose={onClose} />}
    >
      <View style={styles.card}>
        <AppText variant="rowTitle" role="heading">
          Week starts on
        </AppText>
        <View style={styles.options}>
          {WEEK_START_OPTIONS.map(({ value, label }) => (
            <ChoiceChip
              key={value}
              label={label}
              isSelected={value === weekStart}
              onPress={() => updateSettings({ weekStart: value })}
              style={styles.option}
            />
          ))}
        </View>
      </View>

      {/* The whole card is the target, because a native switch is less than 44 points tall. */}
      <Touchable
        role="switch"
        accessibilityLabel="Reduce motion"
        aria-checked={reduceMotion}
        onPress={() => updateSettings({ reduceMotion: !reduceMotion })}
        style={[styles.card, styles.row]}
      >
        <View style={styles.texts}>
          <AppText variant="rowTitle">Reduce motion</AppText>
          <AppText variant="body" color="textSecondary">
            No sparkle and no hanger sway
          </AppText>
        </View>
        <View aria-hidden style={styles.switch}>
          <Switch
            value={reduceMotion}
            color={colors.primary}
            thumbColor={PALETTE.highlight}
            trackColor={{ false: colors.fieldOutline, true: colors.primary }}
          />
        </View>
      </Touchable>

      <PrivacyPatch />

      <Touchable
        accessibilityLabel="Delete all data"
        onPress={openDeleteAllDataDialog}
        style={[styles.card, styles.row]}
      >
        <Icon name="trash-outline" color="primary" />
        <AppText variant="rowTitle" color="primary" style={styles.texts}>
          Delete all data
        </AppText>
      </Touchable>

      <AppText variant="caption" color="textSecondary" style={styles.version}>
        {APP_NAME} {APP_VERSION}
      </AppText>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1 },
  switch: { pointerEvents: 'none' },
  version: { textAlign: 'center' },
}));
