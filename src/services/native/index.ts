import { Platform } from 'react-native';

import type { Services } from '..';
import { alarmPlayer } from './alarms/alarmPlayer';
import { androidLockScreen } from './alarms/androidLockScreen';
import { androidAlarmPermissions } from './alarms/androidPermissions';
import { androidScheduler } from './alarms/androidScheduler';
import { iosLockScreen } from './alarms/iosLockScreen';
import { iosAlarmPermissions } from './alarms/iosPermissions';
import { iosScheduler } from './alarms/iosScheduler';
import { cameraPermission } from './camera/cameraPermission';
import { CameraView } from './camera/CameraView';
import { DateTimePicker } from './DateTimePicker';
import { createDevice } from './device';
import { fetchPage } from './fetchPage';
import { files } from './files';
import { Gradient } from './Gradient';
import { imageStore } from './imageStore';
import { network } from './network';
import { pickImages } from './pickImages';
import {
  recognizeTextWithMlKit,
  recognizeTextWithVision,
} from './recognizeText';
import { storage } from './storage';

export { closeAlarmActivity } from './alarms/alarmActivity';
export { registerAlarmResponseHandler } from './alarms/responses';

const ANDROID_SERVICES = {
  scheduler: androidScheduler,
  alarmPermissions: androidAlarmPermissions,
  lockScreen: androidLockScreen,
  recognizeText: recognizeTextWithMlKit,
};

const IOS_SERVICES = {
  scheduler: iosScheduler,
  alarmPermissions: iosAlarmPermissions,
  lockScreen: iosLockScreen,
  recognizeText: recognizeTextWithVision,
};

export const services: Services = {
  ...(Platform.OS === 'android' ? ANDROID_SERVICES : IOS_SERVICES),
  clock: { getNow: () => Date.now() },
  device: createDevice(),
  storage,
  alarmPlayer,
  fetchPage,
  network,
  imageStore,
  pickImages,
  cameraPermission,
  files,
  components: { Gradient, DateTimePicker, CameraView },
};
