import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PictureTile } from '@/components/PictureTile';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCatalogueText } from '@/components/useCatalogueText';
import { getNextStep } from '@/domain/player/playerState';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { useRunState } from './useRunState';

const TILE_SIZE = 48;

export function NextUp(): ReactElement {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const { getExerciseText } = useCatalogueText();
  const nextStep = useRunState(getNextStep);

  return (
    <Card accessible isPadded={false} style={styles.card}>
      {nextStep ? (
        <PictureTile exerciseId={nextStep.exercise.id} size={TILE_SIZE} />
      ) : (
        <View style={styles.finishTile}>
          <Icon isScalable name="check" color="primary" />
        </View>
      )}
      <View style={styles.titles}>
        <Text variant="overline" color="textSecondary">
          {t(nextStep ? 'player.nextUp' : 'player.lastStep')}
        </Text>
        <Text variant="subheading">
          {nextStep ? getExerciseText(nextStep.exercise.id).name : t('player.almostThere')}
        </Text>
      </View>
      {nextStep && (
        <Text variant="numeralSmall" maxFontSizeMultiplier={1.3}>
          {format.clock(nextStep.seconds)}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 6,
    paddingRight: SPACING.lg,
    // The scroll view would clip a shadow.
    boxShadow: 'none',
  },
  finishTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.primaryContainer,
  },
  titles: { flex: 1 },
}));
