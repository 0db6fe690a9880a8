import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { useTranslation } from '@/i18n/useTranslation';

import { listMoveActions, type ListPosition } from './listPosition';

export function MoveButtons({ position }: { position: ListPosition }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <Text accessibilityLiveRegion="polite" variant="label" color="textSecondary">
        {t('folder.position', { number: position.index + 1, total: position.count })}
      </Text>
      <WrapRow>
        {listMoveActions(position).map(({ name, isEnabled, run }) => (
          <Button
            key={name}
            variant="secondary"
            size="small"
            icon={name}
            label={t(`folder.${name}`)}
            disabled={!isEnabled}
            onPress={run}
            style={styles.button}
          />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  button: { flexGrow: 1, minWidth: '45%' },
});
