import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextInput } from '@/components/ui/TextInput';
import { renderUi } from '@test/renderUi';
import { dispatchEvent, enterText } from '@test/userActions';

function SampleInput({ initialText = '', multiline = false }) {
  const [text, setText] = useState(initialText);
  return (
    <TextInput
      aria-label="Note"
      multiline={multiline}
      value={text}
      onChangeText={setText}
    />
  );
}

function getInput() {
  return screen.getByLabelText('Note');
}

it.each([true, false])(
  'has a lineHeight only if multiline (%s)',
  (multiline) => {
    renderUi(<SampleInput multiline={multiline} />);

    expect('lineHeight' in StyleSheet.flatten(getInput().props.style)).toBe(
      multiline,
    );
  },
);

describe('a second digit group typed inside Arabic text', () => {
  beforeEach(async () => {
    renderUi(<SampleInput initialText="رقم 773- غدا" />);
    await enterText('Note', 'رقم 773-2 غدا');
  });

  it('marks the number as left to right', () => {
    expect(getInput()).toHaveProp('value', 'رقم \u200e773-2 غدا');
  });

  it('keeps the caret after the digit', () => {
    expect(getInput()).toHaveProp('selection', { start: 10, end: 10 });
  });

  it('lets the user move the caret afterwards', async () => {
    await dispatchEvent(getInput(), 'selectionChange');

    expect(getInput().props.selection).toBeUndefined();
  });
});
