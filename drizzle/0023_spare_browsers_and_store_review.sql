CREATE TABLE `reviewer_codes` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`code_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `reviewer_codes_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `reviewer_punches` (
	`session_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`type` varchar(40) NOT NULL,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `reviewer_punches_session_id_id_pk` PRIMARY KEY(`session_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `reviewer_sessions` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`code_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`token_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `reviewer_sessions_id` PRIMARY KEY(`id`),
	CONSTRAINT `reviewer_sessions_by_token` UNIQUE(`token_hash`)
);
--> statement-breakpoint
ALTER TABLE `devices` ADD `outside_limit` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `reviewer_punches` ADD CONSTRAINT `reviewer_punches_session_id_reviewer_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `reviewer_sessions`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reviewer_sessions` ADD CONSTRAINT `reviewer_sessions_code_id_reviewer_codes_id_fk` FOREIGN KEY (`code_id`) REFERENCES `reviewer_codes`(`id`) ON DELETE cascade ON UPDATE no action;