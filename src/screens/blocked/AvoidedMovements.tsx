import type { ReactElement } from 'react';

import { EXERCISES } from '@/catalogue/exercises';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useSave } from '@/components/useSave';
import { isBlocked } from '@/domain/blocking';
import { MOVEMENT_FLAGS } from '@/domain/taxonomy';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules, useSettingsStore } from '@/stores/hooks';

const MOVEMENTS = MOVEMENT_FLAGS.map((flag) => ({
  flag,
  exerciseCount: EXERCISES.filter((exercise) => exercise.movementFlags.includes(flag)).length,
}));

export function AvoidedMovements(): ReactElement {
  const { t } = useTranslation();
  const { tags } = useCatalogueText();
  const save = useSave();
  const rules = useBlockRules();
  const setMovementAvoided = useSettingsStore((state) => state.setMovementAvoided);
  const availableCount = EXERCISES.filter((exercise) => !isBlocked(exercise, rules)).length;

  return (
    <Section title={t('blocked.avoidTitle')}>
      <Text color="textSecondary">{t('blocked.avoidMessage')}</Text>
      <ListGroup>
        {MOVEMENTS.map(({ flag, exerciseCount }) => (
          <SwitchRow
            key={flag}
            title={tags.movementFlag[flag]}
            description={t('common.exerciseCount', { count: exerciseCount })}
            isOn={rules.avoidedMovementFlags.includes(flag)}
            onChange={(isOn) => void save(() => setMovementAvoided(flag, isOn))}
          />
        ))}
      </ListGroup>
      <Text accessibilityLiveRegion="polite" variant="label" color="textSecondary" align="center">
        {t('blocked.availableCount', { available: availableCount, total: EXERCISES.length })}
      </Text>
    </Section>
  );
}
