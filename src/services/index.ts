import type {
  AlarmPermissions,
  AlarmPlayer,
  LockScreen,
  Scheduler,
} from './alarms';
import type { NativeComponents } from './components';
import type { Clock, Device } from './device';
import type { Files } from './files';
import type {
  CameraPermission,
  ImageStore,
  PickImages,
  RecognizeText,
} from './images';
import type { KeyValueStorage } from './storage';
import type { FetchPage, Network } from './web';

/** Everything that touches the device. The entry point passes it to the app. */
export interface Services {
  clock: Clock;
  device: Device;
  storage: KeyValueStorage;
  scheduler: Scheduler;
  alarmPermissions: AlarmPermissions;
  alarmPlayer: AlarmPlayer;
  lockScreen: LockScreen;
  fetchPage: FetchPage;
  network: Network;
  imageStore: ImageStore;
  pickImages: PickImages;
  recognizeText: RecognizeText;
  cameraPermission: CameraPermission;
  files: Files;
  components: NativeComponents;
}
