import { formatCount } from '@mohar/core/format.js';
import { useState } from 'react';
import { Screen } from '../../components/common/index.js';
import { OptionSheet, toOptions } from '../../components/form/index.js';
import { FolderBody, useFolder } from './FolderBody.js';

const SORT_OPTIONS = toOptions({ newest: 'Newest first', oldest: 'Oldest first', title: 'Title' });

function describeFolder({ renewals, others, searchText }) {
    if (!renewals.data || !others.data) {
        return undefined;
    }
    // During a search, the counts are of the matches only.
    if (searchText) {
        return others.data.ownerName;
    }
    const fileCount = renewals.data.totalCount + others.data.totalCount;
    return `${others.data.ownerName} · ${formatCount(fileCount, 'file')}`;
}

/** An employee's folder, or the company's without the `employeeId` param. */
export function FolderScreen({ route }) {
    const [sort, setSort] = useState('newest');
    const [isChoosingSort, setIsChoosingSort] = useState(false);
    const folder = useFolder({ employeeId: route.params?.employeeId, sort });
    return (
        <Screen
            title="Documents"
            subtitle={describeFolder(folder)}
            action={{
                icon: 'sort-amount-down',
                label: 'Sort',
                onPress: () => setIsChoosingSort(true),
            }}
        >
            <FolderBody folder={folder} />
            {isChoosingSort ? (
                <OptionSheet
                    title="Sort by"
                    options={SORT_OPTIONS}
                    value={sort}
                    onSelect={(option) => setSort(option.value)}
                    onClose={() => setIsChoosingSort(false)}
                />
            ) : null}
        </Screen>
    );
}
