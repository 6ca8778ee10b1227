import { Skeleton, StatusMessage } from '../ui/index.js';
import { ScrollBody } from './Screen.js';

/** The loading, not-permitted, not-found, offline or error state of a query that has no data. */
export function QueryStatus({ query }) {
    const { error, refetch, isFetching } = query;
    if (!error) {
        return <Skeleton />;
    }
    if (error.status === 403) {
        return (
            <StatusMessage
                icon="lock"
                title="Not permitted"
                message="Your role doesn’t include this. Ask your HR admin if you need it."
            />
        );
    }
    if (error.status === 404) {
        return <StatusMessage icon="search" title="Not found" message={error.message} />;
    }
    return (
        <StatusMessage
            icon={error.isNetworkFailure ? 'unlink' : 'exclamation-triangle'}
            tone={error.isNetworkFailure ? 'neutral' : 'bad'}
            title="This couldn’t be loaded"
            message={error.message}
            action={{
                label: 'Try again',
                icon: 'redo',
                variant: 'tinted',
                isBusy: isFetching,
                onPress: refetch,
            }}
        />
    );
}

/** A screen's body: `children(data)` once `query`, from useServerData, has data. */
export function QueryView({ query, children }) {
    if (query.data === undefined) {
        return (
            <ScrollBody>
                <QueryStatus query={query} />
            </ScrollBody>
        );
    }
    return children(query.data);
}
