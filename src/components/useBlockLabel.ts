import type { BlockReason } from '@/domain/blocking';
import { useTranslation } from '@/i18n/useTranslation';

import { useCatalogueText } from './useCatalogueText';

/** Returns a function that words a `BlockReason`: "Blocked", or "Avoided: Kneeling". */
export function useBlockLabel(): (reason: BlockReason) => string {
  const { t } = useTranslation();
  const { tags } = useCatalogueText();
  return (reason) =>
    reason.kind === 'blocked'
      ? t('common.blocked')
      : t('common.avoided', { movement: tags.movementFlag[reason.movementFlag] });
}
