import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

export function SituationChips(): ReactElement {
  const { t } = useTranslation();
  const openSearch = useOpenSearch();
  return (
    <WrapRow>
      {SITUATION_CHIPS.map(({ situationId, name }) => (
        <Chip
          key={situationId}
          icon={name}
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
