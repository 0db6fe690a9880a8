import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function SearchScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
