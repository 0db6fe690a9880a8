import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { COURSE_TINTS } from '@/theme/colors';

interface FailureScreenProps {
  /** `boot`: storage did not open. `crash`: a screen threw while rendering. */
  kind: 'boot' | 'crash';
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen({ kind, error, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  return (
    <Screen>
      <ScreenBody contentContainerStyle={styles.content}>
        <EmptyState
          exerciseId="seated-side-stretch"
          tint={COURSE_TINTS['morning-wake-up']}
          title={t(`common.failure.${kind}Title`)}
          message={t(`common.failure.${kind}Message`)}
        >
          <Button size="large" icon="restart" label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="plain"
            size="small"
            aria-expanded={areDetailsVisible}
            label={t(areDetailsVisible ? 'common.failure.hideDetails' : 'common.failure.showDetails')}
            onPress={() => setAreDetailsVisible(!areDetailsVisible)}
          />
        </EmptyState>
        {areDetailsVisible && (
          <Card>
            <Text selectable variant="caption" color="textSecondary">
              {String(error)}
            </Text>
          </Card>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 0 },
});
