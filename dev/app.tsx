import { createRoot } from 'react-dom/client';

import { enableScreens } from 'react-native-screens';
import App from '../App';
import { createAppStore } from '../src/store';
import { getConditions } from './conditions';
import { createPreviewControls } from './controls';
import { createPreviewServices } from './services';
import { applyTextScale } from './textScale';

// As on a phone, an inactive tab is detached rather than merely covered.
enableScreens();

const services = await createPreviewServices();
const store = createAppStore(services);

window.preview = createPreviewControls(store, services);
applyTextScale(getConditions().fontScale);
createRoot(document.getElementById('root')!).render(
  <App services={services} store={store} />,
);
