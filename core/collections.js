/** Returns a Map from each key to the items that have it. Node 20 has no Map.groupBy. */
export function groupBy(items, getKey) {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** Returns a Map from each key to the last item that has it. */
export function indexBy(items, getKey) {
    return new Map(items.map((item) => [getKey(item), item]));
}

/** Returns `compute` with a cache of its result for each distinct argument. The cache has no limit. */
export function memoize(compute) {
    const results = new Map();
    return (argument) => {
        if (!results.has(argument)) {
            results.set(argument, compute(argument));
        }
        return results.get(argument);
    };
}

/** Returns a copy of `object` with only the `keys` whose value is not undefined. */
export function pickFields(object, keys) {
    const picked = {};
    for (const key of keys) {
        if (object[key] !== undefined) {
            picked[key] = object[key];
        }
    }
    return picked;
}

export function splitIntoChunks(items, chunkSize) {
    const chunks = [];
    for (let start = 0; start < items.length; start += chunkSize) {
        chunks.push(items.slice(start, start + chunkSize));
    }
    return chunks;
}

export function sumBy(items, getValue) {
    return items.reduce((total, item) => total + getValue(item), 0);
}
