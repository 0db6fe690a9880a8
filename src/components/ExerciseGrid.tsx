import type { ReactElement, Ref } from 'react';

import type { Exercise } from '@/domain/exercise';

import { ExerciseCard } from './ExerciseCard';
import { CardGrid, type CardGridHandle } from './ui/CardGrid';

export type ExerciseGridHandle = CardGridHandle<Exercise>;

interface ExerciseGridProps {
  exercises: readonly Exercise[];
  /** Scrolls with the cards, inside the page padding. */
  header?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<ExerciseGridHandle>;
}

function renderCard(exercise: Exercise): ReactElement {
  return <ExerciseCard exercise={exercise} />;
}

export function ExerciseGrid({ exercises, header, emptyState, ref }: ExerciseGridProps): ReactElement {
  return (
    <CardGrid
      ref={ref}
      items={exercises}
      renderCard={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
