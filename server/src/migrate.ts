import {parseDatabaseUrl} from './config';
import {connectDatabase} from './database/dataSource';
import {exitWithError} from './exitWithError';

async function migrateDatabase(): Promise<void> {
    const dataSource = await connectDatabase(parseDatabaseUrl(process.env));
    const migrations = await dataSource.runMigrations();
    await dataSource.destroy();
    console.log(migrations.map(({name}) => `Applied ${name}`).join('\n') || 'No pending migration');
}

migrateDatabase().catch(exitWithError);
