import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { WrapRow } from '../ui/WrapRow';

interface FormSheetProps extends Omit<SheetProps, 'isVisible'> {
  hasUnsavedInput: boolean;
}

/**
 * A sheet that asks before a dismissal discards input. The question is inside the sheet, so the input stays in view
 * and no second modal is needed. The sheet is visible while it is mounted.
 */
export function FormSheet({ hasUnsavedInput, onClose, footer, ...props }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function askToDiscard(): void {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(t('folder.discard.title'));
    setIsConfirming(true);
  }

  return (
    <Sheet
      isVisible
      onClose={hasUnsavedInput ? askToDiscard : onClose}
      footer={
        <>
          {isConfirming && hasUnsavedInput && (
            <Notice tone="caution" title={t('folder.discard.title')} messages={[t('folder.discard.message')]}>
              <WrapRow style={styles.answers}>
                <Button
                  variant="secondary"
                  size="small"
                  label={t('folder.discard.cancel')}
                  onPress={() => setIsConfirming(false)}
                  style={styles.answer}
                />
                <Button
                  variant="danger"
                  size="small"
                  label={t('folder.discard.confirm')}
                  onPress={onClose}
                  style={styles.answer}
                />
              </WrapRow>
            </Notice>
          )}
          {footer}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  answers: { marginTop: SPACING.xs },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
