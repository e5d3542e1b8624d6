import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {type Document, DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

/** Returns the absolute paths of all files under `directory`. */
export function listFiles(directory: string): string[] {
    return readdirSync(directory, {recursive: true, withFileTypes: true})
        .filter(entry => entry.isFile())
        .map(entry => path.join(entry.parentPath, entry.name));
}

export function parseFile<Result>(filePath: string, parseText: (text: string) => Result): Result {
    try {
        return parseText(readFileSync(filePath, 'utf8'));
    } catch (cause) {
        throw new Error(`Cannot parse ${filePath}`, {cause});
    }
}

export function parseXmlFile(filePath: string): Document {
    const parser = new DOMParser({onError: onWarningStopParsing});
    return parseFile(filePath, text => parser.parseFromString(text, 'text/xml'));
}
