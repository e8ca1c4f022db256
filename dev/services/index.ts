import type { Services } from '../../src/services';
import { getConditions, getSimulatedTime, setConditions } from '../conditions';
import { createFakeScheduler } from '../fakes/scheduler';
import {
  drawDishPhoto,
  drawScreenshots,
  findDrawnLines,
} from '../samples/images';
import { SAMPLE_PAGES } from '../samples/pages';
import { alarmPlayer } from './alarmPlayer';
import { components } from './components';
import { device, logSystemCall } from './device';
import { files } from './files';
import { createImageStore } from './imageStore';
import { storage } from './storage';

/** Long enough for a loading state to be seen. */
const LATENCY_MS = 900;

const waitForLatency = () =>
  new Promise(resolve => setTimeout(resolve, LATENCY_MS));

function grantIfUndetermined(
  permission: 'alarmPermission' | 'cameraPermission',
) {
  if (getConditions()[permission] === 'undetermined') {
    setConditions({ [permission]: 'granted' });
  }
  return getConditions()[permission];
}

export async function createPreviewServices() {
  const clock = { getNow: getSimulatedTime };
  return {
    clock,
    device,
    storage,
    alarmPlayer,
    files,
    components,
    imageStore: await createImageStore(),
    scheduler: createFakeScheduler(),
    lockScreen: { setContent: async () => {} },
    alarmPermissions: {
      async getStatuses() {
        const status = getConditions().alarmPermission;
        return { notifications: status, exactAlarms: status };
      },
      async requestAll() {
        grantIfUndetermined('alarmPermission');
      },
      openSettings: permission =>
        logSystemCall(`Opened the system settings for ${permission}`),
    },
    cameraPermission: {
      getStatus: async () => getConditions().cameraPermission,
      request: async () => grantIfUndetermined('cameraPermission'),
    },
    network: { isConnected: async () => !getConditions().isOffline },
    async fetchPage(url) {
      await waitForLatency();
      const html = SAMPLE_PAGES[url];
      if (html === undefined || getConditions().isOffline) {
        throw new Error(`Request for ${url} failed`);
      }
      return { html, url };
    },
    pickImages: async maxCount =>
      maxCount === 1 ? [drawDishPhoto()] : drawScreenshots(),
    async recognizeText(image) {
      await waitForLatency();
      return findDrawnLines(image);
    },
  } satisfies Services;
}
