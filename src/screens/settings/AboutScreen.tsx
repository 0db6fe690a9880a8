import type { ReactElement } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';

import { AboutHero } from './AboutHero';
import { SafetyAdvice } from './SafetyAdvice';

const PRIVACY_TOPICS = [
  { key: 'local', icon: 'privacy' },
  { key: 'videos', icon: 'download' },
  { key: 'backups', icon: 'export' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.about.title')} onBack={() => navigation.goBack()} />
      <ScreenBody>
        <AboutHero />
        <SafetyAdvice />
        <BelowFold>
          <Section title={t('settings.about.privacy.title')}>
            <ListGroup>
              {PRIVACY_TOPICS.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={t(`settings.about.privacy.${key}Title`)}
                  description={t(`settings.about.privacy.${key}`)}
                />
              ))}
            </ListGroup>
          </Section>
          <ListGroup>
            <ListRow
              icon="textGuide"
              title={t('settings.licences.title')}
              trailing={<Icon isScalable name="next" color="textSecondary" />}
              onPress={() => navigation.navigate('Licences')}
            />
          </ListGroup>
        </BelowFold>
      </ScreenBody>
    </Screen>
  );
}
