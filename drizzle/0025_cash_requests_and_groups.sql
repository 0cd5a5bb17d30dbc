CREATE TABLE `cash_request_settings` (
	`version` int NOT NULL,
	`offers_advances` boolean NOT NULL DEFAULT false,
	`advance_limit` bigint,
	`most_instalments` int NOT NULL,
	`offers_reimbursements` boolean NOT NULL DEFAULT false,
	CONSTRAINT `cash_request_settings_version` PRIMARY KEY(`version`)
);
--> statement-breakpoint
CREATE TABLE `cash_requests` (
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`amount` bigint NOT NULL,
	`instalments` int,
	`receipt_no` varchar(40),
	`receipt_digest` char(64),
	`released_at` datetime(3),
	`handed_over_on` date,
	`deduction_id` char(36) character set ascii collate ascii_bin,
	`earning_id` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `cash_requests_request_id` PRIMARY KEY(`request_id`)
);
--> statement-breakpoint
CREATE TABLE `holiday_swaps` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`holiday_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`department` varchar(60),
	`office_id` char(36) character set ascii collate ascii_bin,
	`pay_group_id` char(36) character set ascii collate ascii_bin,
	`date` date NOT NULL,
	CONSTRAINT `holiday_swaps_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `group_premiums` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`department` varchar(60),
	`office_id` char(36) character set ascii collate ascii_bin,
	`pay_group_id` char(36) character set ascii collate ascii_bin,
	`from` date NOT NULL,
	`source` varchar(150) NOT NULL,
	`rates` mediumtext NOT NULL,
	CONSTRAINT `group_premiums_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `holidays` ADD `pay_group_ids` mediumtext NOT NULL;--> statement-breakpoint
ALTER TABLE `holidays` ADD `departments` mediumtext NOT NULL;--> statement-breakpoint
UPDATE `holidays` SET `pay_group_ids` = '[]', `departments` = '[]';--> statement-breakpoint
ALTER TABLE `cash_requests` ADD CONSTRAINT `cash_requests_request_id_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `cash_requests` ADD CONSTRAINT `cash_requests_deduction_id_deductions_id_fk` FOREIGN KEY (`deduction_id`) REFERENCES `deductions`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `cash_requests` ADD CONSTRAINT `cash_requests_earning_id_earnings_id_fk` FOREIGN KEY (`earning_id`) REFERENCES `earnings`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `holiday_swaps` ADD CONSTRAINT `holiday_swaps_holiday_id_holidays_id_fk` FOREIGN KEY (`holiday_id`) REFERENCES `holidays`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `holiday_swaps` ADD CONSTRAINT `holiday_swaps_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `holiday_swaps` ADD CONSTRAINT `holiday_swaps_pay_group_id_pay_groups_id_fk` FOREIGN KEY (`pay_group_id`) REFERENCES `pay_groups`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `group_premiums` ADD CONSTRAINT `group_premiums_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `group_premiums` ADD CONSTRAINT `group_premiums_pay_group_id_pay_groups_id_fk` FOREIGN KEY (`pay_group_id`) REFERENCES `pay_groups`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `cash_requests_by_amount` ON `cash_requests` (`amount`);--> statement-breakpoint
CREATE INDEX `cash_requests_by_photo` ON `cash_requests` (`receipt_digest`);