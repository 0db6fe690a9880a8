import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

const MAX_DIALOG_WIDTH = 400;

function DialogPanel(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // In dp, because on iOS Paper splits the style over two views and applies `maxWidth` to the inner one only.
  const width = Math.min(MAX_DIALOG_WIDTH, windowSize.width - 2 * SPACING.xxl);
  const maxHeight = windowSize.height - top - bottom - 2 * SPACING.xxl;

  // Paper's `Dialog` wraps this `Modal` but cannot translate the label of its backdrop.
  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={onCancel}
      contentContainerStyle={[styles.dialog, { width }]}
    >
      <View style={[styles.content, { maxHeight }]}>
        <ScrollView style={styles.question} contentContainerStyle={styles.questionContent}>
          <Text isHeading variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </View>
    </Modal>
  );
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  if (!props.isVisible) return null;
  return (
    <Overlay label={props.title} onClose={props.onCancel}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: { alignSelf: 'center', borderRadius: RADIUS.sheet, backgroundColor: colors.sheet },
  content: { padding: SPACING.xxl, gap: SPACING.sm },
  question: { marginBottom: SPACING.md },
  questionContent: { gap: SPACING.sm },
}));
