/**
 * Fixed ids prevent duplicates on a second device. `updated_at` 0 with an empty `change_id` is
 * the oldest possible version, so any edit from any device wins over a freshly seeded row.
 */
export const SEED_SESSION_TYPES = `
INSERT INTO session_types
  (id, name, search_text, color_hex, sort_order, default_duration_min,
   created_at, updated_at, change_id, deleted)
VALUES
  ('type-wedding', 'Wedding', 'wedding', '#FF82B2', 0, 480, 0, 0, '', 0),
  ('type-family', 'Family', 'family', '#52C7F2', 1024, 60, 0, 0, '', 0),
  ('type-engagement', 'Engagement', 'engagement', '#B39BFF', 2048, 120, 0, 0, '', 0),
  ('type-other', 'Other', 'other', '#C6D663', 3072, 60, 0, 0, '', 0);
`;
