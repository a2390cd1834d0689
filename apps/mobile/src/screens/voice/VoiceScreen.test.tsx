import { limits } from '@crewlark/core';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { deleteRecording } from '@/platform/recordingFile';
import { postRecording } from '@/services/voice';
import { press, renderApp } from '../../../test/renderApp';

jest.mock('@/services/voice');
jest.mock('@/platform/recordingFile', () => ({
  ...jest.requireActual('@/platform/recordingFile'),
  deleteRecording: jest.fn(),
}));

const {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioRecorder: getRecorder,
} = jest.requireMock('expo-audio');
const recorder = getRecorder();

beforeEach(() => {
  postRecording.mockReset().mockResolvedValue('');
  deleteRecording.mockClear();
  requestRecordingPermissionsAsync.mockClear();
  jest.spyOn(recorder, 'getStatus').mockReturnValue({ durationMillis: 2000, metering: -20 });
});

async function startRecording() {
  await renderApp({ path: '/voice' });
  await press('button', 'Hold to talk');
}

it('uploads the m4a file when the time limit is reached', async () => {
  await startRecording();
  await act(() => jest.advanceTimersByTimeAsync((limits.recordingSeconds - 1) * 1000));
  expect(postRecording).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(1000));
  const expectedPart = { uri: recorder.uri, name: 'command.m4a', type: 'audio/mp4' };
  expect(postRecording).toHaveBeenCalledWith(expect.anything(), expectedPart, 'en');
});

it.each(['Discard', 'Back'])('deletes the recording without an upload on %s', async (button) => {
  await startRecording();
  await press('button', button);
  expect(deleteRecording).toHaveBeenCalledWith(recorder.uri);
  expect(postRecording).not.toHaveBeenCalled();
});

it('reports a recording without speech', async () => {
  await startRecording();
  await press('button', 'Finish recording');
  expect(screen.getByText(/We didn’t hear anything/)).toBeTruthy();
});

it('does not request a permission that is already granted', async () => {
  await startRecording();
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it('links to Settings if the microphone is denied', async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await startRecording();
  await press('button', 'Open Settings');
  expect(openSettings).toHaveBeenCalled();
});
