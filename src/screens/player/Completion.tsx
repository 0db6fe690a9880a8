import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SaveAsMenuSheet } from '@/components/menus/SaveAsMenuSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { WeekSummary } from '@/components/WeekSummary';
import { countDoneSteps, getCompletedSeconds, listUnblockedSteps, toCourseStep } from '@/domain/player/progress';
import { useTranslation } from '@/i18n/useTranslation';
import { usePlayerStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { CompletionPicture } from './CompletionPicture';
import { usePlayerLayout } from './usePlayerLayout';
import { useRun, useRunTitle } from './useRunState';

/** At the default text size. Tiles that do not fit side by side are stacked. */
const MIN_TILE_WIDTH = 136;

function StatTile({ value, label }: { value: string; label: string }): ReactElement {
  const { isCompact } = usePlayerLayout();
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Text variant="numeral" align="center" style={isCompact && styles.compactValue}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Card>
  );
}

function SaveFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const hasSaveFailed = usePlayerStore((state) => state.hasSaveFailed);
  const retrySave = usePlayerStore((state) => state.retrySave);
  if (!hasSaveFailed) return null;
  return (
    <Notice tone="error" messages={[t('player.saveFailed')]}>
      <Button
        variant="danger"
        size="small"
        icon="restart"
        label={t('common.retry')}
        style={styles.retry}
        onPress={retrySave}
      />
    </Notice>
  );
}

export function Completion(): ReactElement {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const { isCompact, isLandscape } = usePlayerLayout();
  const hasFooterSpace = !useHasLargeText() && !isCompact;
  const { identity, state } = useRun((run) => run);
  const title = useRunTitle();
  const startRun = usePlayerStore((store) => store.startRun);
  const [isMenuSheetVisible, setIsMenuSheetVisible] = useState(false);

  // History can start a run. The store holds one run, so the stack must not keep this Player route below a second one.
  const openHistory = (): void => navigation.dispatch(StackActions.replace('History'));

  const { sourceType, sourceId } = identity;
  const steps = listUnblockedSteps(state.steps).map(toCourseStep);
  const secondaryAction =
    sourceType === 'course' ? (
      <Button
        variant="secondary"
        size="large"
        icon="addToMenu"
        label={t('common.saveAsMenu')}
        onPress={() => setIsMenuSheetVisible(true)}
      />
    ) : (
      <Button
        variant="secondary"
        size="large"
        icon="restart"
        label={t('player.repeat')}
        onPress={() => startRun({ source: { sourceType, sourceId, title }, steps })}
      />
    );

  return (
    <>
      <ScreenBody hasBottomInset={false} contentContainerStyle={styles.body}>
        <View style={[styles.hero, isLandscape && styles.wideHero]}>
          <CompletionPicture />
          <View style={styles.titles}>
            <Text variant="overline" color="textSecondary" align="center">
              {title}
            </Text>
            <Text isHeading variant="display" align="center">
              {t('player.phase.complete')}
            </Text>
          </View>
        </View>
        <SaveFailureNotice />
        <View style={styles.tiles}>
          <StatTile value={format.clock(getCompletedSeconds(state))} label={t('player.minutesMoved')} />
          {sourceType !== 'exercise' && (
            <StatTile
              value={t('player.doneOf', { done: countDoneSteps(state), total: steps.length })}
              label={t('player.exercisesDone')}
            />
          )}
        </View>
        <WeekSummary onPress={openHistory} />
        {!hasFooterSpace && steps.length > 0 && secondaryAction}
      </ScreenBody>
      <ScreenFooter>
        {hasFooterSpace && steps.length > 0 && secondaryAction}
        <Button size="large" label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
      <SaveAsMenuSheet
        defaultName={title}
        steps={steps}
        isVisible={isMenuSheetVisible}
        onClose={() => setIsMenuSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', gap: SPACING.md, paddingTop: SPACING.lg },
  hero: { gap: SPACING.md },
  wideHero: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  titles: { flexShrink: 1, gap: 2, marginVertical: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, paddingHorizontal: SPACING.sm },
  compactValue: { fontSize: 26, lineHeight: 32 },
  retry: { alignSelf: 'flex-start', marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
});
