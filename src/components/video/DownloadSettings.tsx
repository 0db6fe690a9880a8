import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { useAppStores, useDownloadStore, useSettingsStore } from '@/stores/hooks';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/toast';
import { useSave } from '../useSave';
import { DownloadAllRow } from './DownloadAllRow';
import { useDownloadSummary } from './useVideoStatus';

export function DownloadSettings(): ReactElement {
  const { t, format } = useTranslation();
  const save = useSave();
  const showToast = useShowToast();
  const { player, download } = useAppStores();
  const wifiOnly = useSettingsStore((state) => state.settings.wifiOnly);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const allVideoIds = useDownloadStore((state) => state.allVideoIds);
  const cacheSize = format.bytes(useDownloadSummary(allVideoIds, (summary) => summary.readyBytes));
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearCache(): Promise<void> {
    setIsConfirming(false);
    const isCleared = await save(() => {
      player.getState().cancelRun();
      return download.getState().clearCache();
    });
    if (isCleared) showToast({ message: t('downloads.cacheCleared') });
  }

  return (
    <Section title={t('downloads.title')} titleVariant="overline">
      <ListGroup>
        <DownloadAllRow />
        <SwitchRow
          icon="wifi"
          title={t('downloads.wifiOnly')}
          description={t('downloads.wifiOnlyDescription')}
          isOn={wifiOnly}
          onChange={(isOn) => void save(() => updateSettings({ wifiOnly: isOn }))}
        />
        <ListRow
          icon="courses"
          title={t('downloads.cacheSize')}
          trailing={<Text color="textSecondary">{cacheSize}</Text>}
        />
        <ListRow icon="delete" title={t('downloads.clearCache')} onPress={() => setIsConfirming(true)} />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('downloads.clearTitle')}
        message={t('downloads.clearMessage', { size: cacheSize })}
        confirmLabel={t('downloads.clearConfirm')}
        onConfirm={() => void clearCache()}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
