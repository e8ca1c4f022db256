import { DeviceEventEmitter, NativeModules } from 'react-native';

interface NativeRequest {
  url: string;
  headers: Record<string, string>;
}

/** Node's fetch sends the request, and follows redirects as the native clients do. */
async function streamResponse(
  requestId: number,
  { url, headers }: NativeRequest,
  signal: AbortSignal,
) {
  const emitEvent = (name: string, ...values: unknown[]) =>
    DeviceEventEmitter.emit(name, [requestId, ...values]);
  try {
    const response = await fetch(url, { headers, signal } as RequestInit);
    const totalBytes = Number(response.headers.get('content-length') ?? -1);
    emitEvent('didReceiveNetworkResponse', response.status, {}, response.url);
    const { body } = response as unknown as { body: AsyncIterable<Uint8Array> };
    let loadedBytes = 0;
    for await (const chunk of body) {
      loadedBytes += chunk.length;
      emitEvent(
        'didReceiveNetworkIncrementalData',
        Buffer.from(chunk).toString(),
        loadedBytes,
        totalBytes,
      );
    }
    emitEvent('didCompleteNetworkResponse', '', false);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', String(error), false);
  }
}

/**
 * Installs React Native's own XMLHttpRequest over a stand-in for the native
 * networking module. Call it before axios loads, which selects its adapter then.
 */
export function installNativeNetworking(): void {
  const controllers: AbortController[] = [];
  NativeModules.Networking.sendRequest.mockImplementation(
    (request: NativeRequest, onCreated: (requestId: number) => void) => {
      const controller = new AbortController();
      const requestId = controllers.push(controller);
      onCreated(requestId);
      void streamResponse(requestId, request, controller.signal);
    },
  );
  NativeModules.Networking.abortRequest.mockImplementation(
    (requestId: number) => controllers[requestId - 1]?.abort(),
  );
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
}
