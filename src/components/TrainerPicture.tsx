import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { THUMBNAILS } from '@/catalogue/thumbnails';

interface TrainerPictureProps {
  exerciseId: string;
  /** Space between the figure and the container's edges. */
  inset?: number;
  /** The container's size, background and corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** An exercise's transparent thumbnail, fitted into its container. Decorative: the text beside it names the exercise. */
export function TrainerPicture({ exerciseId, inset = 0, style }: TrainerPictureProps): ReactElement {
  const thumbnail = THUMBNAILS[exerciseId];
  return (
    <View aria-hidden style={[styles.container, style]}>
      {thumbnail && (
        <Image
          source={thumbnail.source}
          recyclingKey={exerciseId}
          accessibilityLabel=""
          contentFit="contain"
          contentPosition={thumbnail.isCutAtBottom ? 'bottom' : 'center'}
          style={[styles.image, { top: inset, left: inset, right: inset, bottom: thumbnail.isCutAtBottom ? 0 : inset }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  image: { position: 'absolute' },
});
