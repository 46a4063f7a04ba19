import { createRoot } from 'react-dom/client';
import Panel from './Panel';
import './panel.css';

/** The panel has a React root of its own, beside the app's. */
export function mountPanel(tools) {
  const aside = Object.assign(document.createElement('aside'), {
    id: 'dev-panel',
    ariaLabel: 'Dev panel',
  });
  document.body.append(aside);
  createRoot(aside).render(<Panel {...tools} />);
}
