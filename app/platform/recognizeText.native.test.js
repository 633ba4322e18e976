import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { recognizeText as recognizeFile } from 'expo-mlkit-ocr';
import { recognizeText } from './recognizeText.native';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));

const COPY = 'file:///cache/copy.jpg';
let deleted;

beforeEach(() => {
  deleted = new Promise((resolve) => File.mockImplementation((uri) => ({ delete: () => resolve(uri) })));
  let size = { width: 8000, height: 6000 };
  const context = {
    rotate: () => {
      size = { width: size.height, height: size.width };
    },
    resize: ({ width }) => {
      size = { width, height: (size.height * width) / size.width };
      return context;
    },
    renderAsync: async () => ({ ...size, saveAsync: async () => ({ ...size, uri: COPY }), release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
});

test('reads a smaller turned copy, gives boxes at full size and deletes the copy', async () => {
  const lines = [
    { text: 'Total time', boundingBox: { x: 10, y: 20, width: 100, height: 30 } },
    { text: '2h15m', boundingBox: {} },
  ];
  recognizeFile.mockResolvedValue({ blocks: [{ lines }] });
  expect(await recognizeText('file:///photo.jpg', { quarterTurns: 1 })).toEqual({
    width: 6000,
    height: 8000,
    quarterTurns: 1,
    lines: [{ text: 'Total time', box: { x: 25, y: 50, width: 250, height: 75 } }, { text: '2h15m' }],
  });
  expect(await deleted).toBe(COPY);
});

test('a cancelled scan rejects and still deletes the copy', async () => {
  const controller = new AbortController();
  recognizeFile.mockImplementation(async () => {
    controller.abort();
    return { blocks: [] };
  });
  await expect(recognizeText('file:///photo.jpg', { signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(await deleted).toBe(COPY);
});
