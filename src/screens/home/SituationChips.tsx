import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { WrapRow } from '@/components/ui/WrapRow';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { useOpenSearch } from './useOpenSearch';

const SITUATION_CHIPS = [
  { situationId: 'morning', name: 'morning' },
  { situationId: 'desk-break', name: 'deskBreak' },
  { situationId: 'before-bed', name: 'beforeBed' },
] as const;

/** In a narrower window the icons would push the third chip onto a second line. */
const MIN_WIDTH_WITH_ICONS = 360;

export function SituationChips(): ReactElement {
  const { t } = useTranslation();
  const openSearch = useOpenSearch();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  return (
    <WrapRow>
      {SITUATION_CHIPS.map(({ situationId, name }) => (
        <Chip
          key={situationId}
          icon={hasIcons ? name : undefined}
          label={t(`home.situation.${name}`)}
          onPress={() => openSearch({ situationIds: [situationId] })}
          style={styles.chip}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
