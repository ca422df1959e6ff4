export const safeRetries = `
ALTER TABLE children ADD "rulesRevision" bigint NOT NULL DEFAULT 0;
`;
