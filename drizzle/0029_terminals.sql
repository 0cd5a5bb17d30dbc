CREATE TABLE `terminal_callers` (
	`slot` int NOT NULL,
	`serial` varchar(40) NOT NULL,
	`last_heard_at` datetime(3) NOT NULL,
	CONSTRAINT `terminal_callers_slot` PRIMARY KEY(`slot`)
);
--> statement-breakpoint
CREATE TABLE `terminal_commands` (
	`id` int AUTO_INCREMENT NOT NULL,
	`terminal_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`start` date,
	`end` date,
	`status` varchar(40) NOT NULL,
	`spelling` int NOT NULL DEFAULT 0,
	`sendings` int NOT NULL DEFAULT 0,
	`changed_at` datetime(3) NOT NULL,
	CONSTRAINT `terminal_commands_id` PRIMARY KEY(`id`),
	CONSTRAINT `terminal_commands_kind` UNIQUE(`terminal_id`,`kind`)
);
--> statement-breakpoint
CREATE TABLE `terminal_taps` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`terminal_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`terminal_no` varchar(20) NOT NULL,
	`stamped_at` datetime(3) NOT NULL,
	`pressed` varchar(40),
	`received_at` datetime(3) NOT NULL,
	`proven` boolean NOT NULL DEFAULT false,
	`corrected_at` datetime(3),
	`date` date NOT NULL,
	`status` varchar(40) NOT NULL,
	`hold` varchar(40),
	`employee_id` char(36) character set ascii collate ascii_bin,
	`at` datetime(3),
	`undo_id` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `terminal_taps_id` PRIMARY KEY(`id`),
	CONSTRAINT `terminal_taps_once` UNIQUE(`terminal_id`,`stamped_at`,`terminal_no`)
);
--> statement-breakpoint
CREATE TABLE `terminal_users` (
	`terminal_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`terminal_no` varchar(20) NOT NULL,
	`name` varchar(60),
	`ignored` boolean NOT NULL DEFAULT false,
	CONSTRAINT `terminal_users_terminal_id_terminal_no_pk` PRIMARY KEY(`terminal_id`,`terminal_no`)
);
--> statement-breakpoint
CREATE TABLE `terminals` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`office_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(60) NOT NULL,
	`serial` varchar(40) NOT NULL,
	`secret_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin,
	`uses_secret` boolean NOT NULL DEFAULT false,
	`approved_at` datetime(3) NOT NULL,
	`is_access_control` boolean NOT NULL DEFAULT false,
	`firmware` varchar(60),
	`tap_stamp` varchar(20),
	`user_stamp` varchar(20),
	`last_heard_at` datetime(3),
	`online_since` datetime(3),
	`caught_up_at` datetime(3),
	`clock_ahead_min` int,
	`clock_read_at` datetime(3),
	`unreadable_lines` int NOT NULL DEFAULT 0,
	`unreadable_at` datetime(3),
	CONSTRAINT `terminals_id` PRIMARY KEY(`id`),
	CONSTRAINT `terminals_serial` UNIQUE(`serial`),
	CONSTRAINT `terminals_secret` UNIQUE(`secret_hash`)
);
--> statement-breakpoint
ALTER TABLE `terminal_commands` ADD CONSTRAINT `terminal_commands_terminal_id_terminals_id_fk` FOREIGN KEY (`terminal_id`) REFERENCES `terminals`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `terminal_taps` ADD CONSTRAINT `terminal_taps_terminal_id_terminals_id_fk` FOREIGN KEY (`terminal_id`) REFERENCES `terminals`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `terminal_taps` ADD CONSTRAINT `terminal_taps_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `terminal_users` ADD CONSTRAINT `terminal_users_terminal_id_terminals_id_fk` FOREIGN KEY (`terminal_id`) REFERENCES `terminals`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `terminals` ADD CONSTRAINT `terminals_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `terminal_taps_by_status` ON `terminal_taps` (`status`,`terminal_id`,`date`);--> statement-breakpoint
CREATE INDEX `terminal_taps_by_employee` ON `terminal_taps` (`employee_id`,`at`);