import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function BlockedListScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
