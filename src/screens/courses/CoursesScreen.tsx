import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CoursesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
