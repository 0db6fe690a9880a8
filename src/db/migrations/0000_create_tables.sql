CREATE TABLE `exercise_prefs` (
	`exercise_id` text PRIMARY KEY NOT NULL,
	`favourite` integer DEFAULT false NOT NULL,
	`blocked` integer DEFAULT false NOT NULL,
	`favourited_at` integer,
	`blocked_at` integer
);
--> statement-breakpoint
CREATE TABLE `menu_items` (
	`id` text PRIMARY KEY NOT NULL,
	`menu_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`seconds` integer NOT NULL,
	`rest_seconds` integer NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`menu_id`) REFERENCES `menus`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `menu_items_menu_position_index` ON `menu_items` (`menu_id`,`position`);--> statement-breakpoint
CREATE TABLE `menus` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`position` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `menus_name_key_unique` ON `menus` (`name_key`);--> statement-breakpoint
CREATE INDEX `menus_position_index` ON `menus` (`position`);--> statement-breakpoint
CREATE TABLE `pending_entries` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text NOT NULL,
	`title` text NOT NULL,
	`started_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`completed_seconds` integer NOT NULL,
	`finished` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_started_at_index` ON `sessions` (`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_local_date_index` ON `sessions` (`local_date`);--> statement-breakpoint
CREATE INDEX `sessions_source_index` ON `sessions` (`source_type`,`source_id`,`started_at`);--> statement-breakpoint
CREATE TABLE `video_cache_entries` (
	`video_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`local_uri` text,
	`updated_at` integer NOT NULL
);
