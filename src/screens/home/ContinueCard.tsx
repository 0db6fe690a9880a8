import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PictureRow } from '@/components/PictureRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useRunSource } from '@/components/useRunSource';
import { useSave } from '@/components/useSave';
import type { UnfinishedRun } from '@/components/useUnfinishedRun';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

export function ContinueCard({ run }: { run: UnfinishedRun }): ReactElement {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const source = useRunSource(run.source);
  const save = useSave();
  const { stepNumber, stepCount, remainingSeconds } = run;
  return (
    <Card isPadded={false} style={styles.card}>
      <PictureRow
        exerciseId={run.exercise.id}
        tint={source?.tint}
        title={source?.title ?? run.source.title}
        description={t('home.continue.progress', { stepNumber, stepCount, time: format.clock(remainingSeconds) })}
        actions={
          <IconButton
            variant="plain"
            icon="close"
            label={t('home.continue.discard')}
            onPress={() => void save(run.discardRun)}
          />
        }
      />
      <View style={styles.footer}>
        <Button icon="play" label={t('home.continue.action')} onPress={run.continueRun} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderColor: colors.primary },
  footer: { padding: SPACING.sm, paddingTop: SPACING.xs },
}));
