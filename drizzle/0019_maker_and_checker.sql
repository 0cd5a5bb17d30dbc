CREATE TABLE `checked_accounts` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_method` varchar(40) NOT NULL,
	`bank_account` longblob,
	CONSTRAINT `checked_accounts_employee_id` PRIMARY KEY(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `maker_checker` (
	`id` int NOT NULL,
	CONSTRAINT `maker_checker_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `pay_changes` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`change` longblob NOT NULL,
	`pay_period_id` char(36) character set ascii collate ascii_bin,
	`actor_id` char(36) character set ascii collate ascii_bin,
	`api_key_id` char(36) character set ascii collate ascii_bin,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `pay_changes_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `reopened_pay` (
	`payslip_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`actor_id` char(36) character set ascii collate ascii_bin,
	`api_key_id` char(36) character set ascii collate ascii_bin,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `reopened_pay_payslip_id` PRIMARY KEY(`payslip_id`)
);
--> statement-breakpoint
CREATE TABLE `run_events` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_period_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`position` int NOT NULL,
	`kind` varchar(40) NOT NULL,
	`draft_version` int,
	`remark` varchar(500),
	`actor_id` char(36) character set ascii collate ascii_bin,
	`api_key_id` char(36) character set ascii collate ascii_bin,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `run_events_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `submitted_accounts` (
	`pay_period_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_method` varchar(40) NOT NULL,
	`bank_account` longblob,
	CONSTRAINT `submitted_accounts_pay_period_id_employee_id_pk` PRIMARY KEY(`pay_period_id`,`employee_id`)
);
--> statement-breakpoint
ALTER TABLE `checked_accounts` ADD CONSTRAINT `checked_accounts_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pay_changes` ADD CONSTRAINT `pay_changes_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pay_changes` ADD CONSTRAINT `pay_changes_pay_period_id_pay_periods_id_fk` FOREIGN KEY (`pay_period_id`) REFERENCES `pay_periods`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reopened_pay` ADD CONSTRAINT `reopened_pay_payslip_id_payslips_id_fk` FOREIGN KEY (`payslip_id`) REFERENCES `payslips`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `run_events` ADD CONSTRAINT `run_events_pay_period_id_pay_periods_id_fk` FOREIGN KEY (`pay_period_id`) REFERENCES `pay_periods`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `submitted_accounts` ADD CONSTRAINT `submitted_accounts_pay_period_id_pay_periods_id_fk` FOREIGN KEY (`pay_period_id`) REFERENCES `pay_periods`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `submitted_accounts` ADD CONSTRAINT `submitted_accounts_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `pay_changes_by_run` ON `pay_changes` (`pay_period_id`,`kind`,`employee_id`,`actor_id`);