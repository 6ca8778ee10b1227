import { useDevData } from './useDevData.js';

export function AccountsPanel() {
    const accounts = useDevData('/accounts') ?? [];
    return (
        <section aria-label="Who can sign in">
            <h2>Who can sign in</h2>
            <ul>
                {accounts.map(({ id, email, description }) => (
                    <li key={id}>
                        <code>{email}</code>
                        <small>{description}</small>
                    </li>
                ))}
            </ul>
        </section>
    );
}
