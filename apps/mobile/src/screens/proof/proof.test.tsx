import { randomUUID } from 'node:crypto';
import { taskRow } from '@crewlark/core';
import { screen } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { folders, seatPrefix } from '@/store/storage/keys';
import { memberWith, press, renderApp, rowOf } from '../../../test/renderApp';

jest.mock('@/platform/toJpeg', () => ({ toJpeg: async () => new Uint8Array([0xff, 0xd8]) }));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const me = memberWith('employee');
const task = rowOf(taskRow, {
  title: 'Mop',
  status: 'in_progress',
  photoRequired: true,
  assigneeId: me.id,
  createdBy: me.id,
});
const rows = { task: [task] };
const pickerResult = { canceled: false, assets: [{ uri: 'file:///picked.jpg' }] };

test('the camera is offered while the system can still prompt for it', async () => {
  picker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  await renderApp({ path: `/proof/${task.id}`, me, rows });
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    picker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    await renderApp({ path: `/proof/${task.id}`, me, rows });
  });

  test('a photo can be picked from the library', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(pickerResult);
    await press('button', 'Choose from library');
    expect(screen.getByRole('button', { name: 'Send photo' })).toBeOnTheScreen();
  });

  test('the system settings can be opened', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await press('button', 'Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('after a process restart while the picker was open', () => {
  const draft = {
    taskId: task.id,
    submissionId: randomUUID(),
    photos: [],
    picking: { source: 'camera', index: 0 },
  };
  const storedItems = {
    [`${seatPrefix(me)}${folders.draft}${task.id}/${draft.submissionId}`]: JSON.stringify(draft),
  };
  beforeEach(() => {
    picker.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });
  });

  test('the task reopens with the recovered photo', async () => {
    picker.getPendingResultAsync.mockResolvedValue(pickerResult);
    await renderApp({ me, rows, storedItems });
    expect(await screen.findByRole('button', { name: 'Send photo' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Mop' })).toBeOnTheScreen();
  });

  test('the task reopens with a retake prompt if the photo was lost', async () => {
    picker.getPendingResultAsync.mockResolvedValue(null);
    await renderApp({ me, rows, storedItems });
    expect(await screen.findByText('That photo didn’t come through')).toBeOnTheScreen();
  });
});
