import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SheetPanel } from '@/components/ui/Sheet';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useSave } from '@/components/useSave';
import { useTranslation } from '@/i18n/useTranslation';
import { usePreferenceStore } from '@/stores/hooks';

import { useCurrentExercise, useDispatch } from './useRunState';

/**
 * Pauses a single exercise until the user has seen its cautions. Closing it leaves the player.
 * It is not a native modal: it mounts while the screen is being pushed, possibly as a dialog is being dismissed, and
 * iOS drops a presentation that overlaps a dismissal.
 */
export function CautionsSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exercise = useCurrentExercise();
  const { name, cautions } = useCatalogueText().getExerciseText(exercise.id);
  const dismissCautions = usePreferenceStore((state) => state.dismissCautions);
  const dispatch = useDispatch();
  const save = useSave();

  async function dismissAndStart(): Promise<void> {
    if (await save(() => dismissCautions(exercise.id))) dispatch({ type: 'resume' });
  }

  return (
    <View role="dialog" aria-modal aria-label={t('player.cautionsTitle')} style={StyleSheet.absoluteFill}>
      <SheetPanel
        title={t('player.cautionsTitle')}
        onClose={() => navigation.goBack()}
        footer={
          <>
            <Button size="large" icon="play" label={t('player.start')} onPress={() => dispatch({ type: 'resume' })} />
            <Button variant="link" label={t('player.dismissCautions')} onPress={() => void dismissAndStart()} />
          </>
        }
      >
        <Notice tone="caution" title={name} messages={cautions} />
      </SheetPanel>
    </View>
  );
}
