import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import DeveloperPanel from './DeveloperPanel';
import './panel.css';

/** Renders the panel beside the app, in its own React root. */
export function mountDeveloperPanel(runtime) {
  const container = document.body.appendChild(document.createElement('aside'));
  document.documentElement.classList.add('has-panel');
  createRoot(container).render(
    <QueryClientProvider client={new QueryClient()}>
      <DeveloperPanel runtime={runtime} />
    </QueryClientProvider>,
  );
}
