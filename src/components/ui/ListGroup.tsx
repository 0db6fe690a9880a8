import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/theme';

import { Card } from './Card';

/** A card of rows with a line between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.map(children, (child, index) => child && <View style={index > 0 && styles.separated}>{child}</View>)}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  separated: { borderTopWidth: 1, borderColor: colors.border },
}));
