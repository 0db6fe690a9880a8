import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { FeelingMatch, FeelingQuery } from '@/domain/feeling';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

interface FeelingReasonProps {
  match: FeelingMatch;
  query: FeelingQuery;
}

function describeMatch({ match, query }: FeelingReasonProps, area: string, t: Translate): string {
  const total = match.steps.length;
  const { suitedStepCount, areaStepCount } = match;
  if (areaStepCount === null) return t(`home.feeling.reason.${query.feeling}`, { matched: suitedStepCount, total });
  if (query.feeling !== 'achy') return t('home.feeling.worksArea', { area, matched: areaStepCount, total });
  if (areaStepCount === 0) return t('home.feeling.sparesArea', { area });
  return t('home.feeling.loadsArea', { area, matched: areaStepCount, total });
}

export function FeelingReason(props: FeelingReasonProps): ReactElement {
  const { t } = useTranslation();
  const { tags } = useCatalogueText();
  const { feeling, bodyAreaId } = props.query;
  const loadsSoreArea = feeling === 'achy' && Boolean(props.match.areaStepCount);
  const color = loadsSoreArea ? 'warning' : 'primary';
  return (
    <View style={styles.reason}>
      <Icon isScalable name={loadsSoreArea ? 'caution' : 'check'} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {describeMatch(props, bodyAreaId ? tags.bodyArea[bodyAreaId] : '', t)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
});
