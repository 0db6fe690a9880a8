import type { ReactElement } from 'react';

import { LONGER_REST_SECONDS } from '@/domain/player/timing';
import type { Settings } from '@/domain/settings';
import { useTranslation } from '@/i18n/useTranslation';
import { usePlayerStore, useSettingsStore } from '@/stores/hooks';

import { ListGroup } from './ui/ListGroup';
import { SwitchRow } from './ui/SwitchRow';
import { useSave } from './useSave';

export function SoundSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const isVoiceMissing = usePlayerStore((state) => state.hasVoice === false);
  const save = useSave();
  const saveSettings = (changes: Partial<Settings>): void => void save(() => updateSettings(changes));

  return (
    <ListGroup>
      <SwitchRow
        icon="mute"
        title={t('player.sound.mute')}
        description={t('player.sound.muteHint')}
        isOn={settings.isMuted}
        onChange={(isMuted) => saveSettings({ isMuted })}
      />
      <SwitchRow
        icon="voice"
        title={t('player.sound.voice')}
        description={t(isVoiceMissing ? 'player.sound.noVoice' : 'player.sound.voiceHint')}
        isOn={settings.isVoiceEnabled}
        onChange={(isVoiceEnabled) => saveSettings({ isVoiceEnabled })}
      />
      <SwitchRow
        icon="tones"
        title={t('player.sound.tones')}
        description={t('player.sound.tonesHint')}
        isOn={settings.areTonesEnabled}
        onChange={(areTonesEnabled) => saveSettings({ areTonesEnabled })}
      />
      <SwitchRow
        icon="vibration"
        title={t('player.sound.vibration')}
        isOn={settings.isVibrationEnabled}
        onChange={(isVibrationEnabled) => saveSettings({ isVibrationEnabled })}
      />
      <SwitchRow
        icon="time"
        title={t('player.sound.longerRests')}
        description={t('player.sound.longerRestsHint', { seconds: LONGER_REST_SECONDS })}
        isOn={settings.hasLongerRests}
        onChange={(hasLongerRests) => saveSettings({ hasLongerRests })}
      />
    </ListGroup>
  );
}
