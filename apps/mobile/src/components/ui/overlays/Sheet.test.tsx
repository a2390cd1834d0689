import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Overlay } from '@/platform/Overlay';
import { Button, KitProvider, Sheet, ToastOutlet, useToast } from '..';

jest.useFakeTimers();

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

function ScreenWithSheet({ open }) {
  return (
    <KitProvider scheme="light" calendar={{ timezone: 'UTC', weekStartsOn: 1 }}>
      <ToastOutlet />
      <Sheet open={open} title="Rename" onClose={jest.fn()} footer={<SaveButton />} />
    </KitProvider>
  );
}

describe('a toast raised while a sheet is open', () => {
  beforeEach(async () => {
    render(<ScreenWithSheet open />);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  });

  it('renders once, inside the overlay', () => {
    const overlay = within(screen.UNSAFE_getByType(Overlay));
    expect(overlay.getByText('Saved')).toBe(screen.getByText('Saved'));
  });

  it('moves to the screen when the sheet closes', () => {
    screen.rerender(<ScreenWithSheet open={false} />);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});
