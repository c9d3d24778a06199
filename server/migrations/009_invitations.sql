ALTER TABLE memberships
  -- The outcome of the latest invitation mail. Null for the owner.
  ADD COLUMN mail_status text CHECK (mail_status IN ('sending', 'sent', 'failed')),
  -- True from an activation by verified email until the member opens the project.
  ADD COLUMN is_awaiting_first_open boolean NOT NULL DEFAULT false;

-- Each mail has its own code, so that sending an invitation again leaves the earlier mail valid.
-- A code grants access only while its membership is pending.
CREATE TABLE invitation_codes (
  code_hash bytea PRIMARY KEY,
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invitation_codes (membership_id);
CREATE INDEX ON memberships (invite_email) WHERE status = 'pending';
