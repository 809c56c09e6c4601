import './base.css';

import { createRoot } from 'react-dom/client';

import { applySettingsParameters } from './previewSettings';

const MIN_WORKBENCH_WIDTH = 720;

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the id "root".');

applySettingsParameters(new URLSearchParams(location.search));

// The workbench loads this page again in a phone-sized iframe, which takes the second branch.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  const { renderWorkbench } = await import('./panel/Workbench');
  renderWorkbench(createRoot(container));
} else {
  const { startPhone } = await import('./phone/startPhone');
  await startPhone(createRoot(container));
}
