CREATE TABLE `employee_terms` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`term` varchar(40) NOT NULL,
	`from` date NOT NULL,
	`value` mediumtext,
	`reason` varchar(200),
	`planned` boolean NOT NULL DEFAULT false,
	CONSTRAINT `employee_terms_employee_id_term_from_pk` PRIMARY KEY(`employee_id`,`term`,`from`)
);--> statement-breakpoint
CREATE TABLE `employments` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employer_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`hired_on` date NOT NULL,
	`separated_on` date,
	`leaving_reason` varchar(40),
	`carries_service` boolean NOT NULL DEFAULT false,
	`carries_leave` boolean NOT NULL DEFAULT false,
	`carries_loans` boolean NOT NULL DEFAULT false,
	CONSTRAINT `employments_id` PRIMARY KEY(`id`),
	CONSTRAINT `employments_by_employee` UNIQUE(`employee_id`,`hired_on`)
);--> statement-breakpoint
CREATE TABLE `employment_fact_changes` (
	`employment_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`since` datetime(3) NOT NULL,
	`revision` int NOT NULL,
	CONSTRAINT `employment_fact_changes_employment_id` PRIMARY KEY(`employment_id`)
);--> statement-breakpoint
CREATE INDEX `employee_terms_by_term` ON `employee_terms` (`term`,`planned`);--> statement-breakpoint
CREATE INDEX `employments_by_dates` ON `employments` (`separated_on`,`hired_on`,`employee_id`);--> statement-breakpoint
INSERT INTO `employments` (`id`, `employee_id`, `employer_id`, `hired_on`, `separated_on`, `leaving_reason`)
SELECT `id`, `id`, '00000000-0000-7000-8000-000000000001', `hired_on`, `separated_on`, `leaving_reason` FROM `employees`;--> statement-breakpoint
INSERT INTO `employee_terms` (`employee_id`, `term`, `from`, `value`)
SELECT `id`, 'payGroupId', `hired_on`, concat('"', `pay_group_id`, '"') FROM `employees` WHERE `pay_group_id` IS NOT NULL;--> statement-breakpoint
INSERT INTO `employee_terms` (`employee_id`, `term`, `from`, `value`)
SELECT `id`, 'department', `hired_on`, json_quote(`department`) FROM `employees` WHERE `department` IS NOT NULL;--> statement-breakpoint
INSERT INTO `employee_terms` (`employee_id`, `term`, `from`, `value`)
SELECT `id`, 'daysPerYear', `hired_on`, `days_per_year` FROM `employees` WHERE `days_per_year` IS NOT NULL;--> statement-breakpoint
INSERT INTO `employee_terms` (`employee_id`, `term`, `from`, `value`)
SELECT `id`, 'overtimeExempt', `hired_on`, 'true' FROM `employees` WHERE `overtime_exempt`;--> statement-breakpoint
INSERT INTO `employee_terms` (`employee_id`, `term`, `from`, `value`)
SELECT `id`, 'punchExempt', `hired_on`, 'true' FROM `employees` WHERE `punch_exempt`;--> statement-breakpoint
INSERT INTO `employee_terms` (`employee_id`, `term`, `from`, `value`)
SELECT `id`, 'minimumWage', `hired_on`, '"exempt"' FROM `employees` WHERE `minimum_wage_earner`;--> statement-breakpoint
INSERT INTO `employee_terms` (`employee_id`, `term`, `from`, `value`)
SELECT `id`, 'homeOfficeId', `hired_on`, concat('"', `office_id`, '"')
FROM `employees` JOIN `employee_offices` ON `employee_id` = `id` AND `employee_offices`.`position` = 0;--> statement-breakpoint
ALTER TABLE `leave_entries` ADD `employment_id` char(36) character set ascii collate ascii_bin NOT NULL;--> statement-breakpoint
UPDATE `leave_entries` SET `employment_id` = `employee_id`;--> statement-breakpoint
ALTER TABLE `pay_periods` ADD `year` int;--> statement-breakpoint
UPDATE `pay_periods` SET `year` = year(if(`status` = 'posted', `pay_date`, `pay_date` - interval 1 month))
WHERE `kind` = 'thirteenth_month';--> statement-breakpoint
ALTER TABLE `opening_balances` ADD `employer_id` char(36) character set ascii collate ascii_bin NOT NULL;--> statement-breakpoint
UPDATE `opening_balances` SET `employer_id` = '00000000-0000-7000-8000-000000000001';--> statement-breakpoint
ALTER TABLE `opening_balances` DROP PRIMARY KEY, ADD PRIMARY KEY(`employee_id`,`year`,`employer_id`);--> statement-breakpoint
ALTER TABLE `paid_spans` ADD `employment_id` char(36) character set ascii collate ascii_bin NOT NULL;--> statement-breakpoint
UPDATE `paid_spans` SET `employment_id` = `employee_id`;--> statement-breakpoint
ALTER TABLE `paid_spans` DROP PRIMARY KEY, ADD PRIMARY KEY(`employee_id`,`start`,`employment_id`);--> statement-breakpoint
ALTER TABLE `pay_positions` ADD `employment_id` char(36) character set ascii collate ascii_bin NOT NULL, ADD `owed_from` date, ADD `gaps` mediumtext;--> statement-breakpoint
UPDATE `pay_positions` SET `employment_id` = `employee_id`;--> statement-breakpoint
ALTER TABLE `pay_positions` DROP PRIMARY KEY, ADD PRIMARY KEY(`employee_id`,`employment_id`);--> statement-breakpoint
ALTER TABLE `payslips` ADD `employment_id` char(36) character set ascii collate ascii_bin NOT NULL, ADD `employer_id` char(36) character set ascii collate ascii_bin NOT NULL, ADD `serial` int;--> statement-breakpoint
UPDATE `payslips`
LEFT JOIN (
	SELECT `payslips`.`id`, row_number() OVER (
		PARTITION BY `payslips`.`employee_id`
		ORDER BY `payslips`.`id` <=> `pay_positions`.`payslip_id`, `posted_at`, `period_end`, `run_number`
	) AS `place`
	FROM `payslips`
	JOIN `pay_periods` ON `pay_periods`.`id` = `pay_period_id` AND `status` = 'posted'
	LEFT JOIN `pay_positions` ON `pay_positions`.`employee_id` = `payslips`.`employee_id`
) AS `posted` ON `posted`.`id` = `payslips`.`id`
SET `employment_id` = `employee_id`, `employer_id` = '00000000-0000-7000-8000-000000000001', `serial` = `place`;--> statement-breakpoint
ALTER TABLE `payslips`
	ADD CONSTRAINT `payslips_once_each` UNIQUE(`pay_period_id`,`employee_id`,`employment_id`),
	ADD CONSTRAINT `payslips_in_series` UNIQUE(`employee_id`,`serial`),
	DROP INDEX `payslips_once`;--> statement-breakpoint
ALTER TABLE `employee_terms` ADD CONSTRAINT `employee_terms_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employments` ADD CONSTRAINT `employments_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employments` ADD CONSTRAINT `employments_employer_id_employers_id_fk` FOREIGN KEY (`employer_id`) REFERENCES `employers`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `leave_entries` ADD CONSTRAINT `leave_entries_employment_id_employments_id_fk` FOREIGN KEY (`employment_id`) REFERENCES `employments`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `opening_balances` ADD CONSTRAINT `opening_balances_employer_id_employers_id_fk` FOREIGN KEY (`employer_id`) REFERENCES `employers`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employees`
	DROP COLUMN `hired_on`,
	DROP COLUMN `separated_on`,
	DROP COLUMN `leaving_reason`,
	DROP COLUMN `days_per_year`,
	DROP COLUMN `minimum_wage_earner`,
	DROP COLUMN `overtime_exempt`,
	DROP COLUMN `punch_exempt`;
