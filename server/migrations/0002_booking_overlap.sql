-- A unique key on court and start would accept 18:00-19:30 beside 19:00-20:00, which a club
-- offers in turn when it changes its slot length.
ALTER TABLE bookings ADD CONSTRAINT bookings_no_overlap
  EXCLUDE USING gist (court_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (status = 'confirmed');
