import {
  buildJsonLdPage,
  buildSchemaRecipe,
  buildYouTubePage,
  PAGE_URL,
  RECIPE_CAPTION,
} from '../../test/builders/page';
import { createFakeFetchPage } from '../../test/fakes/fetchPage';
import { createFakeImageStore } from '../../test/fakes/imageStore';
import { importLink } from './linkImport';

const VIDEO_URL = 'https://www.youtube.com/watch?v=abc123';
const PHOTO_PAGE = buildJsonLdPage(buildSchemaRecipe({ image: '/cake.jpg' }));

function createServices(
  pages: Record<string, string> = { [PAGE_URL]: PHOTO_PAGE },
) {
  const imageStore = createFakeImageStore();
  return {
    fetchPage: jest.fn(createFakeFetchPage(pages)),
    network: { isConnected: jest.fn(async () => true) },
    imageStore: {
      ...imageStore,
      downloadImage: jest.fn(imageStore.downloadImage),
    },
  };
}

const waitForever = () => new Promise<never>(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('imports a page and downloads its photo once', async () => {
  const services = createServices();

  expect(await importLink(PAGE_URL, services)).toMatchObject({
    status: 'imported',
    draft: { title: 'Lemon Cake' },
    sourceUrl: PAGE_URL,
    isVideoSource: false,
    photoName: 'image-1.jpg',
  });
  expect(
    services.imageStore.downloadImage.mock.calls.map(([url]) => url),
  ).toEqual(['https://cooking.example/cake.jpg']);
  expect(jest.getTimerCount()).toBe(0);
});

test('keeps the link of a video', async () => {
  const services = createServices({ [VIDEO_URL]: buildYouTubePage() });

  expect(await importLink('Watch youtu.be/abc123', services)).toMatchObject({
    draft: { title: 'Lemon Cake' },
    sourceUrl: 'https://youtu.be/abc123',
    isVideoSource: true,
  });
});

test('reads the post itself when its embed fails', async () => {
  const url = 'https://www.instagram.com/p/abc/';
  const services = createServices({
    [url]: `<meta property="og:description" content="${RECIPE_CAPTION}">`,
  });

  expect(await importLink(url, services)).toMatchObject({
    status: 'imported',
    isVideoSource: true,
  });
});

test('requests the caption of the video behind a short link', async () => {
  const embedUrl = 'https://www.instagram.com/p/abc/embed/captioned/';
  const services = createServices({
    [embedUrl]: `<p class="Caption">${RECIPE_CAPTION.replaceAll(
      '\n',
      '<br>',
    )}</p>`,
  });
  services.fetchPage.mockResolvedValueOnce({
    html: '<h1>Log in</h1>',
    url: 'https://www.instagram.com/reel/abc/',
  });

  expect(await importLink('https://short.example/a', services)).toMatchObject({
    status: 'imported',
    isVideoSource: true,
  });
});

test('offers the link in a description without a recipe', async () => {
  const services = createServices({
    [VIDEO_URL]: buildYouTubePage(`Full recipe: ${PAGE_URL}`),
  });

  expect(await importLink(VIDEO_URL, services)).toEqual({
    status: 'linkedRecipe',
    url: PAGE_URL,
  });
});

test.each([
  ['text without a link', 'lemon cake', {}],
  ['a failed request', PAGE_URL, {}],
  ['a page without a recipe', PAGE_URL, { [PAGE_URL]: '<h1>About us</h1>' }],
  [
    'a consent page',
    VIDEO_URL,
    { [VIDEO_URL]: '<h1>Before you continue</h1>' },
  ],
])('%s is unreadable', async (_, text, pages) => {
  expect(await importLink(text, createServices(pages))).toEqual({
    status: 'unreadable',
  });
});

test("a video's requests share one deadline", async () => {
  const services = createServices();
  services.fetchPage.mockImplementation(waitForever);
  const result = importLink('https://youtu.be/abc123', services);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unreadable' });
});

test('sends no request when offline', async () => {
  const services = createServices();
  services.network.isConnected.mockResolvedValue(false);

  expect(await importLink(PAGE_URL, services)).toEqual({ status: 'offline' });
  expect(services.fetchPage).not.toHaveBeenCalled();
});

test('reports a connection that dropped during the request', async () => {
  const services = createServices({});
  services.network.isConnected
    .mockResolvedValueOnce(true)
    .mockResolvedValue(false);

  expect(await importLink(PAGE_URL, services)).toEqual({ status: 'offline' });
});

test.each(['page', 'photo'])('cancels during the %s request', async stage => {
  const services = createServices();
  const request =
    stage === 'page' ? services.fetchPage : services.imageStore.downloadImage;
  request.mockImplementation(waitForever);
  const controller = new AbortController();
  const result = importLink(PAGE_URL, services, controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await result).toEqual({ status: 'cancelled' });
  expect(request.mock.calls[0]?.[1]?.aborted).toBe(true);
});

test('imports without the photo when its download fails', async () => {
  const services = createServices();
  services.imageStore.downloadImage.mockRejectedValue(new Error('Status 403'));

  expect(await importLink(PAGE_URL, services)).toMatchObject({
    status: 'imported',
    photoName: null,
  });
});

test('does not wait for a slow photo, and deletes it when it arrives', async () => {
  const services = createServices();
  const { imageStore } = services;
  imageStore.downloadImage.mockImplementation(async () => {
    await new Promise<void>(resolve => setTimeout(resolve, 60_000));
    return imageStore.writeImage(new Uint8Array(1));
  });
  const result = importLink(PAGE_URL, services);

  await jest.advanceTimersByTimeAsync(3_000);
  expect(await result).toMatchObject({ status: 'imported', photoName: null });
  await jest.runAllTimersAsync();
  expect(await imageStore.listImages()).toEqual([]);
});
