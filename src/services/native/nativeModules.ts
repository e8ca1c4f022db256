import { requireNativeModule } from 'expo';

import type { AlarmSound } from '../../domain/settings';
import type { Timestamp } from '../../domain/time';
import type { PermissionStatus } from '../alarms';
import type { Fold } from '../device';

// The local modules in modules/. Most exist on one platform only, so each is required on use.

interface Subscription {
  remove(): void;
}

interface AlarmPlayerModule {
  /** With `isLooping`, it does nothing while a loop is playing. */
  playSound(sound: AlarmSound, isLooping: boolean): Promise<void>;
  stopSound(): Promise<void>;
}

interface AndroidAlarmsModule {
  createAlarmChannel(
    id: string,
    name: string,
    sound: AlarmSound,
  ): Promise<void>;
  canUseFullScreenIntent(): Promise<boolean>;
  openFullScreenIntentSettings(): Promise<void>;
  finishTask(activityClassName: string): Promise<void>;
}

interface FoldModule {
  getFold(): Fold | null;
  addListener(event: 'onChange', listener: () => void): Subscription;
}

interface LiveActivityModule {
  /** `stateJson` encodes `TimerActivityAttributes.ContentState`. */
  updateActivity(stateJson: string): Promise<void>;
  endActivity(): Promise<void>;
}

interface SystemAlarmRequest {
  id: string;
  fireAt: Timestamp;
  title: string;
  soundFileName: string;
  canAddMinute: boolean;
  payload: string;
}

interface SystemAlarmResponse {
  action: 'addMinute' | 'stop';
  payload: string;
}

interface SystemAlarmsModule {
  getStatus(): Promise<PermissionStatus | 'unavailable'>;
  requestAuthorization(): Promise<void>;
  scheduleAlarm(request: SystemAlarmRequest): Promise<void>;
  cancelAlarm(id: string): Promise<void>;
  /** Maps each alarm's id to whether it is ringing. */
  getAlarms(): Promise<string[]>;
  takeResponses(): Promise<SystemAlarmResponse[]>;
  addListener(event: 'onResponse', listener: () => void): Subscription;
}

/** The box is normalized to the upright image, with its origin at the bottom left. */
interface VisionLine {
  text: string;
  confidence: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

interface VisionTextModule {
  recognizeLines(uri: string): Promise<VisionLine[]>;
}

interface NativeModules {
  AlarmPlayer: AlarmPlayerModule;
  AndroidAlarms: AndroidAlarmsModule;
  Fold: FoldModule;
  LiveActivity: LiveActivityModule;
  SystemAlarms: SystemAlarmsModule;
  VisionText: VisionTextModule;
}

export function getNativeModule<Name extends keyof NativeModules>(name: Name) {
  return requireNativeModule<NativeModules[Name]>(name);
}
