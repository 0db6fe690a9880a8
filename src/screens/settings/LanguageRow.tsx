import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSave } from '@/components/useSave';
import { type Language, LANGUAGES } from '@/domain/language';
import { useTranslation } from '@/i18n/useTranslation';
import { useSettingsStore } from '@/stores/hooks';

/** Never translated: a user must find their own language whichever one is active. */
const NATIVE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
  zh: '简体中文',
  ko: '한국어',
  es: 'Español',
  fr: 'Français',
};

export function LanguageRow(): ReactElement {
  const { t, language: activeLanguage } = useTranslation();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const save = useSave();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function selectLanguage(language: Language): Promise<void> {
    if (await save(() => updateSettings({ language }))) setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language')}
        description={NATIVE_NAMES[activeLanguage]}
        trailing={<Icon isScalable name="next" color="textSecondary" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('settings.language')} onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup" aria-label={t('settings.language')}>
          <ListGroup>
            {LANGUAGES.map((language) => (
              <ListRow
                key={language}
                role="radio"
                aria-checked={language === activeLanguage}
                accessibilityLanguage={language}
                title={NATIVE_NAMES[language]}
                trailing={language === activeLanguage && <Icon isScalable name="check" color="primary" />}
                onPress={() => void selectLanguage(language)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}
