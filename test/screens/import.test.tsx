import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_RECIPE_LINE_COUNT } from '../../src/domain/limits';
import { editorDraftAtom } from '../../src/store';
import {
  buildJsonLdPage,
  buildSchemaRecipe,
  buildYouTubePage,
  PAGE_URL,
} from '../builders/page';
import { buildRecipe } from '../builders/recipe';
import {
  buildImage,
  createImportServices,
  openImport,
  submitLink,
} from '../importFlows';
import {
  advanceTime,
  finishAnimations,
  pressControl,
  renderApp,
} from '../renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const VIDEO_URL = 'https://www.youtube.com/watch?v=abcdefghijk';
const LATENCY_MS = 2000;

const WEB_PAGES = {
  [PAGE_URL]: buildJsonLdPage(buildSchemaRecipe({ image: '/cake.jpg' })),
  [VIDEO_URL]: buildYouTubePage(`Full recipe: ${PAGE_URL}`),
};

const IMAGE_TEXTS = {
  first: ['Toast', 'Ingredients', '2 slices bread', '1 tbsp butter'],
  second: ['Method', '1. Toast the bread.', '2. Spread the butter.'],
};

async function renderImport(
  option: Parameters<typeof openImport>[0],
  services = createImportServices({
    webPages: WEB_PAGES,
    imageTexts: IMAGE_TEXTS,
  }),
  options: AppOptions = {},
) {
  const { store } = await renderApp({ ...options, services });
  await openImport(option);
  const getDraftRecipe = () => store.get(editorDraftAtom)?.recipe;
  const getSourceUris = () =>
    getDraftRecipe()?.sourceImages.map(({ name }) =>
      String(services.imageStore.images.get(name)),
    );
  return { services, getDraftRecipe, getSourceUris };
}

function addLatency<Args extends unknown[], Result>(
  operation: (...args: Args) => Promise<Result>,
) {
  return async (...args: Args) => {
    await new Promise<void>(resolve => setTimeout(resolve, LATENCY_MS));
    return operation(...args);
  };
}

const getUris = (...names: string[]) => names.map(name => buildImage(name).uri);

const expectText = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

