import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';

import { DeferredContent } from './DeferredContent';

function Cell({ itemId, onCommit = () => {} }: { itemId: string; onCommit?: () => void }) {
  useLayoutEffect(() => onCommit(), [onCommit]);
  return <DeferredContent hasControl itemId={itemId} renderContent={(id) => <Text>{id}</Text>} style={null} />;
}

test('a recycled cell shows the content of its new item', () => {
  render(<Cell itemId="first" />);
  screen.rerender(<Cell itemId="second" />);
  expect(screen.getByText('second')).toBeVisible();
});

test('a recycled cell hides the content of its previous item in the first commit', () => {
  render(<Cell itemId="first" />);
  const onCommit = jest.fn(() => {
    expect(screen.getByText('first', { includeHiddenElements: true })).not.toBeVisible();
  });
  screen.rerender(<Cell itemId="second" onCommit={onCommit} />);
  expect(onCommit).toHaveBeenCalledTimes(1);
});

test('a recycled cell closes the control of its previous item to touches in the first commit', () => {
  render(<Cell itemId="first" />);
  const onCommit = jest.fn(() => {
    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });
  screen.rerender(<Cell itemId="second" onCommit={onCommit} />);
  expect(onCommit).toHaveBeenCalledTimes(1);
});
