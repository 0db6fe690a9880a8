import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function HistoryScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
