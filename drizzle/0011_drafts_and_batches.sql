CREATE TABLE `replaced_drafts` (
	`pay_period_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL,
	`pay_date` date NOT NULL,
	`pays_ahead` boolean NOT NULL DEFAULT false,
	`payslips` mediumtext NOT NULL,
	CONSTRAINT `replaced_drafts_pay_period_id_version_pk` PRIMARY KEY(`pay_period_id`,`version`)
);
--> statement-breakpoint
ALTER TABLE `pay_periods` ADD `draft_version` int DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `pay_periods` ADD `ahead_from` date;--> statement-breakpoint
ALTER TABLE `pay_periods` ADD `paid_out` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `payslips` ADD `paid_outside` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `payouts` ADD `attempt` int DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `payouts` ADD `amount` bigint NOT NULL;--> statement-breakpoint
ALTER TABLE `payouts` ADD `taken_out_at` datetime(3);--> statement-breakpoint
ALTER TABLE `replaced_drafts` ADD CONSTRAINT `replaced_drafts_pay_period_id_pay_periods_id_fk` FOREIGN KEY (`pay_period_id`) REFERENCES `pay_periods`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `payouts` DROP PRIMARY KEY, ADD PRIMARY KEY(`payslip_id`,`attempt`);--> statement-breakpoint
UPDATE `payouts` JOIN `payslips` ON `payslips`.`id` = `payouts`.`payslip_id` SET `payouts`.`amount` = `payslips`.`net`;--> statement-breakpoint
-- Admin Home starts with held pay, and with unfiled pay that was due or released within a month of the latest payday.
UPDATE `pay_periods` AS `run`
JOIN (SELECT max(`pay_date`) - INTERVAL 1 MONTH AS `since` FROM `pay_periods` WHERE `status` = 'posted') AS `recent`
SET `run`.`paid_out` = true
WHERE `run`.`status` = 'posted' AND NOT EXISTS (
	SELECT 1 FROM `payslips` LEFT JOIN `payouts` ON `payouts`.`payslip_id` = `payslips`.`id`
	WHERE `payslips`.`pay_period_id` = `run`.`id` AND `payslips`.`net` > 0 AND (
		`payslips`.`held` OR (
			`payouts`.`payslip_id` IS NULL
			AND (`payslips`.`pay_date` > `recent`.`since` OR `payslips`.`released_at` > `recent`.`since`)
		)
	)
);
