UPDATE "requests" SET "completed_early" = true WHERE "completed_at" < ("move_date"::timestamp AT TIME ZONE 'UTC') - interval '9 hours';--> statement-breakpoint
UPDATE "requests" SET "on_hold" = true, "lapses_at" = "lapses_at" - interval '24 hours' FROM "partners" WHERE "partners"."user_id" = "chosen_partner_id" AND "status" = 'matched' AND "verification" = 'suspended';
