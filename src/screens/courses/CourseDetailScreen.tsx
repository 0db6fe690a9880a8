import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CourseDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
