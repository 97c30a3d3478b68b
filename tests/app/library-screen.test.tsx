import { render, screen } from '@testing-library/react-native';
import { Root } from '@/app/root';

test('a fresh install shows the empty library', async () => {
  render(<Root />);
  expect(await screen.findByText('Create your first fractal')).toBeOnTheScreen();
});
