import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';

import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/presentation/useTheme';

import { Field } from './Field';
import type { FieldProps } from './Field';

type TextFieldProps = Omit<FieldProps, 'children'> & Omit<TextInputProps, 'label' | 'error'>;

export function TextField({ label, error, counter, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label={label} error={error} counter={counter}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={error !== undefined}
        activeOutlineColor={colors.text}
        cursorColor={colors.primary}
        selectionColor={colors.selection}
        maxFontSizeMultiplier={MAX_FONT_SCALE.default}
        outlineStyle={styles.outline}
        style={[
          INPUT_TEXT_STYLE,
          { backgroundColor: colors.surface },
          !inputProps.multiline && styles.singleLine,
        ]}
        contentStyle={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.card },
  singleLine: { height: CONTROL_HEIGHT },
  // The maximum fits between a sheet's header and the keyboard on the smallest phone.
  multiline: { minHeight: 76, maxHeight: 120, paddingTop: 14, paddingBottom: 14 },
});
