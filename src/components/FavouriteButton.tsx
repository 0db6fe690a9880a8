import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { usePreferenceStore } from '@/stores/hooks';

import { IconButton } from './ui/IconButton';
import { useCatalogueText } from './useCatalogueText';
import { useExerciseActions } from './useExerciseActions';

interface FavouriteButtonProps {
  exerciseId: string;
  variant: 'plain' | 'onPicture';
  style?: StyleProp<ViewStyle>;
}

/** The heart that lies on an exercise's picture. */
export const FavouriteButton = memo(function FavouriteButton({
  exerciseId,
  variant,
  style,
}: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useCatalogueText().getExerciseText(exerciseId);
  const isFavourite = usePreferenceStore((state) => state.favouriteIds.includes(exerciseId));
  const { toggleFavourite } = useExerciseActions();
  return (
    <IconButton
      icon={isFavourite ? 'favouriteSelected' : 'favourite'}
      iconColor={isFavourite ? 'favourite' : 'onPictureSecondary'}
      variant={variant}
      label={t(isFavourite ? 'common.removeFavourite' : 'common.addFavourite', { name })}
      onPress={() => toggleFavourite(exerciseId)}
      style={style}
    />
  );
});
