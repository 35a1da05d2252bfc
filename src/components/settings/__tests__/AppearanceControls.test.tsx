import { renderInApp } from '@test/app/render-in-app';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { AppearanceControls } from '../AppearanceControls';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

it('lets a screen reader step the text size, with one tick a step and none past the end', async () => {
  const store = await renderInApp(<AppearanceControls />, { settings: { textScale: 1.15 } });
  const slider = screen.getByRole('slider', { name: 'Text size' });
  for (let press = 0; press < 3; press++)
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ text: '150%' });
  expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled();
  expect(selectionAsync).toHaveBeenCalledTimes(2);
  await waitFor(() => expect(store.getState().settings.textScale).toBe(1.5));
});

it('changes the size on a phone whose haptics fail', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(selectionAsync).mockRejectedValue(new Error('Not supported'));
  const store = await renderInApp(<AppearanceControls />);
  await userEvent.press(screen.getByRole('button', { name: 'Smaller text' }));
  await waitFor(() => expect(store.getState().settings.textScale).toBe(0.85));
});
