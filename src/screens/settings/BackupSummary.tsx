import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Backup } from '@/domain/backup';
import { useTranslation } from '@/i18n/useTranslation';

export function BackupSummary({ backup }: { backup: Backup }): ReactElement {
  const { t, language, format } = useTranslation();
  const { exportedAt, exercisePrefs, menus, sessions } = backup;
  const rows = [
    { key: 'favourites', icon: 'favourite', count: exercisePrefs.filter((pref) => pref.favourite).length },
    { key: 'menus', icon: 'folder', count: menus.length },
    { key: 'sessions', icon: 'time', count: sessions.length },
    { key: 'blocked', icon: 'block', count: exercisePrefs.filter((pref) => pref.blocked).length },
  ] as const;

  return (
    <>
      <Notice tone="caution" messages={[t('settings.backup.replaceWarning')]} />
      <Section
        title={t('settings.backup.exportedOn', { date: format.date(new Date(exportedAt)) })}
        titleVariant="overline"
      >
        <ListGroup>
          {rows.map(({ key, icon, count }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`settings.backup.${key}`)}
              trailing={<Text variant="numeralSmall">{count.toLocaleString(language)}</Text>}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
