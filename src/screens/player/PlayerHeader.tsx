import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SoundSettings } from '@/components/SoundSettings';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { calculateRunRemainingSeconds, getStepNumber, listUnblockedSteps } from '@/domain/player/progress';
import { useTranslation } from '@/i18n/useTranslation';
import { useSettingsStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { useIsSingleExercise, useRunState, useRunTitle } from './useRunState';

/** The header shares one line with two buttons, and its height comes out of the video. */
const MAX_FONT_SCALE = 1.3;

function RunPosition(): ReactElement {
  const { t, format } = useTranslation();
  const isSingleExercise = useIsSingleExercise();
  const number = useRunState(getStepNumber);
  const total = useRunState((state) => listUnblockedSteps(state.steps).length);
  const remainingSeconds = useRunState(calculateRunRemainingSeconds);
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.position}
    >
      {format.facts([
        !isSingleExercise && t('player.stepOf', { number, total }),
        t('player.timeLeft', { time: format.clock(remainingSeconds) }),
      ])}
    </Text>
  );
}

export function PlayerHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useRunTitle();
  const isMuted = useSettingsStore((state) => state.settings.isMuted);
  const [isSoundSheetVisible, setIsSoundSheetVisible] = useState(false);

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('player.leave.open')} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <Text isHeading variant="bodyStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <RunPosition />
      </View>
      <IconButton
        icon={isMuted ? 'mute' : 'sound'}
        label={t(isMuted ? 'player.sound.openMuted' : 'player.sound.title')}
        onPress={() => setIsSoundSheetVisible(true)}
      />
      <Sheet
        isVisible={isSoundSheetVisible}
        title={t('player.sound.title')}
        onClose={() => setIsSoundSheetVisible(false)}
      >
        <SoundSettings />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  titles: { flex: 1, alignSelf: 'center' },
  position: { fontVariant: ['tabular-nums'] },
});
