import { getNativeModule } from '../nativeModules';

/** Requires `jest.mock` of ../nativeModules. Every test gets new mocks. */
export function getModuleMock<
  Name extends Parameters<typeof getNativeModule>[0],
>(name: Name) {
  return jest.mocked(getNativeModule(name));
}
