import { createRoot } from 'react-dom/client';

import AlarmApp from '../AlarmApp';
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

const props = { services, store };
createRoot(document.getElementById('root')!).render(
  location.search === '?lock-screen' ? (
    <AlarmApp {...props} onClose={() => location.assign(location.pathname)} />
  ) : (
    <App {...props} />
  ),
);
