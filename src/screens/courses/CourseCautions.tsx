import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

/** Collapsed at first: the player shows each caution again before its step. */
export function CourseCautions({ exercises }: { exercises: readonly Exercise[] }): ReactElement | null {
  const { t } = useTranslation();
  const { getExerciseText } = useCatalogueText();
  const [isExpanded, setIsExpanded] = useState(false);
  const texts = [...new Set(exercises)]
    .map((exercise) => getExerciseText(exercise.id))
    .filter((text) => text.cautions.length > 0);
  if (texts.length === 0) return null;

  return (
    <Card isPadded={false}>
      <ListRow
        icon="caution"
        title={t('common.cautions')}
        description={t('courses.cautionCount', { count: texts.length })}
        trailing={<Icon name={isExpanded ? 'collapse' : 'expand'} color="textSecondary" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.list}>
          {texts.map(({ name, cautions }) => (
            <Notice key={name} tone="caution" title={name} messages={cautions} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.sm, paddingTop: 0 },
});
