import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';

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

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  const { isVisible, title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  if (!isVisible) return null;
  return (
    <Overlay label={title} onClose={onCancel}>
      <Dialog visible dismissable={false} onDismiss={onCancel} style={styles.dialog}>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          <Text isHeading variant="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  // Paper gives a dialog's first child a top margin, which the content padding replaces.
  scrollView: { marginTop: 0 },
  content: { padding: SPACING.xxl, gap: SPACING.sm },
  message: { marginBottom: SPACING.md },
}));
