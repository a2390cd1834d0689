import { taskFields } from '@crewlark/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { i18n, useSchemaForm } from '@/i18n';
import {
  Button,
  Checkbox,
  DeadlineField,
  FormTextField,
  KitProvider,
  MenuButton,
  Stepper,
  TextField,
  useConfirm,
} from '.';

const calendar = { timezone: 'Asia/Tokyo', weekStartsOn: 1 };

async function show(part) {
  render(
    <KitProvider scheme="light" calendar={calendar}>
      {part}
    </KitProvider>,
  );
  await act(async () => undefined);
}

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

jest.useFakeTimers({ now: new Date('2027-03-10T20:00:00Z') });
beforeEach(() => i18n.changeLanguage('en'));

it('gives a day alone as the end of that day in the workspace’s zone', async () => {
  const onChange = jest.fn();
  await show(<DeadlineField label="Deadline" value={null} onChange={onChange} />);
  await press('radio', 'Tomorrow');
  expect(onChange).toHaveBeenCalledWith('2027-03-12T14:59:00.000Z');
});

it('reads the system’s time picker as the workspace’s wall clock', async () => {
  const onChange = jest.fn();
  const picked = new Date(2024, 0, 10, 9, 30);
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
  }
  await show(
    <DeadlineField label="Deadline" value="2027-03-12T14:59:00.000Z" onChange={onChange} />,
  );
  await press('button', 'Time: Pick a time');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, picked);
    await press('button', 'Done');
  }
  expect(onChange).toHaveBeenCalledWith('2027-03-12T00:30:00.000Z');
});

it('asks a question straight from a menu', async () => {
  const onAnswer = jest.fn();
  function Actions() {
    const confirm = useConfirm();
    const onPress = () => confirm({ title: 'Sure?', confirmLabel: 'Delete task' }).then(onAnswer);
    return <MenuButton title="Fix sink" items={[{ label: 'Delete', icon: 'trash', onPress }]} />;
  }
  await show(<Actions />);
  await press('button', 'More actions');
  await press('menuitem', 'Delete');
  await press('button', 'Delete task');
  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(screen.queryByText('Sure?')).toBeNull();
});

it('words the errors of core’s schemas in the user’s language', async () => {
  function Form() {
    const { control, handleSubmit } = useSchemaForm(taskFields, { title: '  ' });
    return (
      <>
        <FormTextField control={control} name="title" label="Título" limit={120} />
        <Button label="Guardar" onPress={handleSubmit(jest.fn())} />
      </>
    );
  }
  await i18n.changeLanguage('es');
  await show(<Form />);
  await press('button', 'Guardar');
  expect(screen.getByText('Este campo es obligatorio')).toBeTruthy();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Título'), 'x'.repeat(121)));
  expect(screen.getByText('Usa como máximo 120 caracteres')).toBeTruthy();
  expect(screen.getByText('121/120')).toBeTruthy();
});

it('ticks a checkbox by its label', async () => {
  const onChange = jest.fn();
  await show(<Checkbox label="Shut off the water" checked={false} onChange={onChange} />);
  await press('checkbox', 'Shut off the water');
  expect(onChange.mock.calls).toEqual([[true]]);
});

it('keeps a typed number within its limits', async () => {
  const onChange = jest.fn();
  await show(<Stepper title="Points" value={5} min={1} max={100} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Points'), '250');
  fireEvent.changeText(screen.getByLabelText('Points'), '');
  expect(onChange.mock.calls).toEqual([[100], [1]]);
});

it('announces a field’s error to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await show(<TextField label="Title" error="Too long" />);
  expect(announce).toHaveBeenCalledWith('Too long');
});
