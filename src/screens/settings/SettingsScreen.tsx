import type { ReactElement } from 'react';

import { SoundSettings } from '@/components/SoundSettings';
import { BelowFold } from '@/components/ui/BelowFold';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { DownloadSettings } from '@/components/video/DownloadSettings';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';

import { BlockingSection } from './BlockingSection';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { LanguageRow } from './LanguageRow';
import { ResetRow } from './ResetRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.settings')} onBack={() => navigation.goBack()} />
      <ScreenBody>
        <ListGroup>
          <LanguageRow />
        </ListGroup>
        <DownloadSettings />
        <Section title={t('player.sound.title')} titleVariant="overline">
          <SoundSettings />
        </Section>
        <BelowFold>
          <BlockingSection onOpenBlockedList={() => navigation.navigate('BlockedList')} />
          <Section title={t('settings.sections.data')} titleVariant="overline">
            <ListGroup>
              <ExportRow />
              <ImportRow />
              <ResetRow />
            </ListGroup>
          </Section>
          <ListGroup>
            <ListRow
              icon="info"
              title={t('settings.about.title')}
              description={t('settings.about.description')}
              trailing={<Icon isScalable name="next" color="textSecondary" />}
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
        </BelowFold>
      </ScreenBody>
    </Screen>
  );
}
