import type { ReactElement } from 'react';

import { EXERCISES } from '@/catalogue/exercises';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSave } from '@/components/useSave';
import { isBlocked } from '@/domain/blocking';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules, useSettingsStore } from '@/stores/hooks';

export function BlockingSection({ onOpenBlockedList }: { onOpenBlockedList: () => void }): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const skipBlockedInCourses = useSettingsStore((state) => state.settings.skipBlockedInCourses);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const rules = useBlockRules();
  const blockedCount = EXERCISES.filter((exercise) => isBlocked(exercise, rules)).length;

  return (
    <Section title={t('settings.sections.blocking')} titleVariant="overline">
      <ListGroup>
        <ListRow
          icon="block"
          title={t('common.blockedList')}
          description={blockedCount > 0 ? t('common.exerciseCount', { count: blockedCount }) : t('blocked.emptyTitle')}
          trailing={<Icon isScalable name="next" color="textSecondary" />}
          onPress={onOpenBlockedList}
        />
        <SwitchRow
          icon="skipForward"
          title={t('settings.skipBlocked.title')}
          description={t('settings.skipBlocked.description')}
          isOn={skipBlockedInCourses}
          onChange={(isOn) => void save(() => updateSettings({ skipBlockedInCourses: isOn }))}
        />
      </ListGroup>
    </Section>
  );
}
