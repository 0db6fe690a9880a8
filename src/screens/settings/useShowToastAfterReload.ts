import { useShowToast } from '@/components/ui/toast';
import type { MessageKey } from '@/i18n/messages';
import { getTranslator } from '@/i18n/translator';
import { useAppStores } from '@/stores/hooks';

/** Shows a toast in the language that is active at the call, because Reset and import can change it. */
export function useShowToastAfterReload(): (key: MessageKey) => void {
  const { settings } = useAppStores();
  const showToast = useShowToast();
  return (key) => showToast({ message: getTranslator(settings.getState().settings.language).t(key) });
}
