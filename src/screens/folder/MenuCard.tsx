import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMenuSummary } from '@/components/menus/useMenuSummary';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRunSource } from '@/components/useRunSource';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { DragHandle } from './DragHandle';
import type { ListPosition } from './listPosition';
import { MenuCover } from './MenuCover';
import { SortableCard } from './SortableCard';
import type { SortableRow } from './SortableList';

interface MenuCardProps {
  row: SortableRow<Menu>;
  position: ListPosition;
  onEdit: () => void;
}

export function MenuCard({ row, position, onEdit }: MenuCardProps): ReactElement | null {
  const { id, name } = row.item;
  const { t } = useTranslation();
  const summary = useMenuSummary(row.item);
  const source = useRunSource({ sourceType: 'menu', sourceId: id, title: name });
  if (!source) return null;

  // The controls lie on top of the pressable card, because a button inside a button is hidden from screen readers.
  return (
    <SortableCard isDragged={row.isDragged}>
      <Touchable onPress={source.open}>
        <MenuCover summary={summary} style={styles.cover} />
        <View style={styles.caption}>
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {summary.facts}
          </Text>
          {summary.skippedCount > 0 && (
            <Text variant="caption" color="warning">
              {t('folder.skippedCount', { count: summary.skippedCount })}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <IconButton variant="plain" icon="more" label={t('folder.optionsFor', { name })} onPress={onEdit} />
        <IconButton variant="tonal" icon="play" label={t('common.playTitle', { title: name })} onPress={source.play} />
      </View>
      <View style={styles.handle}>
        <DragHandle
          name={name}
          position={position}
          color="onPictureSecondary"
          onDragStart={row.startDrag}
          onTouchEnd={row.endTouch}
          onActivate={onEdit}
        />
      </View>
    </SortableCard>
  );
}

const styles = StyleSheet.create({
  cover: { height: 116, paddingHorizontal: SPACING.section },
  caption: {
    justifyContent: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: 2 * MIN_TOUCH_SIZE + SPACING.lg,
  },
  actions: { position: 'absolute', right: SPACING.md, bottom: SPACING.md, flexDirection: 'row' },
  handle: { position: 'absolute', top: 0, right: 0 },
});
