import { getCatalogueReader, type CatalogueReader } from '@/catalogue/text';
import { useLanguage } from '@/i18n/useTranslation';

export function useCatalogueText(): CatalogueReader {
  return getCatalogueReader(useLanguage());
}
