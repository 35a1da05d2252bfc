import { renderInApp } from '@test/app/render-in-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { KeywordField } from '../KeywordField';

function Keywords() {
  const [keywords, setKeywords] = useState<string[]>([]);
  return <KeywordField label="Words" limit={2} keywords={keywords} onChange={setKeywords} />;
}

const input = () => screen.getByLabelText('Words');
const enter = (text: string = input().props.value) =>
  fireEvent(input(), 'submitEditing', { nativeEvent: { text } });
const chips = () =>
  screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel.replace('Remove ', ''));

/** Each text in turn, as a keyboard reports them, checking that the field never rewrites one. */
function type(...texts: string[]) {
  for (const text of texts) {
    fireEvent.changeText(input(), text);
    expect(input()).toHaveDisplayValue(text, { normalizer: (value) => value });
    expect(screen.queryByRole('alert')).toBeNull();
  }
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    await renderInApp(<Keywords />);
  });

  test('Enter while the last syllable is composing makes one chip, and the next entry starts empty', () => {
    type('모', '모니', '모닡');
    enter('모니터');
    expect(chips()).toEqual(['모니터']);
    expect(input()).toHaveDisplayValue('');
  });

  test('half-typed Cheonjiin and a thousands comma are left alone until the commit', () => {
    type('ㄱ', 'ㄱㆍ', '9', '9,', '9,9', '9,90', '9,900', '9,900원');
    expect(chips()).toEqual([]);
    enter();
    expect(chips()).toEqual(['9,900원']);
  });

  test('the 40th syllable can be finished with a final consonant', () => {
    const start = '가'.repeat(39);
    expect(input().props.maxLength).toBeUndefined();
    type(`${start}안`, `${start}안ㅅ`, `${start}않`);
    enter();
    expect(chips()).toEqual([`${start}않`]);
  });

  test('leaving the field commits, and what does not fit stays with the reason until there is room', () => {
    type('a, b, c');
    fireEvent(input(), 'blur', { nativeEvent: {} });
    expect(screen.getByRole('alert')).toHaveTextContent('You can add at most 2 keywords here');
    fireEvent.press(screen.getByRole('button', { name: 'Remove a' }));
    expect(screen.queryByRole('alert')).toBeNull();
    enter();
    expect(chips()).toEqual(['b', 'c']);
  });
});
