import { formatInstant } from '@mohar/core/format.js';
import { RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import { queryPolicyEdition } from '../../services/policies.service.js';
import { PolicyChanges } from './PolicyChanges.js';
import { PolicyText } from './PolicyText.js';

export function PolicyEditionScreen({ route: { params } }) {
    const title = `Version ${params.edition}`;
    return (
        <RecordLoader query={queryPolicyEdition(params.id, params.edition)} title={title}>
            {(edition) => (
                <Screen title={title} subtitle={`Published ${formatInstant(edition.publishedAt)}`}>
                    <ScrollBody>
                        {edition.previous ? (
                            <PolicyChanges before={edition.previous} after={edition} />
                        ) : null}
                        <PolicyText title={edition.title} bodyMd={edition.bodyMd} />
                    </ScrollBody>
                </Screen>
            )}
        </RecordLoader>
    );
}
