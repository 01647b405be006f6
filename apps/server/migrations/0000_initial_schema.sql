CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"record_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"kind" text NOT NULL,
	"target" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"ip" text,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "factor_resets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"completes_at" timestamp (3) with time zone NOT NULL,
	"warning_id" uuid NOT NULL,
	"is_approval_requested" boolean DEFAULT false NOT NULL,
	"approved_by" uuid,
	CONSTRAINT "factor_resets_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"code_hash" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"credential_public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"device_name" text NOT NULL,
	"encrypted_private_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "pending_sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"second_factor_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"second_email" text,
	"display_name" text NOT NULL,
	"mfa_enrolled" boolean DEFAULT false NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"push_token" text,
	"public_key" text,
	"encrypted_private_key" text,
	"recovery_secret_hash" text,
	"recovery_key_created_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_due_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "store_notifications" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_transactions" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"original_transaction_id" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"grace_expires_at" timestamp (3) with time zone,
	"is_revoked" boolean NOT NULL,
	"is_upgraded" boolean NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"store_product_id" text,
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"trial_ends_at" timestamp (3) with time zone,
	"is_trial_warning_sent" boolean DEFAULT false NOT NULL,
	"granted_plan" text,
	"grant_ends_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deleted_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"record_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"record_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "documents_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"content" "bytea" NOT NULL,
	"category" text NOT NULL,
	"section_key" text,
	"expires_on" date,
	"is_photo" boolean NOT NULL,
	"file_key" uuid,
	"preview_file_key" uuid,
	"thumbnail_file_key" uuid,
	"size_bytes" integer NOT NULL,
	"mime" text NOT NULL,
	"scan_state" text NOT NULL,
	"rejection_reason" text,
	"next_scan_at" timestamp (3) with time zone NOT NULL,
	"uploaded_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_rejected_has_no_file" CHECK ((scan_state = 'rejected') = (file_key is null))
);
--> statement-breakpoint
CREATE TABLE "stored_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"document_id" uuid,
	"content" "bytea" NOT NULL,
	"size_bytes" integer DEFAULT 0 NOT NULL,
	"reserved_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "drill_reminders" (
	"record_id" uuid PRIMARY KEY NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"opened_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"confirmed_items" integer DEFAULT 0 NOT NULL,
	"found_items" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "letter_archives" (
	"id" uuid PRIMARY KEY NOT NULL,
	"record_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_prompts" (
	"record_id" uuid PRIMARY KEY NOT NULL,
	"prompted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sheet_prints" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"printed_at" timestamp (3) with time zone NOT NULL,
	"checked_revision" integer
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	"next_due_at" timestamp (3) with time zone,
	"missed_count" integer DEFAULT 0 NOT NULL,
	"paused_until" timestamp (3) with time zone,
	"next_reminder_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "emergency_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "emergency_requests_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	"warning_id" uuid,
	"warned_at" timestamp (3) with time zone,
	"owner_notified_at" timestamp (3) with time zone,
	"decide_by" timestamp (3) with time zone NOT NULL,
	"extension_count" integer DEFAULT 0 NOT NULL,
	"next_evaluation_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "handoff_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"trigger" text NOT NULL,
	"release_at" timestamp (3) with time zone,
	"is_advance_notice_sent" boolean DEFAULT false NOT NULL,
	"interval_days" integer,
	"grace_days" integer,
	"is_denied_by_default" boolean DEFAULT false NOT NULL,
	"state" text NOT NULL,
	"released_at" timestamp (3) with time zone,
	"warning_id" uuid,
	"warned_at" timestamp (3) with time zone,
	"owner_notified_at" timestamp (3) with time zone,
	"decide_by" timestamp (3) with time zone,
	"extension_count" integer DEFAULT 0 NOT NULL,
	"next_evaluation_at" timestamp (3) with time zone,
	CONSTRAINT "handoff_rules_memberId_trigger_unique" UNIQUE("member_id","trigger"),
	CONSTRAINT "scheduled_rule_has_date" CHECK (("trigger" = 'scheduled') = (release_at IS NOT NULL)),
	CONSTRAINT "check_in_rule_has_period" CHECK (("trigger" = 'missed_checkin') = coalesce(interval_days > 0 AND grace_days >= 0, false))
);
--> statement-breakpoint
CREATE TABLE "heartbeats" (
	"process_role" text PRIMARY KEY NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	"recovered_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ownership_transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"state" text NOT NULL,
	"warning_id" uuid,
	"warned_at" timestamp (3) with time zone,
	"owner_notified_at" timestamp (3) with time zone,
	"decide_by" timestamp (3) with time zone,
	"extension_count" integer DEFAULT 0 NOT NULL,
	"next_evaluation_at" timestamp (3) with time zone,
	CONSTRAINT "ownership_transfers_memberId_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "record_keys" (
	"record_id" uuid PRIMARY KEY NOT NULL,
	"key_version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wrapped_keys" (
	"record_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"wrapped_key" text,
	CONSTRAINT "wrapped_keys_record_id_user_id_pk" PRIMARY KEY("record_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"grants" text[] DEFAULT '{}' NOT NULL,
	"can_read_sensitive" boolean DEFAULT false NOT NULL,
	"state" text NOT NULL,
	"invited_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"confirmation_requested_at" timestamp (3) with time zone,
	"key_challenge_hash" text,
	"key_reminded_at" timestamp (3) with time zone,
	CONSTRAINT "members_active_has_user" CHECK ("members"."state" <> 'active' OR "members"."user_id" IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"email" text,
	"record_id" uuid,
	"category" text NOT NULL,
	"kind" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"digest_key" text,
	"digest_id" uuid,
	"acknowledged_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"email_settled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pending_emails" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pending_emails_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"notification_id" uuid NOT NULL,
	"address" text NOT NULL,
	"digest_id" uuid,
	"is_urgent" boolean NOT NULL,
	"is_fallback" boolean NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "pending_emails_digestId_unique" UNIQUE("digest_id")
);
--> statement-breakpoint
CREATE TABLE "allergies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"record_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "allergies_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "care_records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"photo_doc_id" uuid,
	"none_known_scopes" text[] DEFAULT '{}' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"record_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "contacts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "coverage" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"record_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coverage_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "medications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"record_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "medications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "protocols" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"record_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "protocols_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "safety_flags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"record_id" uuid NOT NULL,
	CONSTRAINT "safety_flags_recordId_unique" UNIQUE("record_id")
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"record_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "sections_recordId_key_unique" UNIQUE("record_id","key")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"record_id" uuid NOT NULL,
	"type" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"repeat" text NOT NULL,
	"linked_id" uuid,
	"scope" text,
	"is_sensitive" boolean DEFAULT false NOT NULL,
	"done" boolean NOT NULL,
	"content" "bytea" NOT NULL,
	"source_field" jsonb,
	"source_document_id" uuid,
	"next_notice_at" timestamp (3) with time zone,
	CONSTRAINT "reminders_sourceDocumentId_unique" UNIQUE("source_document_id"),
	CONSTRAINT "reminders_recordId_sourceField_unique" UNIQUE("record_id","source_field")
);
--> statement-breakpoint
CREATE TABLE "shift_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"plan_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shift_notes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_plan_assignments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"plan_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"checked_revision" integer,
	CONSTRAINT "staff_plan_assignments_planId_memberId_unique" UNIQUE("plan_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "staff_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"record_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"record_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	CONSTRAINT "idempotency_keys_record_id_key_pk" PRIMARY KEY("record_id","key")
);
--> statement-breakpoint
CREATE TABLE "item_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "item_versions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"record_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"item_id" uuid,
	"action" text NOT NULL,
	"author_id" uuid,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "record_copies" (
	"record_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"permissions_hash" text NOT NULL,
	"downloaded_at" timestamp (3) with time zone NOT NULL,
	"synced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "record_copies_record_id_user_id_pk" PRIMARY KEY("record_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "factor_resets" ADD CONSTRAINT "factor_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "factor_resets" ADD CONSTRAINT "factor_resets_approved_by_users_id_fk" FOREIGN KEY ("approved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_sign_ins" ADD CONSTRAINT "pending_sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_transactions" ADD CONSTRAINT "store_transactions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_documents" ADD CONSTRAINT "deleted_documents_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_files" ADD CONSTRAINT "stored_files_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drill_reminders" ADD CONSTRAINT "drill_reminders_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drills" ADD CONSTRAINT "drills_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drills" ADD CONSTRAINT "drills_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letter_archives" ADD CONSTRAINT "letter_archives_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_prompts" ADD CONSTRAINT "review_prompts_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_prints" ADD CONSTRAINT "sheet_prints_id_care_records_id_fk" FOREIGN KEY ("id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_requests" ADD CONSTRAINT "emergency_requests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_requests" ADD CONSTRAINT "emergency_requests_warning_id_notifications_id_fk" FOREIGN KEY ("warning_id") REFERENCES "public"."notifications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handoff_rules" ADD CONSTRAINT "handoff_rules_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handoff_rules" ADD CONSTRAINT "handoff_rules_warning_id_notifications_id_fk" FOREIGN KEY ("warning_id") REFERENCES "public"."notifications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ownership_transfers" ADD CONSTRAINT "ownership_transfers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ownership_transfers" ADD CONSTRAINT "ownership_transfers_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ownership_transfers" ADD CONSTRAINT "ownership_transfers_warning_id_notifications_id_fk" FOREIGN KEY ("warning_id") REFERENCES "public"."notifications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_keys" ADD CONSTRAINT "record_keys_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wrapped_keys" ADD CONSTRAINT "wrapped_keys_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wrapped_keys" ADD CONSTRAINT "wrapped_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_emails" ADD CONSTRAINT "pending_emails_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allergies" ADD CONSTRAINT "allergies_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allergies" ADD CONSTRAINT "allergies_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_records" ADD CONSTRAINT "care_records_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_records" ADD CONSTRAINT "care_records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coverage" ADD CONSTRAINT "coverage_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coverage" ADD CONSTRAINT "coverage_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "protocols" ADD CONSTRAINT "protocols_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "protocols" ADD CONSTRAINT "protocols_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_flags" ADD CONSTRAINT "safety_flags_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_flags" ADD CONSTRAINT "safety_flags_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_source_document_id_documents_id_fk" FOREIGN KEY ("source_document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_notes" ADD CONSTRAINT "shift_notes_plan_id_staff_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."staff_plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_plan_assignments" ADD CONSTRAINT "staff_plan_assignments_plan_id_staff_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."staff_plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_plan_assignments" ADD CONSTRAINT "staff_plan_assignments_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_plans" ADD CONSTRAINT "staff_plans_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_versions" ADD CONSTRAINT "item_versions_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_versions" ADD CONSTRAINT "item_versions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_copies" ADD CONSTRAINT "record_copies_record_id_care_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."care_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_copies" ADD CONSTRAINT "record_copies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_events_record_id_at_sequence_index" ON "audit_events" USING btree ("record_id","at","sequence");--> statement-breakpoint
CREATE INDEX "audit_events_record_id_kind_at_sequence_index" ON "audit_events" USING btree ("record_id","kind","at","sequence");--> statement-breakpoint
CREATE INDEX "audit_events_record_id_actor_id_at_sequence_index" ON "audit_events" USING btree ("record_id","actor_id","at","sequence");--> statement-breakpoint
CREATE INDEX "audit_events_record_id_actor_id_kind_at_sequence_index" ON "audit_events" USING btree ("record_id","actor_id","kind","at","sequence");--> statement-breakpoint
CREATE INDEX "one_time_codes_email_purpose_index" ON "one_time_codes" USING btree ("email","purpose");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "store_transactions_owner_id_index" ON "store_transactions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "store_transactions_original_transaction_id_index" ON "store_transactions" USING btree ("original_transaction_id");--> statement-breakpoint
CREATE INDEX "subscriptions_expires_at_index" ON "subscriptions" USING btree ("expires_at") WHERE "subscriptions"."status" <> 'lapsed';--> statement-breakpoint
CREATE INDEX "deleted_documents_record_id_index" ON "deleted_documents" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "documents_record_id_index" ON "documents" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "documents_next_scan_at_index" ON "documents" USING btree ("next_scan_at") WHERE scan_state = 'pending';--> statement-breakpoint
CREATE INDEX "stored_files_document_id_index" ON "stored_files" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "drills_record_id_index" ON "drills" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "letter_archives_record_id_index" ON "letter_archives" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "check_ins_next_reminder_at_index" ON "check_ins" USING btree ("next_reminder_at");--> statement-breakpoint
CREATE INDEX "emergency_requests_member_id_sequence_index" ON "emergency_requests" USING btree ("member_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_request_per_member" ON "emergency_requests" USING btree ("member_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "emergency_requests_next_evaluation_at_index" ON "emergency_requests" USING btree ("next_evaluation_at") WHERE next_evaluation_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "emergency_requests_warning_id_index" ON "emergency_requests" USING btree ("warning_id") WHERE warning_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "emergency_requests_owner_notified_at_index" ON "emergency_requests" USING btree ("owner_notified_at") WHERE owner_notified_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "handoff_rules_next_evaluation_at_index" ON "handoff_rules" USING btree ("next_evaluation_at") WHERE next_evaluation_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "handoff_rules_warning_id_index" ON "handoff_rules" USING btree ("warning_id") WHERE warning_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "handoff_rules_owner_notified_at_index" ON "handoff_rules" USING btree ("owner_notified_at") WHERE owner_notified_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "ownership_transfers_record_id_index" ON "ownership_transfers" USING btree ("record_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_claim_per_record" ON "ownership_transfers" USING btree ("record_id") WHERE state = 'claimed';--> statement-breakpoint
CREATE INDEX "ownership_transfers_next_evaluation_at_index" ON "ownership_transfers" USING btree ("next_evaluation_at") WHERE next_evaluation_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "ownership_transfers_warning_id_index" ON "ownership_transfers" USING btree ("warning_id") WHERE warning_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "ownership_transfers_owner_notified_at_index" ON "ownership_transfers" USING btree ("owner_notified_at") WHERE owner_notified_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "wrapped_keys_user_id_index" ON "wrapped_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "members_record_id_index" ON "members" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "members_ends_at_index" ON "members" USING btree ("ends_at") WHERE "members"."state" <> 'revoked';--> statement-breakpoint
CREATE UNIQUE INDEX "members_email_record_id_index" ON "members" USING btree ("email","record_id") WHERE "members"."state" <> 'revoked';--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_record_id_index" ON "notifications" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_index" ON "notifications" USING btree ("user_id") WHERE read_at IS NULL;--> statement-breakpoint
CREATE INDEX "notifications_digest_key_created_at_index" ON "notifications" USING btree ("digest_key","created_at") WHERE digest_key IS NOT NULL;--> statement-breakpoint
CREATE INDEX "notifications_digest_id_index" ON "notifications" USING btree ("digest_id") WHERE digest_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "pending_emails_is_urgent_due_at_id_index" ON "pending_emails" USING btree ("is_urgent" DESC NULLS FIRST,"due_at","id");--> statement-breakpoint
CREATE INDEX "pending_emails_notification_id_index" ON "pending_emails" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "allergies_record_id_index" ON "allergies" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "care_records_owner_id_index" ON "care_records" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "contacts_record_id_index" ON "contacts" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "coverage_record_id_index" ON "coverage" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "medications_record_id_index" ON "medications" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "protocols_record_id_index" ON "protocols" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "reminders_linked_id_index" ON "reminders" USING btree ("linked_id");--> statement-breakpoint
CREATE INDEX "reminders_next_notice_at_index" ON "reminders" USING btree ("next_notice_at");--> statement-breakpoint
CREATE INDEX "shift_notes_plan_id_sequence_index" ON "shift_notes" USING btree ("plan_id","sequence");--> statement-breakpoint
CREATE INDEX "staff_plan_assignments_member_id_index" ON "staff_plan_assignments" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "staff_plans_record_id_index" ON "staff_plans" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "item_versions_record_id_scope_sequence_index" ON "item_versions" USING btree ("record_id","scope","sequence");--> statement-breakpoint
CREATE INDEX "item_versions_author_id_index" ON "item_versions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "record_copies_user_id_index" ON "record_copies" USING btree ("user_id");