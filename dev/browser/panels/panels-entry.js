import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { AccountsPanel } from './AccountsPanel.js';
import { EmployeeAppPanel } from './EmployeeAppPanel.js';
import { MailboxPanel } from './MailboxPanel.js';

createRoot(document.getElementById('panels')).render(
    <QueryClientProvider client={new QueryClient()}>
        <MailboxPanel />
        <AccountsPanel />
        <EmployeeAppPanel />
    </QueryClientProvider>,
);
