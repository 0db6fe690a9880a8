import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ExerciseDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
