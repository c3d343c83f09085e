const INCREMENT_REVISION = 'UPDATE device_events SET revision = revision + 1 WHERE session_id';

/** Tables that belong to one device and are never synced. */
export const CREATE_DEVICE_TABLES = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
);

CREATE TABLE device_events (
  session_id TEXT PRIMARY KEY NOT NULL,
  enabled INTEGER NOT NULL,
  create_if_missing INTEGER NOT NULL,
  device_event_id TEXT,
  written_details TEXT,
  revision INTEGER NOT NULL DEFAULT 1,
  applied_revision INTEGER NOT NULL DEFAULT 0,
  reported_revision INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX stale_device_events ON device_events (session_id) WHERE applied_revision < revision;
CREATE INDEX device_events_by_event ON device_events (device_event_id);

CREATE TRIGGER revise_event_after_session_update AFTER UPDATE OF change_id ON sessions BEGIN
  ${INCREMENT_REVISION} = NEW.id;
END;
CREATE TRIGGER revise_events_after_client_insert AFTER INSERT ON clients BEGIN
  ${INCREMENT_REVISION} IN (SELECT id FROM sessions WHERE client_id = NEW.id AND deleted = 0);
END;
CREATE TRIGGER revise_events_after_client_rename AFTER UPDATE ON clients
WHEN NEW.name <> OLD.name BEGIN
  ${INCREMENT_REVISION} IN (SELECT id FROM sessions WHERE client_id = NEW.id AND deleted = 0);
END;
CREATE TRIGGER revise_events_after_type_rename AFTER UPDATE ON session_types
WHEN NEW.name <> OLD.name OR NEW.replacement_type_id IS NOT OLD.replacement_type_id BEGIN
  ${INCREMENT_REVISION} IN (
    SELECT id FROM sessions WHERE title = ''
    AND type_id IN (SELECT id FROM session_types WHERE NEW.id IN (id, replacement_type_id))
  );
END;
`;
