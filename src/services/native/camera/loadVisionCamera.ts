/** Importing the library starts the system's camera service, which must not delay launch. */
export function loadVisionCamera(): typeof import('react-native-vision-camera') {
  return require('react-native-vision-camera');
}
