CREATE TABLE "audit_entries" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamptz NOT NULL,
	"user_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"details" jsonb NOT NULL,
	CONSTRAINT "audit_entries_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "expenses" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"route_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"note" text NOT NULL,
	"at" timestamptz NOT NULL,
	"handed_over_at" timestamptz,
	"voided_at" timestamptz,
	CONSTRAINT "expenses_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "expenses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "handovers" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"route_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"collected_minor" bigint NOT NULL,
	"expenses_minor" bigint NOT NULL,
	"counted_minor" integer NOT NULL,
	"counted_by_id" uuid NOT NULL,
	"at" timestamptz NOT NULL,
	CONSTRAINT "handovers_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "handovers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "commission_rates" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid,
	"pct" double precision,
	"since" date NOT NULL,
	CONSTRAINT "commission_rates_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "commission_rates_companyId_driverId_since_unique" UNIQUE NULLS NOT DISTINCT("company_id","driver_id","since")
);
--> statement-breakpoint
ALTER TABLE "commission_rates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"name" text NOT NULL,
	"logo_id" uuid,
	"brand_color" text DEFAULT '#0F766E' NOT NULL,
	"time_zone" text DEFAULT 'Europe/Bucharest' NOT NULL,
	"language" text NOT NULL,
	"waybill_prefix" text NOT NULL,
	"service_minutes" integer DEFAULT 5 NOT NULL,
	"door_hours" jsonb DEFAULT '{"from":"07:00","to":"22:00"}'::jsonb,
	"phone" text,
	"reply_email" text,
	"confirmed_at" timestamptz,
	"deletion_requested_at" timestamptz,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "conflicts" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"route_id" uuid NOT NULL,
	"stop_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"action" text NOT NULL,
	"at" timestamptz NOT NULL,
	"resolved_at" timestamptz,
	CONSTRAINT "conflicts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "conflicts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "counters" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"name" text NOT NULL,
	"value" integer NOT NULL,
	CONSTRAINT "counters_company_id_name_pk" PRIMARY KEY("company_id","name")
);
--> statement-breakpoint
ALTER TABLE "counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "day_plans" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"status" text NOT NULL,
	"progress" double precision DEFAULT 0 NOT NULL,
	"request" jsonb NOT NULL,
	"route_ids" uuid[] NOT NULL,
	"entry_order" jsonb,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "day_plans_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "day_plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "directory" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"kind" text NOT NULL,
	"key_hash" text NOT NULL,
	CONSTRAINT "directory_kind_key_hash_pk" PRIMARY KEY("kind","key_hash")
);
--> statement-breakpoint
CREATE TABLE "fixes" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"at" timestamptz NOT NULL,
	CONSTRAINT "fixes_company_id_route_id_at_pk" PRIMARY KEY("company_id","route_id","at")
);
--> statement-breakpoint
ALTER TABLE "fixes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "positions" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"at" timestamptz NOT NULL,
	"checked_at" timestamptz,
	CONSTRAINT "positions_company_id_route_id_pk" PRIMARY KEY("company_id","route_id")
);
--> statement-breakpoint
ALTER TABLE "positions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "depots" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "depots_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "depots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vans" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"plate" text NOT NULL,
	"capacity_kg" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "vans_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "vans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "import_columns" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"header" text NOT NULL,
	"field" text,
	CONSTRAINT "import_columns_company_id_header_pk" PRIMARY KEY("company_id","header")
);
--> statement-breakpoint
ALTER TABLE "import_columns" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"route_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamptz NOT NULL,
	"received_at" timestamptz NOT NULL,
	CONSTRAINT "messages_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"arrival" bigint NOT NULL,
	CONSTRAINT "thread_reads_company_id_route_id_user_id_pk" PRIMARY KEY("company_id","route_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "thread_reads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"stop_id" uuid NOT NULL,
	"side" text NOT NULL,
	"channel" text NOT NULL,
	"event" text NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"reason" text,
	"receipt" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"due_at" timestamptz NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "notifications_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "notifications_once" UNIQUE("company_id","order_id","stop_id","event","side","channel")
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "opt_outs" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"stopped" boolean NOT NULL,
	"at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"phone" text NOT NULL,
	"language" text NOT NULL,
	"whatsapp_updates" boolean DEFAULT true NOT NULL,
	CONSTRAINT "contacts_company_id_phone_pk" PRIMARY KEY("company_id","phone")
);
--> statement-breakpoint
ALTER TABLE "contacts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_events" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_events_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"type" text NOT NULL,
	"at" timestamptz NOT NULL,
	"received_at" timestamptz NOT NULL,
	"user_id" uuid,
	"route_id" uuid,
	"stop_id" uuid,
	"data" jsonb NOT NULL,
	CONSTRAINT "order_events_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "order_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_tallies" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tab" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "order_tallies_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "order_tallies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_terms" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"block" integer NOT NULL,
	"term" text COLLATE "C" NOT NULL,
	"order_number" integer NOT NULL,
	CONSTRAINT "order_terms_company_id_block_term_order_number_pk" PRIMARY KEY("company_id","block","term","order_number")
);
--> statement-breakpoint
ALTER TABLE "order_terms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "orders" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"awb" text NOT NULL,
	"tracking_token" text NOT NULL,
	"sender" jsonb NOT NULL,
	"recipient" jsonb NOT NULL,
	"parcels" jsonb NOT NULL,
	"cod_minor" integer NOT NULL,
	"price_minor" integer NOT NULL,
	"tariff" jsonb,
	"credited" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"first_paid_at" timestamptz,
	"payer" text NOT NULL,
	"currency" text NOT NULL,
	"payment_method" text NOT NULL,
	"requested_pickup" jsonb,
	"requested_delivery" jsonb,
	"notes" text NOT NULL,
	"eta" timestamptz,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL,
	"updated_at" timestamptz NOT NULL,
	"status" text NOT NULL,
	"tab" text NOT NULL,
	"holder" jsonb NOT NULL,
	"returning" boolean NOT NULL,
	"attempts" integer NOT NULL,
	"ended_at" timestamptz,
	CONSTRAINT "orders_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "orders_companyId_awb_unique" UNIQUE("company_id","awb"),
	CONSTRAINT "orders_companyId_number_unique" UNIQUE("company_id","number"),
	CONSTRAINT "orders_companyId_trackingToken_unique" UNIQUE("company_id","tracking_token")
);
--> statement-breakpoint
ALTER TABLE "orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "partners" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"contact_phone" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "partners_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "partners" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payments" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"taken_by_id" uuid NOT NULL,
	"driver_id" uuid,
	"route_id" uuid,
	"stop_id" uuid,
	"paid_by" text NOT NULL,
	"carriage_minor" integer NOT NULL,
	"cod_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"method" text NOT NULL,
	"credit_carriage_minor" integer NOT NULL,
	"credit_cod_minor" integer NOT NULL,
	"credit_currency" text NOT NULL,
	"recorded_at" timestamptz NOT NULL,
	"received_at" timestamptz NOT NULL,
	"reverses_id" uuid,
	"note" text,
	"handed_over_at" timestamptz,
	"cleared_at" timestamptz,
	"paid_over_at" timestamptz,
	CONSTRAINT "payments_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "payments_companyId_reversesId_unique" UNIQUE("company_id","reverses_id")
);
--> statement-breakpoint
ALTER TABLE "payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"stop_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"taken_at" timestamptz NOT NULL,
	CONSTRAINT "photos_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "learned_pins" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"door" text NOT NULL,
	"area" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "learned_pins_company_id_door_area_pk" PRIMARY KEY("company_id","door","area")
);
--> statement-breakpoint
ALTER TABLE "learned_pins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "localities" (
	"country" text NOT NULL,
	"name" text NOT NULL,
	"keys" text[] NOT NULL,
	"county" text,
	"population" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "localities_country_name_lat_lon_pk" PRIMARY KEY("country","name","lat","lon")
);
--> statement-breakpoint
CREATE TABLE "place_imports" (
	"country" text PRIMARY KEY NOT NULL,
	"postcodes" integer NOT NULL,
	"localities" integer NOT NULL,
	"imported_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postcodes" (
	"country" text COLLATE "C" NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "postcodes_code_country_pk" PRIMARY KEY("code","country")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"tag" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"route_id" uuid,
	"order_id" uuid,
	"shown_in_sessions" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "pushes_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "pushes_companyId_tag_userId_unique" UNIQUE("company_id","tag","user_id")
);
--> statement-breakpoint
ALTER TABLE "pushes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "routes" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"driver_id" uuid,
	"former_driver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"van_id" uuid,
	"crew" integer NOT NULL,
	"depot" jsonb NOT NULL,
	"end" jsonb,
	"end_leg" jsonb,
	"end_travel" jsonb,
	"to_place" uuid[],
	"dragged" boolean DEFAULT false NOT NULL,
	"ordering" text NOT NULL,
	"start_at" timestamptz NOT NULL,
	"total_km" double precision NOT NULL,
	"total_min" integer NOT NULL,
	"stop_count" integer DEFAULT 0 NOT NULL,
	"open_stop_count" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamptz NOT NULL,
	"started_at" timestamptz,
	"finished_at" timestamptz,
	"closed_at" timestamptz,
	"discarded_at" timestamptz,
	CONSTRAINT "routes_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "routes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stops" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"route_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"side" text,
	"depot_id" uuid,
	"partner_id" uuid,
	"seq" integer NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"time_zone" text NOT NULL,
	"town" text,
	"country" text,
	"requested" jsonb,
	"weight_kg" double precision DEFAULT 0 NOT NULL,
	"travel" jsonb,
	"leg_km" double precision NOT NULL,
	"leg_min" integer NOT NULL,
	"leg" jsonb NOT NULL,
	"eta" timestamptz,
	"planned_eta" timestamptz,
	"problems" jsonb NOT NULL,
	"state" text NOT NULL,
	"arrived_at" timestamptz,
	"acted_at" timestamptz,
	"departed_at" timestamptz,
	"seen_leaving" boolean DEFAULT false NOT NULL,
	"dispatched" boolean DEFAULT false NOT NULL,
	"announced" boolean DEFAULT false NOT NULL,
	"fail_reason" text,
	"voided_at" timestamptz,
	CONSTRAINT "stops_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "stops" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "billing_terms" (
	"payee" text NOT NULL,
	"iban" text NOT NULL,
	"trial_days" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_requests" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"plan_name" text NOT NULL,
	"max_drivers" integer NOT NULL,
	"months" integer NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"billing" jsonb NOT NULL,
	"created_at" timestamptz NOT NULL,
	"paid_at" timestamptz,
	CONSTRAINT "payment_requests_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "payment_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "plans" (
	"name" text PRIMARY KEY NOT NULL,
	"max_drivers" integer NOT NULL,
	"monthly_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tariffs" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"from_country" text NOT NULL,
	"to_country" text NOT NULL,
	"currency" text NOT NULL,
	"per_kg_minor" integer NOT NULL,
	"minimum_minor" integer NOT NULL,
	CONSTRAINT "tariffs_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "tariffs_companyId_fromCountry_toCountry_currency_unique" UNIQUE("company_id","from_country","to_country","currency")
);
--> statement-breakpoint
ALTER TABLE "tariffs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"hits" integer NOT NULL,
	"expires_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamptz NOT NULL,
	CONSTRAINT "sessions_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"language" text NOT NULL,
	"password_hash" text,
	"push_token" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "subject_fk" FOREIGN KEY ("company_id","subject_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "driver_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "counted_by_fk" FOREIGN KEY ("company_id","counted_by_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_rates" ADD CONSTRAINT "commission_rates_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_rates" ADD CONSTRAINT "driver_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "stop_fk" FOREIGN KEY ("company_id","stop_id") REFERENCES "public"."stops"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "order_fk" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_plans" ADD CONSTRAINT "day_plans_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "directory" ADD CONSTRAINT "directory_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "driver_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "depots" ADD CONSTRAINT "depots_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vans" ADD CONSTRAINT "vans_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_columns" ADD CONSTRAINT "import_columns_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "from_user_fk" FOREIGN KEY ("company_id","from_user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "order_fk" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_fk" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_tallies" ADD CONSTRAINT "order_tallies_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_terms" ADD CONSTRAINT "order_terms_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partners" ADD CONSTRAINT "partners_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "order_fk" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "taken_by_fk" FOREIGN KEY ("company_id","taken_by_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "driver_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "stop_fk" FOREIGN KEY ("company_id","stop_id") REFERENCES "public"."stops"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "order_fk" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "stop_fk" FOREIGN KEY ("company_id","stop_id") REFERENCES "public"."stops"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learned_pins" ADD CONSTRAINT "learned_pins_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "driver_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "van_fk" FOREIGN KEY ("company_id","van_id") REFERENCES "public"."vans"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "route_fk" FOREIGN KEY ("company_id","route_id") REFERENCES "public"."routes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "order_fk" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "depot_fk" FOREIGN KEY ("company_id","depot_id") REFERENCES "public"."depots"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "partner_fk" FOREIGN KEY ("company_id","partner_id") REFERENCES "public"."partners"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_requests" ADD CONSTRAINT "payment_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_company_id_position_index" ON "audit_entries" USING btree ("company_id","position");--> statement-breakpoint
CREATE INDEX "expenses_company_id_route_id_index" ON "expenses" USING btree ("company_id","route_id");--> statement-breakpoint
CREATE INDEX "expenses_company_id_at_index" ON "expenses" USING btree ("company_id","at");--> statement-breakpoint
CREATE INDEX "expenses_awaiting_handover" ON "expenses" USING btree ("company_id") WHERE expenses.handed_over_at is null and expenses.voided_at is null;--> statement-breakpoint
CREATE INDEX "handovers_company_id_route_id_index" ON "handovers" USING btree ("company_id","route_id");--> statement-breakpoint
CREATE INDEX "conflicts_company_id_route_id_index" ON "conflicts" USING btree ("company_id","route_id") WHERE "conflicts"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "conflicts_company_id_stop_id_index" ON "conflicts" USING btree ("company_id","stop_id");--> statement-breakpoint
CREATE INDEX "conflicts_company_id_order_id_index" ON "conflicts" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "day_plans_company_id_status_index" ON "day_plans" USING btree ("company_id","status");--> statement-breakpoint
CREATE INDEX "directory_company_id_index" ON "directory" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "messages_company_id_route_id_arrival_index" ON "messages" USING btree ("company_id","route_id","arrival");--> statement-breakpoint
CREATE INDEX "messages_company_id_received_at_index" ON "messages" USING btree ("company_id","received_at");--> statement-breakpoint
CREATE INDEX "notifications_company_id_status_created_at_index" ON "notifications" USING btree ("company_id","status","created_at");--> statement-breakpoint
CREATE INDEX "order_events_company_id_order_id_index" ON "order_events" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "order_events_missing_pieces" ON "order_events" USING btree ("company_id","received_at") WHERE type = 'pieces_missing';--> statement-breakpoint
CREATE INDEX "orders_company_id_tab_number_index" ON "orders" USING btree ("company_id","tab","number");--> statement-breakpoint
CREATE INDEX "orders_company_id_status_ended_at_first_paid_at_id_index" ON "orders" USING btree ("company_id","status","ended_at","first_paid_at","id");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("company_id","created_at") WHERE "orders"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "orders_in_debt" ON "orders" USING btree ("company_id","created_at","id") WHERE case
  when payment_method <> 'free' and (status in ('delivered', 'returned')
    or payer = 'sender' and tab not in ('pickup', 'cancelled'))
  then greatest(0, price_minor - coalesce((credited -> currency ->> 'carriage')::bigint, 0))
  else 0 end + case
  when status = 'delivered'
  then greatest(0, cod_minor - coalesce((credited -> currency ->> 'cod')::bigint, 0))
  else 0 end > 0;--> statement-breakpoint
CREATE INDEX "payments_company_id_order_id_index" ON "payments" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "payments_company_id_route_id_index" ON "payments" USING btree ("company_id","route_id");--> statement-breakpoint
CREATE INDEX "payments_company_id_stop_id_index" ON "payments" USING btree ("company_id","stop_id");--> statement-breakpoint
CREATE INDEX "payments_company_id_recorded_at_id_index" ON "payments" USING btree ("company_id","recorded_at","id");--> statement-breakpoint
CREATE INDEX "payments_with_driver" ON "payments" USING btree ("company_id","route_id") WHERE payments.method = 'cash' and payments.driver_id is not null and payments.handed_over_at is null;--> statement-breakpoint
CREATE INDEX "payments_awaiting_bank" ON "payments" USING btree ("company_id","recorded_at","id") WHERE payments.method = 'transfer' and payments.cleared_at is null and payments.reverses_id is null;--> statement-breakpoint
CREATE INDEX "payments_awaiting_payout" ON "payments" USING btree ("company_id","order_id") WHERE payments.cod_minor <> 0 and payments.paid_over_at is null;--> statement-breakpoint
CREATE INDEX "photos_company_id_order_id_index" ON "photos" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "photos_company_id_stop_id_index" ON "photos" USING btree ("company_id","stop_id");--> statement-breakpoint
CREATE INDEX "pushes_company_id_user_id_created_at_index" ON "pushes" USING btree ("company_id","user_id","created_at");--> statement-breakpoint
CREATE INDEX "routes_company_id_number_index" ON "routes" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "routes_company_id_started_at_index" ON "routes" USING btree ("company_id","started_at");--> statement-breakpoint
CREATE INDEX "routes_company_id_status_number_index" ON "routes" USING btree ("company_id","status","number");--> statement-breakpoint
CREATE INDEX "stops_company_id_route_id_index" ON "stops" USING btree ("company_id","route_id");--> statement-breakpoint
CREATE INDEX "stops_company_id_order_id_index" ON "stops" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "throttles_expires_at_index" ON "throttles" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_company_id_user_id_index" ON "sessions" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE POLICY "own_company" ON "audit_entries" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "expenses" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "handovers" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "commission_rates" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "companies" AS PERMISSIVE FOR ALL TO public USING (id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "conflicts" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "counters" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "day_plans" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "fixes" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "positions" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "depots" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "vans" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "import_columns" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "messages" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "thread_reads" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "notifications" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "contacts" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "order_events" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "order_tallies" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "order_terms" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "orders" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "partners" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "payments" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "photos" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "learned_pins" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "pushes" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "routes" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "stops" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "payment_requests" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "tariffs" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "sessions" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "users" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);