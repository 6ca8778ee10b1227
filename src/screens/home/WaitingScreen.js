import { LinkRow, QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import { RowCard, StatusMessage } from '../../components/ui/index.js';
import { useHome } from './useHome.js';

export function WaitingScreen() {
    const { query, waitingLinks } = useHome();
    return (
        <Screen title="Waiting for you">
            <QueryView query={query}>
                {() => (
                    <ScrollBody>
                        {waitingLinks.length > 0 ? (
                            <RowCard>
                                {waitingLinks.map((link) => (
                                    <LinkRow key={link.title} link={link} />
                                ))}
                            </RowCard>
                        ) : (
                            <StatusMessage
                                icon="check"
                                tone="good"
                                title="Nothing is waiting"
                                message="Requests to decide and deadlines that you own appear here."
                            />
                        )}
                    </ScrollBody>
                )}
            </QueryView>
        </Screen>
    );
}
