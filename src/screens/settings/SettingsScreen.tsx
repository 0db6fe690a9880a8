import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function SettingsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
