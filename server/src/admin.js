// The operator's commands. An area adds its own through `adminCommands`:
// { name, description, requiredOptions, options, run(services, values) => lines to print }.
// A command that writes to the audit log sets `isAudited`, and is refused under a wrong key.
import { program } from 'commander';
import { areas } from '#areas/index.js';
import { assertSigningKeysPresent } from '#platform/audit/signing-keys.js';
import { systemClock } from '#platform/clock.js';
import { connectDatabase } from '#platform/database/connection.js';
import { migrateDatabase } from '#platform/database/migrate.js';
import { grantServerAccess } from '#platform/database/server-role.js';
import { createLogger } from '#platform/logger.js';
import { readDatabaseSettings } from '#platform/settings.js';
import { databaseStorage } from '#platform/storage.js';
import { createServices } from './server.js';

const migrateCommand = {
    name: 'migrate',
    description: 'bring the database up to date',
    async run({ settings }) {
        const appliedNames = await migrateDatabase(settings.databaseUrl);
        return [...appliedNames.map((name) => `Applied ${name}`), 'The database is up to date.'];
    },
};

const grantServerCommand = {
    name: 'grant-server',
    description: 'give an existing database role the rights that the server needs',
    requiredOptions: { '--role <role>': 'the database role' },
    async run({ db }, { role }) {
        await grantServerAccess(db, role);
        return [`${role} can now run the server.`];
    },
};

async function runCommand(command, values) {
    const settings = readDatabaseSettings(process.env);
    const db = connectDatabase(settings.databaseUrl);
    const logger = createLogger();
    try {
        const services = createServices({
            settings,
            db,
            logger,
            storage: databaseStorage,
            clock: systemClock,
        });
        if (command.isAudited) {
            await assertSigningKeysPresent(services);
        }
        const lines = await command.run(services, values);
        console.log(lines.join('\n'));
    } finally {
        await db.destroy();
    }
}

function describeError(error) {
    const fieldMessages = Object.entries(error.fields ?? {}).map((entry) => entry.join(': '));
    return fieldMessages.join('\n') || error.message || error.code;
}

program.name('npm run admin --');
const areaCommands = areas.flatMap((area) => area.adminCommands ?? []);
for (const command of [migrateCommand, grantServerCommand, ...areaCommands]) {
    const subcommand = program.command(command.name).description(command.description);
    for (const [flag, description] of Object.entries(command.requiredOptions ?? {})) {
        subcommand.requiredOption(flag, description);
    }
    for (const [flag, description] of Object.entries(command.options ?? {})) {
        subcommand.option(flag, description);
    }
    subcommand.action((values) => runCommand(command, values));
}

try {
    await program.parseAsync();
} catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
}
