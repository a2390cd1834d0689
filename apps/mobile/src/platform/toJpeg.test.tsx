import { ImageManipulator } from 'expo-image-manipulator';
import { toJpeg } from './toJpeg';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

// `bytes` returns the URI, so that a test can assert which file was read.
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri) => ({ bytes: async () => uri, delete: jest.fn() })),
}));

function mockImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/output.${format}` });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('re-encodes an 800 px HEIC as JPEG although it needs no resize', async () => {
  mockImage(800, 600);
  expect(await toJpeg('file:///cache/input.heic')).toBe('file:///cache/output.jpeg');
});

test.each([
  [3024, 4032, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('resizes an upright %d × %d image to %o', async (width, height, expected) => {
  const { resize } = mockImage(width, height);
  await toJpeg('file:///cache/input.jpg');
  expect(resize).toHaveBeenCalledWith(expected);
});
