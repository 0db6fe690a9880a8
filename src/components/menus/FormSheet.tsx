import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface FormSheetProps extends Omit<SheetProps, 'isVisible'> {
  hasUnsavedInput: boolean;
}

/** A sheet that asks before a dismissal discards input. It is visible while it is mounted. */
export function FormSheet({ hasUnsavedInput, onClose, footer, ...props }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      isVisible
      onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      footer={
        <>
          {footer}
          {/* iOS presents a second modal only from inside the first. */}
          <ConfirmDialog
            isDestructive
            isVisible={isConfirming}
            title={t('folder.discard.title')}
            message={t('folder.discard.message')}
            confirmLabel={t('folder.discard.confirm')}
            cancelLabel={t('folder.discard.cancel')}
            onConfirm={onClose}
            onCancel={() => setIsConfirming(false)}
          />
        </>
      }
      {...props}
    />
  );
}
