import { readdir } from 'node:fs/promises';

/** Imports every .js file in the directory at `directoryUrl`, in name order, as `{ name, exports }`. */
export async function importDirectory(directoryUrl) {
    const fileNames = (await readdir(directoryUrl)).filter((name) => name.endsWith('.js')).sort();
    return Promise.all(
        fileNames.map(async (fileName) => ({
            name: fileName.slice(0, -'.js'.length),
            exports: await import(new URL(fileName, directoryUrl)),
        })),
    );
}
