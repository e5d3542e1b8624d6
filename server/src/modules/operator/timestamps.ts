export function serializeCreatedAt<Row extends {createdAt: Date}>(
    row: Row,
): Omit<Row, 'createdAt'> & {createdAt: string} {
    return {...row, createdAt: row.createdAt.toISOString()};
}
