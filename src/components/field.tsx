import { countCodePoints } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { Glyph } from '@/constants/icons';
import { corners, gaps, textStyles, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { AppText } from './app-text';
import { ErrorLine } from './error-line';
import { Icon } from './icon';
import { Column, Row } from './layout';

interface Props extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a count. Longer text is kept, with an error, and never cut. */
  limit?: number;
  /** Stands for the label, which becomes the placeholder. */
  icon?: Glyph;
  mono?: boolean;
  /** A button at the end of the box. */
  action?: ReactNode;
}

export function Field({
  label,
  error,
  hint,
  limit = Infinity,
  icon,
  mono,
  action,
  ...input
}: Props): ReactNode {
  const t = useTexts();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const length = countCodePoints(input.value.trim());
  const problem = length > limit ? t.common.invalid.tooLong(limit) : error;
  const borderColor = problem ? palette.danger : focused ? palette.accent : palette.card;

  return (
    <Column gap="xs">
      {!icon && (
        <AppText kind="smallStrong" ink="quiet">
          {label}
        </AppText>
      )}
      <Row gap="sm" style={[styles.box, { backgroundColor: palette.card, borderColor }]}>
        {icon && (
          <Column style={styles.icon}>
            <Icon name={icon} ink="quiet" />
          </Column>
        )}
        <TextInput
          aria-label={label}
          placeholder={icon && label}
          placeholderTextColor={palette.quiet}
          maxFontSizeMultiplier={1.6}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            mono && styles.mono,
            input.multiline && styles.multiline,
            { color: palette.text },
          ]}
          {...input}
        />
        {limit < Infinity && length > 0 && (
          <AppText kind="detail" ink="quiet" style={styles.count}>
            {length}/{limit}
          </AppText>
        )}
        {action}
      </Row>
      {problem ? (
        <ErrorLine>{problem}</ErrorLine>
      ) : (
        hint && (
          <AppText kind="detail" ink="quiet">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: corners.row, borderWidth: 2, paddingHorizontal: gaps.md },
  icon: { height: TOUCH_TARGET, alignSelf: 'flex-start', justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: gaps.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: { fontFamily: textStyles.key.fontFamily, fontSize: textStyles.key.fontSize, textAlign: 'center' },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
  count: { flexShrink: 0 },
});
