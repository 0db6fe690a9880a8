import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TrainerImage, type TrainerImageProps } from './TrainerImage';

interface DeferredTrainerImageProps extends TrainerImageProps {
  style?: StyleProp<ViewStyle>;
}

/**
 * A thumbnail for a card or a row. It follows their text in an interruptible render, so that typing and opening a screen
 * do not wait for images. In a recycled cell, the previous thumbnail is hidden until then.
 */
export function DeferredTrainerImage({ exerciseId, inset, style }: DeferredTrainerImageProps): ReactElement {
  const deferredExerciseId = useDeferredValue<string | null>(exerciseId, null);
  return (
    <View aria-hidden style={[styles.fill, style, deferredExerciseId !== exerciseId && styles.hidden]}>
      {deferredExerciseId !== null && <TrainerImage exerciseId={deferredExerciseId} inset={inset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
});
