import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { createStyles } from '@/theme/theme';

export function SortableCard({ isDragged, children }: { isDragged: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={isDragged && styles.dragged}>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dragged: { borderColor: colors.primary, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)' },
}));
