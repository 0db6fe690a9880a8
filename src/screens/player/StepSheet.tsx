import type { ReactElement } from 'react';

import { NumberedSteps } from '@/components/NumberedSteps';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useTranslation } from '@/i18n/useTranslation';

import { useCurrentExercise } from './useRunState';

export type StepSheetKind = 'howTo' | 'smallerVersion';

interface StepSheetProps {
  kind: StepSheetKind;
  onClose: () => void;
}

export function StepSheet({ kind, onClose }: StepSheetProps): ReactElement {
  const { t } = useTranslation();
  const exercise = useCurrentExercise();
  const { name, steps, cautions, formTips, smallerVersion } = useCatalogueText().getExerciseText(exercise.id);

  return (
    <Sheet
      isVisible
      title={kind === 'howTo' ? name : t('player.smallerTitle')}
      onClose={onClose}
      footer={<Button size="large" label={t('player.gotIt')} onPress={onClose} />}
    >
      {kind === 'howTo' ? (
        <>
          <NumberedSteps steps={steps} />
          <Notice tone="caution" title={t('common.cautions')} messages={cautions} />
          <Notice tone="tip" title={t('common.formTips')} messages={formTips} />
        </>
      ) : (
        <Notice tone="tip" icon="easier" title={name} messages={[smallerVersion]} />
      )}
    </Sheet>
  );
}
