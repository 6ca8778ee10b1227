import seedrandom from 'seedrandom';

/** A generator that gives the same sequence for the same `seed`. */
export function createRandom(seed) {
    const nextFraction = seedrandom(String(seed));
    const nextInteger = (min, max) => min + Math.floor(nextFraction() * (max - min + 1));
    return {
        nextFraction,
        nextInteger,
        nextBoolean: (probability) => nextFraction() < probability,
        pickItem: (items) => items[nextInteger(0, items.length - 1)],
        nextDigits: (length) => Array.from({ length }, () => nextInteger(0, 9)).join(''),
    };
}
