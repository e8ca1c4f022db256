import TextRecognition from '@react-native-ml-kit/text-recognition';

import {
  recognizeTextWithMlKit,
  recognizeTextWithVision,
} from './recognizeText';
import { getModuleMock } from './testing/getModuleMock';

jest.mock('./nativeModules');
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));

const IMAGE = { uri: 'file:///card.jpg', width: 800, height: 400 };

test('ML Kit lines keep their confidence; one without a frame takes that of its block', async () => {
  const lineFrame = { left: 1, top: 2, width: 3, height: 4 };
  const blockFrame = { left: 5, top: 6, width: 7, height: 8 };
  (TextRecognition.recognize as jest.Mock).mockResolvedValue({
    blocks: [
      {
        lines: [
          { text: '2 eggs', confidence: 0.9, frame: lineFrame, elements: [] },
        ],
      },
      { frame: blockFrame, lines: [{ text: 'Bake', confidence: 0.4 }] },
    ],
  });

  expect(await recognizeTextWithMlKit(IMAGE)).toEqual([
    { text: '2 eggs', confidence: 0.9, frame: lineFrame },
    { text: 'Bake', confidence: 0.4, frame: blockFrame },
  ]);
  expect(TextRecognition.recognize).toHaveBeenCalledWith(IMAGE.uri);
});

test('Vision boxes become pixels from the top left corner', async () => {
  const { recognizeLines } = getModuleMock('VisionText');
  recognizeLines.mockResolvedValue([
    {
      text: '2 eggs',
      confidence: 0.5,
      x: 0.25,
      y: 0.625,
      width: 0.5,
      height: 0.125,
    },
  ]);

  expect(await recognizeTextWithVision(IMAGE)).toEqual([
    {
      text: '2 eggs',
      confidence: 0.5,
      frame: { left: 200, top: 100, width: 400, height: 50 },
    },
  ]);
  expect(recognizeLines).toHaveBeenCalledWith(IMAGE.uri);
});
