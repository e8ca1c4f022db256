import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { RecognizedLine } from '../src/domain/import/recognition';
import type { CameraViewProps } from '../src/services/components';
import type { CapturedImage } from '../src/services/images';
import { createFakeFetchPage } from './fakes/fetchPage';
import { createFakeServices } from './fakes/services';
import { openTab, pressControl } from './renderApp';

export const SMUDGED_LINE = '1 cup brovn sugar';

export const buildImage = (name: string): CapturedImage => ({
  uri: `file:///tmp/${name}.jpg`,
  width: 1000,
  height: 1400,
});

/** One column of lines. Only `SMUDGED_LINE` has low confidence. */
function buildRecognizedLines(texts: string[]): RecognizedLine[] {
  return texts.map((text, index) => ({
    text,
    confidence: text === SMUDGED_LINE ? 0.2 : 0.95,
    frame: {
      left: 50,
      top: 200 + 60 * index,
      width: 16 * text.length,
      height: 40,
    },
  }));
}

interface ImportFixtures {
  /** HTML by URL. */
  webPages?: Record<string, string>;
  /** Lines by image name, in the order of the picker and the camera. Null makes recognition reject. */
  imageTexts?: Record<string, string[] | null>;
}

export function createImportServices({
  webPages = {},
  imageTexts = {},
}: ImportFixtures = {}) {
  const services = createFakeServices();
  const images = Object.keys(imageTexts).map(buildImage);
  const capturePhoto = jest.fn(
    async (): Promise<CapturedImage> =>
      images[(capturePhoto.mock.calls.length - 1) % images.length]!,
  );

  function CameraView({ ref, ...props }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return <View testID="camera" {...props} />;
  }

  services.fetchPage.mockImplementation(createFakeFetchPage(webPages));
  services.pickImages.mockResolvedValue(images);
  services.recognizeText.mockImplementation(async ({ uri }: CapturedImage) => {
    const index = images.findIndex(image => image.uri === uri);
    const texts = Object.values(imageTexts)[index];
    if (!texts) {
      throw new Error(`Recognition failed for ${uri}`);
    }
    return buildRecognizedLines(texts);
  });
  services.components = { ...services.components, CameraView };
  const network = { isConnected: jest.fn().mockResolvedValue(true) };
  return { ...services, network, capturePhoto };
}

export async function openImport(option: 'Link' | 'Screenshots' | 'Scan card') {
  await openTab('Recipes');
  const name = new RegExp(`^${option},`);
  if (!screen.queryByRole('button', { name })) {
    await pressControl('Add');
  }
  await pressControl(name);
}

export async function submitLink(text: string) {
  fireEvent.changeText(screen.getByLabelText('Recipe link'), text);
  await pressControl('Continue');
}
