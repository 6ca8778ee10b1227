import { Button } from '../ui/index.js';

/** Loads the next page of `list`, from usePagedList. Render it while `list.hasNextPage`. */
export function ShowMoreButton({ list, label = 'Show more' }) {
    return (
        <Button
            label={label}
            variant="text"
            isBusy={list.isFetchingNextPage}
            onPress={list.loadNextPage}
        />
    );
}
