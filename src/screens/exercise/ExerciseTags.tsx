import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';

export function ExerciseTags({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const { tags } = useCatalogueText();
  const equipmentLabels = exercise.equipmentIds.map((id) => tags.equipment[id]);
  const groups = [
    { title: t('search.group.bodyAreaIds'), labels: exercise.bodyAreaIds.map((id) => tags.bodyArea[id]) },
    { title: t('exercise.goals'), labels: exercise.goalIds.map((id) => tags.goal[id]) },
    { title: t('exercise.situations'), labels: exercise.situationIds.map((id) => tags.situation[id]) },
    { title: t('search.group.postures'), labels: [tags.posture[exercise.posture]] },
    {
      title: t('exercise.equipment'),
      labels: equipmentLabels.length > 0 ? equipmentLabels : [t('courses.noEquipment')],
    },
  ];
  return (
    <Section title={t('exercise.about')}>
      <Card>
        {groups.map(({ title, labels }) => (
          <View key={title} accessible style={styles.group}>
            <Text variant="label">{title}</Text>
            <WrapRow gap="compact">
              {labels.map((label) => (
                <Badge key={label} label={label} />
              ))}
            </WrapRow>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
