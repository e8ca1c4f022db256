import type { Page } from 'playwright-core';

import type { Conditions } from '../../dev/conditions';

/** A path through the app, from an empty phone, that stops at each state worth seeing. It must work at every window size. */
export interface Scene {
  /** Kebab case. It prefixes the name of each captured state. */
  name: string;
  conditions?: Partial<Conditions>;
  /** `capture` takes a screenshot or runs the accessibility audit. */
  run(page: Page, capture: (stateName: string) => Promise<void>): Promise<void>;
}
