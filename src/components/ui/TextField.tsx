import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '@/i18n/useTranslation';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';
import { getMaxFontScale, getTextStyle } from '@/theme/typography';

import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldHandle = TextInput;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Screen readers still read `label`. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  errorMessage?: string;
  ref?: Ref<TextFieldHandle>;
}

/** Android paints the selection in exactly the given colour. iOS lightens it, and uses the colour for the cursor. */
const SELECTION_ALPHA_HEX = Platform.OS === 'android' ? '59' : 'FF';

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  errorMessage,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontFamily } = getTextStyle('body', useLanguage());
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon isScalable name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          selectionColor={`${colors.primary}${SELECTION_ALPHA_HEX}`}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily }]}
          {...props}
        />
        {trailing}
      </View>
      {hasError && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE - 2 * BORDER_WIDTH,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
