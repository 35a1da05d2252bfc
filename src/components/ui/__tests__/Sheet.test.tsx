import { renderInApp } from '@test/app/render-in-app';
import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '../Button';
import { Sheet } from '../Sheet';

function Screen() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setOpen(false)} title="Choices" closeLabel="Close">
        {null}
      </Sheet>
    </>
  );
}

it('keeps TalkBack and VoiceOver off the screen behind it, only while it is open', async () => {
  const hidden = { importantForAccessibility: 'no-hide-descendants', accessibilityElementsHidden: true };
  await renderInApp(<Screen />);
  const opener = screen.getByRole('button', { name: 'Open' });

  await userEvent.press(opener);
  expect(screen.UNSAFE_getAllByProps(hidden).at(-1)).toContainElement(opener);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.UNSAFE_queryAllByProps(hidden)).toEqual([]);
});
