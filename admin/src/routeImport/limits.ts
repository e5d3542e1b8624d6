export const MAX_ROUTE_FILE_BYTES = 10_000_000;
export const MAX_ROUTE_GAP_M = 200;
