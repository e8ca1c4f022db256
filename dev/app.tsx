import { createRoot } from 'react-dom/client';

import App from '../App';
import { createAppStore } from '../src/store';
import { getConditions } from './conditions';
import { createPreviewControls } from './controls';
import { makeCoveredScreensInert } from './inertScreens';
import { createPreviewServices } from './services';
import { applyTextScale } from './textScale';

const services = await createPreviewServices();
const store = createAppStore(services);

window.preview = createPreviewControls(store, services);
applyTextScale(getConditions().fontScale);
makeCoveredScreensInert();
createRoot(document.getElementById('root')!).render(
  <App services={services} store={store} />,
);
