-- Up Migration
CREATE TABLE name_reports (
  name_key text NOT NULL,
  reason text NOT NULL,
  report_count integer NOT NULL DEFAULT 1,
  -- A date, not an instant, so that a row cannot be matched to a line of a proxy's access log.
  last_reported_on date NOT NULL DEFAULT current_date,
  PRIMARY KEY (name_key, reason)
);

-- Down Migration
DROP TABLE name_reports;
