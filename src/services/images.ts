import type { RecognizedLine } from '../domain/import/recognition';
import type { PermissionStatus } from './alarms';

/** A temporary file from the picker or the camera. */
export interface CapturedImage {
  uri: string;
  width: number;
  height: number;
}

/** The app's image directory. Each method that adds an image returns its generated name. */
export interface ImageStore {
  getUri(name: string): string;
  copyImage(uri: string): Promise<string>;
  downloadImage(url: string, signal?: AbortSignal): Promise<string>;
  writeImage(bytes: Uint8Array): Promise<string>;
  readImage(name: string): Promise<Uint8Array>;
  /** Does nothing when `name` does not exist. */
  deleteImage(name: string): Promise<void>;
  listImages(): Promise<string[]>;
}

/** Resolves to an empty array when the cook cancels. */
export type PickImages = (maxCount: number) => Promise<CapturedImage[]>;

export type RecognizeText = (image: CapturedImage) => Promise<RecognizedLine[]>;

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
