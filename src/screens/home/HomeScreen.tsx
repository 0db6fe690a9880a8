import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function HomeScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
