import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { RecognizeText } from '../images';
import { getNativeModule } from './nativeModules';

/** Android. `confidence` comes from the patch in patches/. */
export const recognizeTextWithMlKit: RecognizeText = async ({ uri }) => {
  const { blocks } = await TextRecognition.recognize(uri);
  return blocks.flatMap(block =>
    block.lines.map(({ text, confidence, frame }) => ({
      text,
      confidence,
      frame: frame ?? block.frame ?? { left: 0, top: 0, width: 0, height: 0 },
    })),
  );
};

/** iOS. */
export const recognizeTextWithVision: RecognizeText = async image => {
  const lines = await getNativeModule('VisionText').recognizeLines(image.uri);
  return lines.map(({ text, confidence, x, y, width, height }) => ({
    text,
    confidence,
    frame: {
      left: x * image.width,
      top: (1 - y - height) * image.height,
      width: width * image.width,
      height: height * image.height,
    },
  }));
};
