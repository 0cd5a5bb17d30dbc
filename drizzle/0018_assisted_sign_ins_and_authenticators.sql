CREATE TABLE `sign_in_assists` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`email` varchar(190) character set utf8mb4 collate utf8mb4_bin,
	`helper_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`made_at` datetime(3) NOT NULL,
	`clearance` varchar(40) NOT NULL,
	CONSTRAINT `sign_in_assists_id` PRIMARY KEY(`id`),
	CONSTRAINT `sign_in_assists_by_employee` UNIQUE(`employee_id`,`email`)
);
--> statement-breakpoint
CREATE TABLE `authenticators` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`secret` longblob,
	`set_up_at` datetime(3),
	`offered_secret` longblob,
	`last_step` int NOT NULL DEFAULT 0,
	`wrong_tries` int NOT NULL DEFAULT 0,
	`paused_until` datetime(3),
	CONSTRAINT `authenticators_employee_id` PRIMARY KEY(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `recovery_codes` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`code_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `recovery_codes_employee_id_code_hash_pk` PRIMARY KEY(`employee_id`,`code_hash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_requirements` (
	`requirement` varchar(40) NOT NULL,
	CONSTRAINT `sign_in_requirements_requirement` PRIMARY KEY(`requirement`)
);
--> statement-breakpoint
ALTER TABLE `one_time_codes` ADD `assist_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `sessions` ADD `assist_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `sign_in_assists` ADD CONSTRAINT `sign_in_assists_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `authenticators` ADD CONSTRAINT `authenticators_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `recovery_codes` ADD CONSTRAINT `recovery_codes_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `one_time_codes` ADD CONSTRAINT `one_time_codes_assist_id_sign_in_assists_id_fk` FOREIGN KEY (`assist_id`) REFERENCES `sign_in_assists`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_assist_id_sign_in_assists_id_fk` FOREIGN KEY (`assist_id`) REFERENCES `sign_in_assists`(`id`) ON DELETE cascade ON UPDATE no action;