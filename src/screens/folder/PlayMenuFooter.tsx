import type { ReactElement } from 'react';

import { findExercise } from '@/catalogue/exercises';
import { useMenuSummary } from '@/components/menus/useMenuSummary';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { useStartRun } from '@/components/useStartRun';
import { useRequestVideos } from '@/components/video/useRequestVideos';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';

/** The footer is pinned, so the reason grows less than other text and leaves room for the action that resolves it. */
const MAX_REASON_FONT_SCALE = 1.3;

export function PlayMenuFooter({ menu }: { menu: Menu }): ReactElement {
  const { t } = useTranslation();
  const startRun = useStartRun();
  const { playableItems } = useMenuSummary(menu);
  const isEmpty = menu.items.length === 0;
  const canPlay = playableItems.length > 0;
  useRequestVideos(playableItems.map((item) => findExercise(item.exerciseId)?.videoId ?? null));

  return (
    <ScreenFooter>
      {!canPlay && (
        <Text
          role="alert"
          variant="bodyStrong"
          color={isEmpty ? 'textSecondary' : 'warning'}
          align="center"
          maxFontSizeMultiplier={MAX_REASON_FONT_SCALE}
        >
          {t(isEmpty ? 'folder.needsItem' : 'common.allStepsBlocked')}
        </Text>
      )}
      <Button
        size="large"
        icon="play"
        label={t('folder.playMenu')}
        disabled={!canPlay}
        onPress={() =>
          startRun({ source: { sourceType: 'menu', sourceId: menu.id, title: menu.name }, steps: playableItems })
        }
      />
    </ScreenFooter>
  );
}
