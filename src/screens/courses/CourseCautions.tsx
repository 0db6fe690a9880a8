import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';

export function CourseCautions({ exercises }: { exercises: readonly Exercise[] }): ReactElement | null {
  const { t } = useTranslation();
  const { getExerciseText } = useCatalogueText();
  const texts = [...new Set(exercises)]
    .map((exercise) => getExerciseText(exercise.id))
    .filter((text) => text.cautions.length > 0);
  if (texts.length === 0) return null;

  return (
    <Section title={t('common.cautions')}>
      {texts.map(({ name, cautions }) => (
        <Notice key={name} tone="caution" title={name} messages={cautions} />
      ))}
    </Section>
  );
}
