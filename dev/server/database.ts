import {createConnection} from 'mysql2/promise';
import {randomBytes} from 'node:crypto';
import {parseDatabaseUrl} from '../../server/src/config';
import {CONNECT_TIMEOUT_MS, createConnectionError} from '../../server/src/database/dataSource';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/miette_dev';

export function getDevDatabaseUrl(): string {
    return parseDatabaseUrl({DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL});
}

/** Returns the URL of a database with a new name on the MySQL server of `DATABASE_URL`. */
export function createTestDatabaseUrl(): string {
    const url = new URL(getDevDatabaseUrl());
    url.pathname = `/miette_test_${randomBytes(6).toString('hex')}`;
    return url.href;
}

/** Runs `sql`, in which `??` stands for the database's name, on a connection that has selected no database. */
async function runDatabaseStatement(databaseUrl: string, sql: string): Promise<void> {
    const serverUrl = new URL(databaseUrl);
    const databaseName = serverUrl.pathname.slice(1);
    serverUrl.pathname = '/';
    try {
        const connection = await createConnection({uri: serverUrl.href, connectTimeout: CONNECT_TIMEOUT_MS});
        await connection.query(sql, [databaseName]).finally(() => connection.end());
    } catch (error) {
        throw createConnectionError(databaseUrl, error);
    }
}

export function createDatabase(databaseUrl: string): Promise<void> {
    return runDatabaseStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
}

export function dropDatabase(databaseUrl: string): Promise<void> {
    return runDatabaseStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
