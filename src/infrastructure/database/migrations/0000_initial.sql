CREATE TABLE `combinations` (
	`id` text PRIMARY KEY NOT NULL,
	`sort_index` integer,
	`name` text NOT NULL,
	`steps` text NOT NULL,
	`purpose` text NOT NULL,
	`how_to` text NOT NULL,
	`mistakes` text NOT NULL,
	`built_in` integer NOT NULL,
	`is_pro` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fighting_styles` (
	`id` text PRIMARY KEY NOT NULL,
	`sort_index` integer,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`entries` text NOT NULL,
	`built_in` integer NOT NULL,
	`is_pro` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `level_progress` (
	`level` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`completed_at` text,
	`best_session_id` text,
	FOREIGN KEY (`best_session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `presets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`config` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `session_checkpoints` (
	`session_id` text PRIMARY KEY NOT NULL,
	`session` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`local_date` text NOT NULL,
	`rounds_completed` integer NOT NULL,
	`work_sec` integer NOT NULL,
	`callout_count` integer NOT NULL,
	`status` text NOT NULL,
	`effort` integer,
	`style_names` text NOT NULL,
	`config` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`local_date`,`work_sec`,`rounds_completed`,`callout_count`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `technique_groups` (
	`id` text PRIMARY KEY NOT NULL,
	`sort_index` integer,
	`name` text NOT NULL,
	`built_in` integer NOT NULL,
	`source_group_id` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `technique_names` (
	`group_id` text NOT NULL,
	`technique_id` text NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`group_id`, `technique_id`),
	FOREIGN KEY (`group_id`) REFERENCES `technique_groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`technique_id`) REFERENCES `techniques`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `techniques` (
	`id` text PRIMARY KEY NOT NULL,
	`sort_index` integer NOT NULL,
	`code` text NOT NULL,
	`category` text NOT NULL,
	`side` text NOT NULL,
	`thai_name` text,
	`purpose` text NOT NULL,
	`how_to` text NOT NULL,
	`mistakes` text NOT NULL,
	`pad_holder_tip` text NOT NULL,
	`is_pro` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unlocked_achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`unlocked_at` text NOT NULL
);
