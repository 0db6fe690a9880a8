import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TrainerImage } from './TrainerImage';

interface TrainerPictureProps {
  exerciseId: string;
  /** Space between the figure and the container's edges. */
  inset?: number;
  /** The container's size, background and corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** An exercise's thumbnail in a container. Decorative: the text beside it names the exercise. */
export function TrainerPicture({ exerciseId, inset = 0, style }: TrainerPictureProps): ReactElement {
  return (
    <View aria-hidden style={[styles.container, style]}>
      <TrainerImage exerciseId={exerciseId} inset={inset} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
