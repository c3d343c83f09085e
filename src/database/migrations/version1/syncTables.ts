export const CREATE_SYNC_TABLES = `
CREATE TABLE pending_changes (
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  change_id TEXT NOT NULL,
  PRIMARY KEY (record_type, record_id)
);

CREATE TABLE quarantined_records (
  record_name TEXT PRIMARY KEY NOT NULL,
  payload TEXT NOT NULL,
  pending INTEGER NOT NULL
);

CREATE TABLE sync_state (
  account_id TEXT,
  cursor TEXT
);
INSERT INTO sync_state VALUES (NULL, NULL);
`;
