import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AboutScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
