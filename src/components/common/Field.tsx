import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/presentation/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown opposite the label, where the keyboard does not cover it. */
  counter?: string;
  children: ReactNode;
}

/** A label above a control, and its error below. */
export function Field({ label, error, counter, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {counter ? (
          <AppText variant="captionStrong" color={error ? 'primary' : 'textSecondary'}>
            {counter}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="primary" />
          <AppText
            variant="label"
            color="primary"
            role="alert"
            aria-live="polite"
            style={styles.error}
          >
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  error: { flex: 1 },
});
