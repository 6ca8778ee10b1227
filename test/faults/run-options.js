// `npm test` runs a seeded sample of each fault. `npm run test:faults` runs them in full.
export const IS_FULL_RUN = process.env.FAULTS === 'full';
export const SEED = process.env.FAULTS_SEED ?? '1';

/** Returns a counter whose totals the full run prints under `title`. */
export function createTally(title) {
    const counts = {};
    return {
        addOutcome(outcome) {
            counts[outcome] = (counts[outcome] ?? 0) + 1;
        },
        printCounts() {
            if (IS_FULL_RUN) {
                const lines = Object.entries(counts)
                    .sort()
                    .map(([name, count]) => `  ${name}: ${count}\n`);
                process.stdout.write(`${title}, seed ${SEED}\n${lines.join('')}`);
            }
        },
    };
}
