import { type ReactElement, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import licences from './licences.json';

type LicenceEntry = (typeof licences.entries)[number];

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [openEntry, setOpenEntry] = useState<LicenceEntry | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('settings.licences.title')} onBack={() => navigation.goBack()} />
      <FlatList
        data={licences.entries}
        keyExtractor={(entry) => entry.name}
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.xxl + bottom }]}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            {t('settings.licences.introduction')}
          </Text>
        }
        renderItem={({ item: entry }) => (
          <View style={styles.row}>
            <ListRow
              title={entry.name}
              description={entry.licence}
              trailing={<Icon isScalable name="next" color="textSecondary" />}
              onPress={() => setOpenEntry(entry)}
            />
          </View>
        )}
      />
      {openEntry && (
        <Sheet isVisible isScrollable={false} title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.licenceText}>
            <Text variant="caption" color="textSecondary" accessibilityLanguage="en">
              {licences.texts[openEntry.textIndex]}
            </Text>
          </ScrollView>
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { ...CONTENT_COLUMN_STYLE },
  introduction: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  licenceText: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { borderTopWidth: 1, borderColor: colors.border },
}));
