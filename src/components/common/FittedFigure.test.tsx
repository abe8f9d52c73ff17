import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FittedFigure } from './FittedFigure';

test.each([
  ['≈ $29,318', 92, 18],
  ['$1,234,567.89', 150, 18],
  ['$1,234,567.89', 112, 15],
])('%s in a width of %d has the font size %d', async (text, width, expectedSize) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await render(<FittedFigure text={text} />);

  await fireEvent(screen.root!, 'layout', { nativeEvent: { layout: { width } } });

  expect(screen.getByText(text)).toHaveStyle({ fontSize: expectedSize });
});
