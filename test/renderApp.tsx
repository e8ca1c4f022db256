import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import App from '../App';
import type { GroceryItem } from '../src/domain/grocery';
import type { Recipe } from '../src/domain/recipe/types';
import type { Meal } from '../src/domain/schedule';
import { MINUTE_MS, type Timestamp } from '../src/domain/time';
import type { NativeComponents } from '../src/services/components';
import {
  addLibraryDataAtom,
  createAppStore,
  disposeAppStore,
} from '../src/store';
import { getTimeAt } from './builders/meal';
import { createFakeServices, type FakeServices } from './fakes/services';

interface AppOptions {
  recipes?: Recipe[];
  meals?: Meal[];
  groceryItems?: GroceryItem[];
  /** Defaults to 15:00 on the day of `SERVE_AT`. */
  now?: Timestamp;
  services?: FakeServices;
}

const ANIMATION_MS = 600;

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const COMPONENTS: NativeComponents = {
  Gradient: ({ children }) => <View>{children}</View>,
  DateTimePicker: props =>
    props.isVisible ? <View testID="date-time-picker" {...props} /> : null,
  CameraView: () => null,
};

let quitApp = () => {};

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});
afterEach(() => quitApp());

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets sheets and screens finish their transitions. A sheet's action starts a second one. */
export async function finishAnimations(): Promise<void> {
  await advanceTime(ANIMATION_MS / 2);
  await advanceTime(ANIMATION_MS / 2);
}

/** Renders the whole app on fake services and fake timers. */
export async function renderApp({
  now = getTimeAt(-180),
  services = createFakeServices(),
  ...data
}: AppOptions = {}) {
  jest.setSystemTime(now);
  services.components = {
    ...COMPONENTS,
    CameraView: services.components.CameraView,
  };
  const store = createAppStore(services);
  await jest.advanceTimersByTimeAsync(0);
  if (Object.keys(data).length > 0) {
    void store.set(addLibraryDataAtom, data);
  }
  const { unmount } = render(<App services={services} store={store} />);
  quitApp = () => {
    unmount();
    disposeAppStore(store);
  };
  await finishAnimations();
  return { services, store };
}

/** Force-quits the app and reopens it `closedMin` later on the same storage. */
export function restartApp(services: FakeServices, closedMin = 0) {
  quitApp();
  return renderApp({ services, now: Date.now() + closedMin * MINUTE_MS });
}

/** Presses the last matching control, which is the one in a sheet when a sheet is open. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = screen.getAllByRole(role, { name }).at(-1)!;
  await userEvent
    .setup({ advanceTimers: jest.advanceTimersByTime })
    .press(control);
  await finishAnimations();
}

export const openTab = (name: string) => pressControl(name, 'tab');
