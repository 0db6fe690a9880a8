import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isBeforeStep } from '@/domain/player/playerState';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

import { CautionsSheet } from './CautionsSheet';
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

/** Every phase and orientation keeps `VideoPane` at one position in the tree, so that its players stay loaded. */
function PhaseContent(): ReactElement {
  const { isLandscape } = usePlayerLayout();
  const isPreparing = useRunState((state) => isBeforeStep(state.phase));
  const stepIndex = useRunState((state) => state.stepIndex);
  const sheet = usePausingOverlay<StepSheetKind>();
  const Panel = isPreparing ? PreparationPanel : MovementPanel;
  return (
    <>
      {isPreparing && !isLandscape && <CountdownRing />}
      <VideoPane style={isLandscape && styles.leftPane} />
      <Panel key={stepIndex} onOpenSheet={sheet.open} />
      {sheet.content && <StepSheet kind={sheet.content} onClose={sheet.close} />}
    </>
  );
}

export function ActiveRun(): ReactElement {
  // Android rejects the release when its activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { bottom } = useSafeAreaInsets();
  const { isLandscape, isCompact } = usePlayerLayout();
  const isHeldByCautions = useRunState((state) => state.pauseReason === 'cautions');
  const paddingBottom = Math.max(bottom, isCompact ? SPACING.sm : SPACING.lg);

  return (
    <View style={[styles.screen, isLandscape && styles.wideScreen, { paddingBottom }]}>
      <View style={[styles.column, isLandscape && styles.rightColumn]}>
        <PlayerHeader />
        <StepProgress />
        <PhaseContent />
        <PlayerControls />
      </View>
      {isHeldByCautions && <CautionsSheet />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  wideScreen: { maxWidth: '100%' },
  column: { flex: 1 },
  rightColumn: { paddingLeft: '47%' },
  leftPane: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '44%' },
});
