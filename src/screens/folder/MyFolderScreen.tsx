import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function MyFolderScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
