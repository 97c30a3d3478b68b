import { act, fireEvent, screen } from '@testing-library/react-native';

/** Under fake timers. Jest lays nothing out, so every view that asks is told that it has a phone's room. */
export async function settle() {
  for (let round = 0; round < 2; round++) {
    await act(() => jest.advanceTimersByTimeAsync(200));
    const layout = { x: 0, y: 0, width: 390, height: 700 };
    const asking = screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
    act(() => asking.forEach(({ props }) => props.onLayout({ nativeEvent: { layout }, persist() {} })));
  }
}

export async function press(label) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
}
