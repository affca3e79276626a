import type { Services } from '@/services/services';
import { createRoot } from 'react-dom/client';

import { createElement } from '../browser/domElements';
import type { StandInControls } from '../standInControls';
import { DevPanel } from './DevPanel';

export function mountDevPanel(services: Services, controls: StandInControls): void {
  const container = createElement('aside', { className: 'dev-panel', ariaLabel: 'Dev panel' });
  document.body.append(container);
  createRoot(container).render(<DevPanel services={services} controls={controls} />);
}
