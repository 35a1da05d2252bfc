CREATE TABLE "alerts" (
	"post_key" integer NOT NULL,
	"rule_key" integer NOT NULL,
	"device_key" integer NOT NULL,
	"board_key" smallint NOT NULL,
	"delivered" boolean DEFAULT false NOT NULL,
	CONSTRAINT "alerts_post_key_rule_key_pk" PRIMARY KEY("post_key","rule_key")
);
--> statement-breakpoint
CREATE TABLE "boards" (
	"key" smallint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "boards_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 32767 START WITH 1 CACHE 1),
	"id" text NOT NULL,
	"watched" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone,
	"swept_at" timestamp with time zone,
	"sweep_page" smallint,
	"sweep_end_id" text,
	"last_page" smallint,
	"turn" integer DEFAULT 0 NOT NULL,
	"leased_until" timestamp with time zone,
	CONSTRAINT "boards_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "community_requests" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "community_requests_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"host" text NOT NULL,
	"site_name" text NOT NULL,
	"board_address" text NOT NULL,
	"requested_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" uuid NOT NULL,
	"secret_hash" text NOT NULL,
	"push_token" text,
	"seen_on" date NOT NULL,
	CONSTRAINT "devices_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "first_pages" (
	"board_id" text PRIMARY KEY NOT NULL,
	"body" text NOT NULL,
	"checked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"post_key" integer NOT NULL,
	"board_key" smallint NOT NULL,
	"title" text NOT NULL,
	"title_cut" boolean NOT NULL,
	"folded_title" text NOT NULL,
	"url" text NOT NULL,
	"author" text NOT NULL,
	"upvotes" integer NOT NULL,
	"comments" integer NOT NULL,
	"thumbnail_url" text,
	"adult" boolean NOT NULL,
	"ended" boolean NOT NULL,
	"spoiler" boolean NOT NULL,
	"judged" boolean NOT NULL,
	CONSTRAINT "listings_post_key_board_key_pk" PRIMARY KEY("post_key","board_key")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "posts_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" text NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	"time_precision" text NOT NULL,
	"settled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "posts_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "rule_terms" (
	"rule_key" integer NOT NULL,
	"device_key" integer NOT NULL,
	"min_upvotes" integer NOT NULL,
	"min_comments" integer NOT NULL,
	"adult_filter" boolean NOT NULL,
	"board_keys" smallint[] NOT NULL,
	"anchor" text COLLATE "C" NOT NULL,
	"phrase" text,
	"exclude_patterns" text[]
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "rules_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"device_key" integer NOT NULL,
	"id" text NOT NULL,
	"body" jsonb,
	"removed_at" timestamp with time zone,
	CONSTRAINT "rules_by_device" UNIQUE("device_key","id")
);
--> statement-breakpoint
CREATE TABLE "test_alerts" (
	"device_key" integer NOT NULL,
	"token" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "test_alerts_device_key_token_pk" PRIMARY KEY("device_key","token")
);
--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_post_key_posts_key_fk" FOREIGN KEY ("post_key") REFERENCES "public"."posts"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rule_terms" ADD CONSTRAINT "rule_terms_rule_key_rules_key_fk" FOREIGN KEY ("rule_key") REFERENCES "public"."rules"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_alerts" ADD CONSTRAINT "test_alerts_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_by_device" ON "alerts" USING btree ("device_key","delivered");--> statement-breakpoint
CREATE INDEX "devices_by_day" ON "devices" USING btree ("seen_on");--> statement-breakpoint
CREATE INDEX "posts_by_time" ON "posts" USING btree ("posted_at");--> statement-breakpoint
CREATE INDEX "rule_terms_by_anchor" ON "rule_terms" USING btree ("anchor","min_upvotes","min_comments","rule_key","device_key","adult_filter","board_keys","phrase","exclude_patterns");--> statement-breakpoint
CREATE INDEX "rule_terms_by_rule" ON "rule_terms" USING btree ("rule_key");--> statement-breakpoint
CREATE INDEX "rules_removed" ON "rules" USING btree ("removed_at") WHERE removed_at is not null;