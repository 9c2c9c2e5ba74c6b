import { screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { renderUi } from '@test/renderUi';
import { advanceTime, closeSheet, pressButton } from '@test/userActions';

function SampleScreen() {
  const sheet = useDisclosure();
  const showSnackbar = useSnackbar();
  const notifyButton = (
    <Button
      label="Notify"
      onPress={() => showSnackbar({ message: 'Deleted' })}
    />
  );

  return (
    <>
      {notifyButton}
      <Button label="Open" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Options" onClose={sheet.close}>
          {notifyButton}
        </Sheet>
      )}
    </>
  );
}

beforeEach(() => renderUi(<SampleScreen />));

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Open');

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('an earlier snackbar', () => {
  beforeEach(async () => {
    await pressButton('Notify');
    await pressButton('Open');
  });

  it('is hidden', () => {
    expect(
      screen.queryByText('Deleted', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('returns when the sheet closes', async () => {
    await closeSheet();

    expect(screen.getByText('Deleted')).toBeOnTheScreen();
  });

  it('does not return after its timeout', async () => {
    await advanceTime(8000);

    await closeSheet();

    expect(screen.queryByText('Deleted')).toBeNull();
  });
});

it('lays out a later snackbar beside its panel', async () => {
  await pressButton('Open');

  await pressButton('Notify');

  expect(
    within(screen.getByTestId('modal')).getByText('Deleted'),
  ).toBeOnTheScreen();
});
