const METADATA_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  change_id TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  unknown_fields TEXT`;

const UPDATE_RECEIVED_AMOUNT = `
  UPDATE sessions SET received_amount = (
    SELECT coalesce(sum(amount), 0) FROM payments
    WHERE session_id = sessions.id AND deleted = 0
  )`;

/** The tables have no foreign keys, because synced records arrive in any order. */
export const CREATE_RECORD_TABLES = `
CREATE TABLE clients (${METADATA_COLUMNS},
  name TEXT NOT NULL,
  phone TEXT,
  email TEXT,
  location TEXT,
  notes TEXT,
  contact_ref TEXT,
  secondary_contact TEXT,
  search_text TEXT NOT NULL
);
CREATE INDEX clients_by_search_text ON clients (search_text, name, id);
CREATE INDEX deleted_clients ON clients (id) WHERE deleted = 1;

CREATE TABLE session_types (${METADATA_COLUMNS},
  name TEXT NOT NULL,
  color_hex TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  default_duration_min INTEGER NOT NULL,
  replacement_type_id TEXT,
  search_text TEXT NOT NULL
);

CREATE TABLE sessions (${METADATA_COLUMNS},
  client_id TEXT NOT NULL,
  type_id TEXT NOT NULL,
  title TEXT NOT NULL,
  start INTEGER NOT NULL,
  duration_min INTEGER NOT NULL CHECK (duration_min BETWEEN 15 AND 1440),
  location TEXT,
  total_price INTEGER NOT NULL,
  deposit_amount INTEGER NOT NULL,
  notes TEXT,
  status TEXT NOT NULL,
  reminders TEXT NOT NULL,
  search_text TEXT NOT NULL,
  received_amount INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX sessions_by_start
  ON sessions (start, id, duration_min, status, client_id, type_id, search_text) WHERE deleted = 0;
CREATE INDEX sessions_by_client ON sessions (client_id, start) WHERE deleted = 0;
CREATE INDEX sessions_with_balance
  ON sessions (start + duration_min * 60000, id, total_price, received_amount)
  WHERE deleted = 0 AND status <> 'cancelled' AND received_amount < total_price;

CREATE TABLE payments (${METADATA_COLUMNS},
  session_id TEXT NOT NULL,
  amount INTEGER NOT NULL,
  kind TEXT NOT NULL,
  paid_on TEXT NOT NULL,
  method TEXT,
  note TEXT
);
CREATE INDEX payments_by_session ON payments (session_id) WHERE deleted = 0;
CREATE INDEX payments_by_date ON payments (paid_on) WHERE deleted = 0;
CREATE INDEX payments_by_creation ON payments (created_at) WHERE deleted = 0;

CREATE TRIGGER sum_payments_after_session_insert AFTER INSERT ON sessions BEGIN
  ${UPDATE_RECEIVED_AMOUNT} WHERE id = NEW.id;
END;
CREATE TRIGGER sum_payments_after_payment_insert AFTER INSERT ON payments BEGIN
  ${UPDATE_RECEIVED_AMOUNT} WHERE id = NEW.session_id;
END;
CREATE TRIGGER sum_payments_after_payment_update AFTER UPDATE ON payments BEGIN
  ${UPDATE_RECEIVED_AMOUNT} WHERE id IN (OLD.session_id, NEW.session_id);
END;
`;
