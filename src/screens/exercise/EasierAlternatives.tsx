import type { ReactElement } from 'react';

import { findExercise } from '@/catalogue/exercises';
import { PictureRow } from '@/components/PictureRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useCatalogueText } from '@/components/useCatalogueText';
import { listAlternatives } from '@/domain/blocking';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules } from '@/stores/hooks';

interface EasierAlternativesProps {
  exercise: Exercise;
  onOpen: (exerciseId: string) => void;
}

export function EasierAlternatives({ exercise, onOpen }: EasierAlternativesProps): ReactElement {
  const { t, format } = useTranslation();
  const { getExerciseText, tags } = useCatalogueText();
  const alternatives = listAlternatives(exercise, useBlockRules(), findExercise);
  return (
    <Section title={t('exercise.alternatives')}>
      {alternatives.map(({ id, difficulty, posture }) => (
        <Card key={id} isPadded={false}>
          <PictureRow
            exerciseId={id}
            title={getExerciseText(id).name}
            description={format.facts([tags.difficulty[difficulty], tags.posture[posture]])}
            trailing={<Icon isScalable name="next" color="textSecondary" />}
            onPress={() => onOpen(id)}
          />
        </Card>
      ))}
      <Notice
        tone="tip"
        icon="easier"
        title={t('player.smallerTitle')}
        messages={[getExerciseText(exercise.id).smallerVersion]}
      />
    </Section>
  );
}
