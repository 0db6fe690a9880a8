import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function LicencesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
