import type {EntitySchemaColumnOptions} from 'typeorm';

// These options only map values. The migrations declare lengths, collations, keys and indexes.
export const STRING: EntitySchemaColumnOptions = {type: 'varchar'};
export const INTEGER: EntitySchemaColumnOptions = {type: 'int'};
export const DOUBLE: EntitySchemaColumnOptions = {type: 'double'};
export const BOOLEAN: EntitySchemaColumnOptions = {type: 'boolean'};
export const BINARY: EntitySchemaColumnOptions = {type: 'blob'};
export const DATE: EntitySchemaColumnOptions = {type: 'date'};
export const DATETIME: EntitySchemaColumnOptions = {type: 'datetime', precision: 3};
export const JSON_VALUE: EntitySchemaColumnOptions = {type: 'json'};
export const PRIMARY_STRING: EntitySchemaColumnOptions = {...STRING, primary: true};
export const PRIMARY_DATE: EntitySchemaColumnOptions = {...DATE, primary: true};

export function allowNull(column: EntitySchemaColumnOptions): EntitySchemaColumnOptions {
    return {...column, nullable: true};
}
