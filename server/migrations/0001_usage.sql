CREATE TABLE "usage_records" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "usage_records_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"device_id" uuid NOT NULL,
	"user_id" uuid,
	"date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"idempotency_key" uuid,
	"request_hash" text,
	"repeat_count" smallint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "usage_records" ADD CONSTRAINT "usage_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "usage_records_device_index" ON "usage_records" USING btree ("device_id","date");--> statement-breakpoint
CREATE INDEX "usage_records_user_index" ON "usage_records" USING btree ("user_id","date") WHERE "usage_records"."user_id" is not null;