import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { attemptMenuWrite } from '@/components/menus/menuWrite';
import { useMenuSummary } from '@/components/menus/useMenuSummary';
import { SearchField } from '@/components/SearchField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/domain/exercise';
import { createMenuStep, type Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useMenuStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { ExerciseChoiceList } from './ExerciseChoiceList';

/** The facts share one line with the Done button, so they grow less than other text. */
const MAX_FACTS_FONT_SCALE = 1.3;

/** Holds the query, so that a keystroke does not render the sheet around it. */
function ExerciseSearch({ menu, onSelect }: { menu: Menu; onSelect: (exercise: Exercise) => void }): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField hasQuery={query !== ''} onChangeQuery={setQuery} />
      </View>
      <ExerciseChoiceList menu={menu} query={query} onSelect={onSelect} />
    </>
  );
}

export function ExercisePickerSheet({ menu, onClose }: { menu: Menu; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const addItem = useMenuStore((state) => state.addItem);
  const { facts } = useMenuSummary(menu);
  const [failureMessage, setFailureMessage] = useState<string>();

  function addExercise(exercise: Exercise): void {
    const outcome = attemptMenuWrite(() => addItem(menu.id, createMenuStep(exercise)), t);
    setFailureMessage(outcome.isOk ? undefined : outcome.message);
    if (outcome.isOk) AccessibilityInfo.announceForAccessibility(t('folder.addedTo', { name: menu.name }));
  }

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={t('folder.addExercises')}
      onClose={onClose}
      footer={
        <>
          {failureMessage !== undefined && <Notice tone="error" messages={[failureMessage]} />}
          <View style={styles.footer}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FACTS_FONT_SCALE} style={styles.facts}>
              {facts}
            </Text>
            <Button label={t('common.done')} onPress={onClose} style={styles.doneButton} />
          </View>
        </>
      }
    >
      <ExerciseSearch menu={menu} onSelect={addExercise} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  facts: { flex: 1 },
  doneButton: { minWidth: '38%' },
});
