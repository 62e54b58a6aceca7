import { renderOnPhone } from '@test/render';
import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Sheet } from './Sheet';

it.each([
  [30, 0],
  [120, 1],
])('when pulled down by %i points, closes %i times', (translationY, times) => {
  const onClose = jest.fn();
  renderOnPhone(
    <Sheet title="Day 4" onClose={onClose}>
      {null}
    </Sheet>,
  );
  act(() => fireGestureHandler(getByGestureTestId('sheet-pull'), [{ translationY: 0 }, { translationY }]));
  expect(onClose).toHaveBeenCalledTimes(times);
});
