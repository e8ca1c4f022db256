import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

import { NativeModules } from 'react-native';

import { installNativeNetworking } from '../../../test/fakes/nativeNetworking';
import { MAX_PAGE_BYTES } from '../../domain/limits';
import type { FetchPage } from '../web';

installNativeNetworking();
const { fetchPage } = jest.requireActual<{ fetchPage: FetchPage }>(
  './fetchPage',
);

const OVERSIZE_BODY = 'a'.repeat(MAX_PAGE_BYTES + 1);

const ROUTES: Record<string, (response: ServerResponse) => void> = {
  '/recipe': response => response.end('<h1>Crème brûlée</h1>'),
  '/json': response => response.end('{"title":"Soup"}'),
  '/moved': response => response.writeHead(302, { location: '/recipe' }).end(),
  '/missing': response => response.writeHead(404).end('<h1>Not found</h1>'),
  '/error': response => response.writeHead(500).end(),
  '/reset': response => response.destroy(),
  '/silent': () => {},
  '/unfinished': response => response.write('<html>'),
  '/maximum': response => response.end(OVERSIZE_BODY.slice(1)),
  '/oversize': response => response.end(OVERSIZE_BODY),
  '/oversize-unfinished': response => response.write(OVERSIZE_BODY),
};

const server = createServer((request, response) =>
  ROUTES[request.url ?? '']?.(response),
);

const getUrl = (path: string) =>
  `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;

const waitForRequest = () =>
  once(server, 'request') as Promise<[IncomingMessage, ServerResponse]>;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterEach(() => {
  jest.useRealTimers();
  NativeModules.Networking.sendRequest.mockClear();
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test.each([
  ['a page', '/recipe', '<h1>Crème brûlée</h1>', '/recipe'],
  ['JSON as text', '/json', '{"title":"Soup"}', '/json'],
  ['the target of a redirect', '/moved', '<h1>Crème brûlée</h1>', '/recipe'],
])('returns %s', async (_, path, html, finalPath) => {
  expect(await fetchPage(getUrl(path))).toEqual({
    html,
    url: getUrl(finalPath),
  });
});

test('sends a browser User-Agent and turns cookies off', async () => {
  const [[request]] = await Promise.all([
    waitForRequest(),
    fetchPage(getUrl('/recipe')),
  ]);

  expect(request.headers['user-agent']).toMatch(/^Mozilla\/5\.0 /);
  expect(NativeModules.Networking.sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({ withCredentials: false }),
    expect.any(Function),
  );
});

test.each([
  ['/missing', /404/],
  ['/error', /500/],
  ['/reset', /Network Error/],
  ['/oversize', /canceled|exceeds/],
  ['/oversize-unfinished', /canceled/],
])('rejects %s', async (path, expectedMessage) => {
  await expect(fetchPage(getUrl(path))).rejects.toThrow(expectedMessage);
});

test('accepts a body of exactly the maximum size', async () => {
  expect((await fetchPage(getUrl('/maximum'))).html.length).toBe(
    MAX_PAGE_BYTES,
  );
});

test.each(['/silent', '/unfinished'])(
  'closes %s after 15 seconds',
  async path => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const onRejected = jest.fn();
    fetchPage(getUrl(path)).catch(onRejected);
    const [, response] = await waitForRequest();
    const closed = once(response, 'close');

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await closed;

    expect(String(onRejected.mock.calls[0])).toMatch(/deadline/);
  },
);

test('closes the connection when the signal aborts', async () => {
  const controller = new AbortController();
  const page = fetchPage(getUrl('/silent'), controller.signal);
  const [, response] = await waitForRequest();
  const closed = once(response, 'close');

  controller.abort();

  await expect(page).rejects.toThrow(/aborted/);
  await closed;
});

test('sends no request when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(fetchPage(getUrl('/recipe'), controller.signal)).rejects.toThrow(
    /aborted/,
  );
  expect(NativeModules.Networking.sendRequest).not.toHaveBeenCalled();
});

test.each(['data:text/html,<p>Soup</p>', 'recipe'])(
  'sends no request for %s',
  async url => {
    await expect(fetchPage(url)).rejects.toThrow(/http\(s\)/);
    expect(NativeModules.Networking.sendRequest).not.toHaveBeenCalled();
  },
);
