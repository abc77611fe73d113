import { expect, it, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore, useStore } from 'zustand';

import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { Carousel } from '../Carousel';

const ITEMS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }, { id: 'd' }];

/** `activeIndex` changes only through `setActiveIndex`, as if the JS thread were busy until then. */
async function renderCarousel() {
  const indexStore = createStore(() => 0);
  const onSwipe = jest.fn();
  function ControlledCarousel() {
    const activeIndex = useStore(indexStore);
    return (
      <Carousel
        items={ITEMS}
        activeIndex={activeIndex}
        renderItem={() => <View />}
        onSwipe={onSwipe}
      />
    );
  }
  await renderWithServices(<ControlledCarousel />);
  const setActiveIndex = (index: number) => act(async () => indexStore.setState(index));
  return { onSwipe, setActiveIndex };
}

function swipeLeft(finalState: State = State.END) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('carousel'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -200 },
      { state: finalState, translationX: -200, velocityX: 0 },
    ]),
  );
}

it('counts a swipe that ends before the previous one is rendered', async () => {
  const { onSwipe } = await renderCarousel();
  await swipeLeft();

  await swipeLeft();

  expect(onSwipe).toHaveBeenLastCalledWith(ITEMS[2]);
});

it('continues from an item that was selected without a swipe', async () => {
  const { onSwipe, setActiveIndex } = await renderCarousel();
  await setActiveIndex(2);

  await swipeLeft();

  expect(onSwipe).toHaveBeenLastCalledWith(ITEMS[3]);
});

it('ignores a swipe that the system cancels', async () => {
  const { onSwipe } = await renderCarousel();

  await swipeLeft(State.CANCELLED);

  expect(onSwipe).not.toHaveBeenCalled();
});
