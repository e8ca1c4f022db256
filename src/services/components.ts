import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CapturedImage } from './images';

/** A diagonal gradient from the top left corner to the bottom right corner. */
export interface GradientProps {
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  isDark: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface CameraHandle {
  capturePhoto(): Promise<CapturedImage>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called when the device has no camera or the session fails. */
  onError: () => void;
}

/** Components that exist only on a phone. */
export interface NativeComponents {
  Gradient: ComponentType<GradientProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  CameraView: ComponentType<CameraViewProps>;
}
