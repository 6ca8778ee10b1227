/** Returns a whole percentage, or null when `total` is 0. Only none is 0, and only all is 100. */
export function toPercentage(count, total) {
    if (total === 0) {
        return null;
    }
    const percentage = Math.round((100 * count) / total);
    return count > 0 && count < total ? Math.min(99, Math.max(1, percentage)) : percentage;
}
