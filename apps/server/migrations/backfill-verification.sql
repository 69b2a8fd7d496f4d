-- A partner's current submissions are the newest, and the newest approved one.
update submissions set superseded = true
where exists (
  select from submissions as later
  where later.partner_id = submissions.partner_id and later.seq > submissions.seq
    and (submissions.status <> 'approved' or later.status = 'approved')
);
--> statement-breakpoint
update submissions set digests = coalesce((
  select jsonb_object_agg(document ->> 'kind', encode(sha256(uploads."full"), 'hex'))
  from jsonb_array_elements(application -> 'documents') as document
  join uploads on uploads.id = right(document ->> 'url', 36)::uuid
), '{}');
--> statement-breakpoint
update submissions set fingerprints =
  array['bizRegNo:' || (application ->> 'bizRegNo'), 'businessPhone:' || (application ->> 'businessPhone')]
  || array(select 'document:' || value from jsonb_each_text(digests));
--> statement-breakpoint
update submissions
set application = application
  || jsonb_build_object('vehicleType', vehicle_type, 'moveTypes', move_types, 'regions', regions)
from partners
where partners.user_id = submissions.partner_id and submissions.status = 'pending';
--> statement-breakpoint
-- The name in force at a step is the last approved one, or until then the last submitted one.
update verification_log set business_name = (
  select application ->> 'businessName'
  from verification_log as step join submissions on submissions.id = step.submission_id
  where step.partner_id = verification_log.partner_id and step.seq <= verification_log.seq
  order by step.event = 'approve' desc, step.seq desc
  limit 1
);
--> statement-breakpoint
update partners set remind_on = insured_until - 30 where insured_until is not null;
