import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useBlockLabel } from '@/components/useBlockLabel';
import type { BlockReason } from '@/domain/blocking';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

export function BlockedNotice({ reason }: { reason: BlockReason }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const getBlockLabel = useBlockLabel();
  return (
    <Notice tone="info" icon="block" title={getBlockLabel(reason)} messages={[t('exercise.blockedMessage')]}>
      {reason.kind === 'avoided' && (
        <Button
          variant="link"
          size="small"
          label={t('exercise.changeAvoided')}
          onPress={() => navigation.navigate('BlockedList')}
          style={styles.button}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -SPACING.md, marginLeft: -SPACING.md },
});