describe('link', () => {
  test('a link without a scheme, in shared text from the clipboard, opens the review', async () => {
    const { services, getDraftRecipe } = await renderImport('Link');
    services.device.readClipboardText.mockResolvedValue(
      'Try this!\ncooking.example/lemon-cake\nSo good',
    );

    await pressControl('Paste from clipboard');
    await pressControl('Continue');

    expect(getDraftRecipe()).toMatchObject({
      title: 'Lemon Cake',
      sourceType: 'link',
      sourceUrl: PAGE_URL,
      photoName: 'image-1.jpg',
    });
    expect(screen.queryByLabelText('Recipe link')).toBeNull();
  });

  test('an empty clipboard is reported', async () => {
    await renderImport('Link');
    await pressControl('Paste from clipboard');
    expectText('Copy a link first.');
  });

  test('text without a link has its own message and sends no request', async () => {
    const { services } = await renderImport('Link');
    await submitLink('the lemon cake');
    expectText(/^There's no link here/);
    expect(services.fetchPage).not.toHaveBeenCalled();
  });

  test.each(['Cancel', 'Close'])('%s aborts the request', async button => {
    const { services, getDraftRecipe } = await renderImport('Link');
    const { fetchPage } = services;
    fetchPage.mockImplementation(
      addLatency(fetchPage.getMockImplementation()!),
    );
    await submitLink(PAGE_URL);
    expectText('Reading the link…');

    await pressControl(button);
    await advanceTime(LATENCY_MS);

    expect(fetchPage.mock.calls[0]?.[1]?.aborted).toBe(true);
    expect(screen.queryByText(/Reading the link|Couldn't read/)).toBeNull();
    expect(getDraftRecipe()).toBeUndefined();
  });

  test('Try again succeeds once the connection is back', async () => {
    const { services, getDraftRecipe } = await renderImport('Link');
    services.network.isConnected.mockResolvedValueOnce(false);
    await submitLink(PAGE_URL);
    await pressControl('Try again');
    expect(getDraftRecipe()?.title).toBe('Lemon Cake');
  });

  test('Screenshots opens the picker after a failure', async () => {
    await renderImport('Link');
    await submitLink('https://cooking.example/missing');
    await pressControl('Screenshots');
    expectText('2 pages');
  });

  test('closing with a link that was never submitted asks first', async () => {
    await renderImport('Link');
    fireEvent.changeText(screen.getByLabelText('Recipe link'), PAGE_URL);
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue(PAGE_URL);
  });

  test('the recipe that a video links to keeps both links', async () => {
    const { getDraftRecipe } = await renderImport('Link');
    await submitLink(VIDEO_URL);
    await pressControl('Import that recipe');
    expect(getDraftRecipe()).toMatchObject({
      title: 'Lemon Cake',
      sourceUrl: VIDEO_URL,
      isVideoSource: true,
      notes: `Recipe page: ${PAGE_URL}`,
    });
  });

  describe('that is already saved', () => {
    async function submitSavedLink() {
      const recipes = [
        buildRecipe({ title: 'My cake', sourceUrl: `${PAGE_URL}/?utm_id=1` }),
      ];
      const app = await renderImport('Link', undefined, { recipes });
      await submitLink(PAGE_URL);
      return app;
    }

    test('opens that recipe without a request', async () => {
      const { services } = await submitSavedLink();
      await pressControl('Open recipe');
      expectText('Open page');
      expect(services.fetchPage).not.toHaveBeenCalled();
    });

    test('can be imported again', async () => {
      const { getDraftRecipe } = await submitSavedLink();
      await pressControl('Import again');
      expect(getDraftRecipe()?.title).toBe('Lemon Cake');
    });
  });
});

describe('screenshots', () => {
  test('pages are read in order, with progress, into one recipe', async () => {
    const { services, getDraftRecipe, getSourceUris } = await renderImport(
      'Screenshots',
    );
    const { recognizeText } = services;
    recognizeText.mockImplementation(
      addLatency(recognizeText.getMockImplementation()!),
    );

    await pressControl('Continue');
    expectText('Reading page 1 of 2');
    await advanceTime(LATENCY_MS);
    expectText('Reading page 2 of 2');
    await advanceTime(LATENCY_MS);

    expect(getDraftRecipe()).toMatchObject({
      sourceType: 'screenshot',
      ingredients: [{ text: '2 slices bread' }, { text: '1 tbsp butter' }],
      steps: [{ text: 'Toast the bread.' }, { text: 'Spread the butter.' }],
    });
    expect(getSourceUris()).toEqual(getUris('first', 'second'));
  });

  test("a screen reader's move action reorders the pages", async () => {
    const { getSourceUris } = await renderImport('Screenshots');
    fireEvent(screen.getByLabelText('Page 2 of 2'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveEarlier' },
    });
    await pressControl('Continue');
    expect(getSourceUris()).toEqual(getUris('second', 'first'));
  });

  test('a drag reorders the pages', async () => {
    const { getSourceUris } = await renderImport('Screenshots');
    const [grid] = screen.UNSAFE_getAllByProps({ customHandle: true });
    fireEvent(grid!, 'dragEnd', {
      fromIndex: 0,
      toIndex: 1,
    });
    await pressControl('Continue');
    expect(getSourceUris()).toEqual(getUris('second', 'first'));
  });

  test('a removed page is left out', async () => {
    const { getSourceUris } = await renderImport('Screenshots');
    await pressControl('Remove page 1');
    await pressControl('Continue');
    expect(getSourceUris()).toEqual(getUris('second'));
  });

  test('pages can be added up to 10 in total', async () => {
    const { services } = await renderImport('Screenshots');
    services.pickImages.mockResolvedValue([...'abcdefgh'].map(buildImage));
    await pressControl('Add pages');
    expect(services.pickImages.mock.calls).toEqual([[10], [8]]);
    expect(screen.getByRole('button', { name: 'Add pages' })).toBeDisabled();
  });

  test('a picker failure is reported, and the picker can be reopened', async () => {
    const services = createImportServices({ imageTexts: IMAGE_TEXTS });
    services.pickImages.mockRejectedValueOnce(new Error('Picker failed'));
    await renderImport('Screenshots', services);
    expectText("Couldn't open your photos. Try again.");
    await pressControl('Choose screenshots');
    expectText('2 pages');
  });

  test('a failed page is named and skipped, and later lines keep their image index', async () => {
    const { first, second } = IMAGE_TEXTS;
    const { getDraftRecipe, getSourceUris } = await renderImport(
      'Screenshots',
      createImportServices({ imageTexts: { first, failed: null, second } }),
    );

    await pressControl('Continue');
    expectText("Couldn't read page 2");
    await pressControl('Continue');

    expect(getDraftRecipe()?.steps[0]?.sourceRegion?.imageIndex).toBe(2);
    expect(getSourceUris()).toEqual(getUris('first', 'failed', 'second'));
  });

  const excessLines = Array.from(
    { length: MAX_RECIPE_LINE_COUNT },
    (_, index) => `${index + 1} g flour`,
  );

  test.each([
    ["Couldn't read any text", { blank: [], failed: null }],
    [
      'This recipe is too long',
      { first: ['Ingredients', ...excessLines], second: IMAGE_TEXTS.second },
    ],
  ])('"%s" stores nothing and keeps the pages', async (title, imageTexts) => {
    const { services } = await renderImport(
      'Screenshots',
      createImportServices({ imageTexts }),
    );
    await pressControl('Continue');
    expectText(title);
    await pressControl('Back to pages');
    expectText('2 pages');
    expect(services.imageStore.images.size).toBe(0);
  });

  test('Cancel stops before the next page', async () => {
    const { services } = await renderImport('Screenshots');
    services.recognizeText.mockImplementation(addLatency(async () => []));
    await pressControl('Continue');
    await pressControl('Cancel');
    await advanceTime(2 * LATENCY_MS);
    expect(services.recognizeText).toHaveBeenCalledTimes(1);
    expectText('2 pages');
  });

  test('Cancel during copying deletes the copies', async () => {
    const { services, getDraftRecipe } = await renderImport('Screenshots');
    const { imageStore } = services;
    imageStore.copyImage = jest.fn(addLatency(imageStore.copyImage));
    await pressControl('Continue');
    await pressControl('Cancel');
    await advanceTime(2 * LATENCY_MS);
    expect(imageStore.copyImage).toHaveBeenCalled();
    expect(imageStore.images.size).toBe(0);
    expect(getDraftRecipe()).toBeUndefined();
  });

  test('a failed copy is reported and deletes the earlier copies', async () => {
    const { imageStore } = (await renderImport('Screenshots')).services;
    imageStore.copyImage = jest
      .fn()
      .mockImplementationOnce(imageStore.copyImage)
      .mockRejectedValue(new Error('No space left on device'));
    await pressControl('Continue');
    expectText("Couldn't save the pages");
    expect(imageStore.images.size).toBe(0);
  });
});

describe('scan', () => {
  test('pages captured before and after the page list form one recipe', async () => {
    const { getDraftRecipe, getSourceUris } = await renderImport('Scan card');
    await pressControl('Capture page');
    await pressControl('Done');
    await pressControl('Add pages');
    await pressControl('Capture page');
    await pressControl('Back');
    await pressControl('Continue');
    expect(getDraftRecipe()?.sourceType).toBe('scan');
    expect(getSourceUris()).toEqual(getUris('first', 'second'));
  });

  test('the capture button is disabled at 10 pages', async () => {
    await renderImport('Scan card');
    const getShutter = () =>
      screen.getByRole('button', { name: 'Capture page' });
    for (let pageCount = 0; pageCount < 10; pageCount += 1) {
      await act(async () => fireEvent.press(getShutter()));
    }
    expectText('10 pages');
    expect(getShutter()).toBeDisabled();
  });

  test('a failed capture is reported and adds no page', async () => {
    const { services } = await renderImport('Scan card');
    services.capturePhoto.mockRejectedValueOnce(new Error('Capture failed'));
    await pressControl('Capture page');
    expectText("Couldn't take the photo. Try again.");
    expect(screen.queryByText('1 page')).toBeNull();
  });

  test('the camera is inactive in the background', async () => {
    const { services } = await renderImport('Scan card');
    expect(screen.getByTestId('camera')).toHaveProp('isActive', true);
    await act(async () => services.device.setForeground(false));
    expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
  });

  test('leaving with a captured page asks first', async () => {
    await renderImport('Scan card');
    await pressControl('Capture page');
    await pressControl('Close');
    expectText('Discard 1 page?');
    await pressControl('Discard');
    await finishAnimations();
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('after a camera error, Screenshots adds to the captured pages', async () => {
    await renderImport('Scan card');
    await pressControl('Capture page');
    fireEvent(screen.getByTestId('camera'), 'error');
    expectText("Couldn't start the camera");
    await pressControl('Screenshots');
    expectText('3 pages');
  });

  test('a denied permission offers Settings and is re-read on return', async () => {
    const services = createImportServices();
    services.cameraPermission.getStatus.mockResolvedValueOnce('undetermined');
    services.cameraPermission.request.mockResolvedValue('denied');
    await renderImport('Scan card', services);
    expectText(/needs the camera to photograph a recipe card/);

    await pressControl('Settings');
    await act(async () => services.device.setForeground(true));

    expect(services.device.openAppSettings).toHaveBeenCalled();
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});
