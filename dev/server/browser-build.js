import { fileURLToPath } from 'node:url';
import express from 'express';
import { createPanelRouter } from './panel-routes.js';

export const VITE_CONFIG_FILE = fileURLToPath(
    new URL('../browser/vite.config.js', import.meta.url),
);
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../out/web', import.meta.url));

export async function buildBrowserApp() {
    const { build } = await import('vite');
    await build({ configFile: VITE_CONFIG_FILE, configLoader: 'native' });
}

export function serveBrowserBuild(server) {
    server.router.use('/dev-api', createPanelRouter(server));
    server.router.get('/favicon.ico', (_request, response) => response.sendStatus(204));
    server.router.use(express.static(OUTPUT_DIRECTORY));
}
