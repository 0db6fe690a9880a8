import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PlayerScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
