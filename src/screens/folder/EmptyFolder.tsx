import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackdropCircle } from '@/components/BackdropCircle';
import { EmptyState } from '@/components/EmptyState';
import { TrainerPicture } from '@/components/TrainerPicture';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/iconGlyphs';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import type { MessageKey } from '@/i18n/messages';
import { useTranslation } from '@/i18n/useTranslation';
import { COURSE_TINTS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

export type FolderTab = 'favourites' | 'myMenus';

interface Prompt {
  titleKey: MessageKey;
  actionKey: MessageKey;
  icon: IconName;
  exerciseId: string;
  tint: string;
}

const PROMPTS: Record<FolderTab, Prompt> = {
  favourites: {
    titleKey: 'folder.noFavourites',
    actionKey: 'folder.browse',
    icon: 'search',
    exerciseId: 'step-jack',
    tint: COURSE_TINTS['strength-stamina'],
  },
  myMenus: {
    titleKey: 'folder.noMenus',
    actionKey: 'folder.newMenu',
    icon: 'add',
    exerciseId: 'march-in-place',
    tint: COURSE_TINTS['loosening-up'],
  },
};

function PromptCard({ tab, onPress }: { tab: FolderTab; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { titleKey, actionKey, icon, exerciseId, tint } = PROMPTS[tab];
  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <BackdropCircle diameter={CIRCLE_DIAMETER} style={styles.circle} />
      <TrainerPicture exerciseId={exerciseId} inset={SPACING.md} style={styles.picture} />
      <View style={styles.text}>
        <Text variant="overline" color="onPictureSecondary">
          {t(`folder.${tab}`)}
        </Text>
        <Text isHeading variant="heading" color="onPicture" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {t(titleKey)}
        </Text>
      </View>
      <Button
        variant="onPictureStrong"
        size="small"
        icon={icon}
        label={t(actionKey)}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

interface EmptyFolderProps {
  /** The selected tab, or `both` to introduce the two of them together. */
  tab: FolderTab | 'both';
  onCreateMenu: () => void;
}

export function EmptyFolder({ tab, onCreateMenu }: EmptyFolderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = { favourites: () => navigation.navigate('Tabs', { screen: 'Search' }), myMenus: onCreateMenu };

  if (tab === 'both') {
    return (
      <ScreenBody hasBottomInset={false} contentContainerStyle={styles.cards}>
        <PromptCard tab="favourites" onPress={actions.favourites} />
        <PromptCard tab="myMenus" onPress={actions.myMenus} />
      </ScreenBody>
    );
  }
  const { titleKey, actionKey, icon, exerciseId, tint } = PROMPTS[tab];
  const message = tab === 'myMenus' ? t('folder.noMenusMessage') : undefined;
  return (
    <ScreenBody hasBottomInset={false} contentContainerStyle={styles.centred}>
      <EmptyState exerciseId={exerciseId} tint={tint} title={t(titleKey)} message={message}>
        <Button icon={icon} label={t(actionKey)} onPress={actions[tab]} />
      </EmptyState>
    </ScreenBody>
  );
}

const CIRCLE_DIAMETER = 220;
/** The title shares the card's width with the picture, so it grows less than other text. */
const MAX_TITLE_FONT_SCALE = 1.4;

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  cards: { gap: SPACING.md },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
  },
  circle: { right: -48, bottom: -32 },
  picture: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '40%' },
  text: { width: '66%', gap: 6 },
  button: { alignSelf: 'flex-start', paddingRight: SPACING.lg },
});
