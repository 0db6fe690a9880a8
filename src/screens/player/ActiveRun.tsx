import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { isBeforeStep } from '@/domain/player/playerState';
import { CONTENT_COLUMN_STYLE, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { CountdownRing } from './CountdownRing';
import { MovementPanel } from './MovementPanel';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { PreparationPanel } from './PreparationPanel';
import { StepProgress } from './StepProgress';
import { StepSheet, type StepSheetKind } from './StepSheet';
import { usePausingOverlay } from './usePausingOverlay';
import { usePlayerLayout } from './usePlayerLayout';
import { useRunState } from './useRunState';
import { VideoPane } from './VideoPane';

const LEFT_PANE_WIDTH_RATIO = 0.44;

/** In dp, because Yoga resolves an absolute child's percentage without the padding that its parent reserves for it. */
function useLeftPaneWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return (useWindowDimensions().width - left - right - 2 * SPACING.lg) * LEFT_PANE_WIDTH_RATIO;
}

/** Every phase and orientation keeps `VideoPane` at one position in the tree, so that its players stay loaded. */
function PhaseContent(): ReactElement {
  const { isLandscape, ringPosition } = usePlayerLayout();
  const leftPaneWidth = useLeftPaneWidth();
  const isPreparing = useRunState((state) => isBeforeStep(state.phase));
  const stepIndex = useRunState((state) => state.stepIndex);
  const sheet = usePausingOverlay<StepSheetKind>();
  const Panel = isPreparing ? PreparationPanel : MovementPanel;
  return (
    <>
      {isPreparing && ringPosition === 'aboveVideo' && <CountdownRing />}
      <VideoPane style={isLandscape && [styles.leftPane, { width: leftPaneWidth }]} />
      <Panel key={stepIndex} onOpenSheet={sheet.open} />
      {sheet.content && <StepSheet kind={sheet.content} onClose={sheet.close} />}
    </>
  );
}

/** Covers no control. At the bottom, a toast would hide the next step's cautions for its whole countdown. */
function RunToastHost(): ReactElement {
  const { isLandscape } = usePlayerLayout();
  const leftPaneWidth = useLeftPaneWidth();
  return (
    <View style={[styles.toastArea, isLandscape ? { width: leftPaneWidth + 2 * SPACING.lg } : styles.belowHeader]}>
      <ToastHost isAtTop />
    </View>
  );
}

export function ActiveRun({ isCovered }: { isCovered: boolean }): ReactElement {
  // Android rejects the release when its activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { bottom } = useSafeAreaInsets();
  const { isLandscape, isCompact } = usePlayerLayout();
  const leftPaneWidth = useLeftPaneWidth();
  const paddingBottom = Math.max(bottom, isCompact ? SPACING.sm : SPACING.lg);

  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.screen, isLandscape && styles.wideScreen, { paddingBottom }]}
    >
      <View style={[styles.column, isLandscape && { paddingLeft: leftPaneWidth + SPACING.xxl }]}>
        <PlayerHeader />
        <StepProgress />
        <PhaseContent />
        <PlayerControls />
      </View>
      {!isCovered && <RunToastHost />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  wideScreen: { maxWidth: '100%' },
  column: { flex: 1 },
  leftPane: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  toastArea: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  belowHeader: { top: MIN_TOUCH_SIZE + 2 * SPACING.sm },
});
