import { buildBrowserApp } from '../../dev/server/browser-build.js';
import setUpTestDatabases from './databases.js';

export default async function setUpJourneys() {
    await buildBrowserApp();
    return setUpTestDatabases();
}
