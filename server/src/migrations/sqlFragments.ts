// Applied migrations use these values: never change one.

export const UUID = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';

/** The default collations ignore case and accents, so that `josé@` would match `jose@`. */
export const BINARY_COLLATION = 'COLLATE utf8mb4_bin';

export const TABLE_OPTIONS = 'ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci';
