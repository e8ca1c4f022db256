import { createRoot } from 'react-dom/client';

import { Panel } from './Panel';

createRoot(document.getElementById('root')!).render(<Panel />);
