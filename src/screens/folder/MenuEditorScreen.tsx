import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function MenuEditorScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
