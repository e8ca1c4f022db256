// Import this first: the Jest preset is iOS, and libraries read the platform when they load.
import { Platform } from 'react-native';

Object.defineProperties(Platform, {
  OS: { value: 'android' },
  Version: { value: 36, writable: true },
});
