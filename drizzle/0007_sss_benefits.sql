CREATE TABLE `salary_credits` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`month` char(7) NOT NULL,
	`credit` bigint NOT NULL,
	CONSTRAINT `salary_credits_employee_id_month_pk` PRIMARY KEY(`employee_id`,`month`)
);
--> statement-breakpoint
CREATE TABLE `sss_claims` (
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`days` int NOT NULL,
	`sss_benefit` bigint NOT NULL,
	`event_on` date,
	`credit_total` bigint,
	`credit_months` varchar(500) character set ascii collate ascii_bin,
	`notified_on` date,
	`settled_after_cancelling` boolean NOT NULL DEFAULT false,
	`paid_days` int NOT NULL DEFAULT 0,
	`paid_benefit` bigint NOT NULL DEFAULT 0,
	`paid_top_up` bigint NOT NULL DEFAULT 0,
	`payslip_id` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `sss_claims_request_id` PRIMARY KEY(`request_id`)
);
--> statement-breakpoint
CREATE TABLE `sss_repayments` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`amount` bigint NOT NULL,
	`written_off` boolean NOT NULL DEFAULT false,
	`note` varchar(200),
	CONSTRAINT `sss_repayments_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `leave_types` ADD `kind` varchar(40) DEFAULT 'ordinary' NOT NULL;--> statement-breakpoint
ALTER TABLE `payslips` ADD `reimbursed` bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `salary_credits` ADD CONSTRAINT `salary_credits_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sss_claims` ADD CONSTRAINT `sss_claims_request_id_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sss_repayments` ADD CONSTRAINT `sss_repayments_request_id_sss_claims_request_id_fk` FOREIGN KEY (`request_id`) REFERENCES `sss_claims`(`request_id`) ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
-- A claim that moved to a leave filed again is no longer the source that its top-up names.
INSERT INTO `sss_claims` (`request_id`, `days`, `sss_benefit`, `payslip_id`, `paid_days`, `paid_benefit`, `paid_top_up`)
SELECT `claim`.`request_id`, `claim`.`days`, `claim`.`sss_benefit`, `claim`.`payslip_id`,
	IF(`claim`.`payslip_id` IS NULL, 0, `claim`.`days`),
	IF(`claim`.`payslip_id` IS NULL, 0, `claim`.`sss_benefit`),
	COALESCE(SUM(IF(
		`line`.`code` = 'maternity_top_up' AND (`named`.`request_id` IS NULL OR `named`.`request_id` = `claim`.`request_id`),
		`line`.`amount`, 0
	)), 0)
FROM `maternity_claims` `claim`
LEFT JOIN `payslip_details` `details` ON `details`.`payslip_id` = `claim`.`payslip_id`
LEFT JOIN JSON_TABLE(COALESCE(`details`.`lines`, '[]'), '$[*]' COLUMNS (
	`code` varchar(40) PATH '$.code',
	`amount` bigint PATH '$.amount',
	`source_id` char(36) character set ascii collate ascii_bin PATH '$.sourceId'
)) `line` ON true
LEFT JOIN `maternity_claims` `named` ON `named`.`request_id` = `line`.`source_id`
GROUP BY `claim`.`request_id`, `claim`.`days`, `claim`.`sss_benefit`, `claim`.`payslip_id`;
--> statement-breakpoint
DROP TABLE `maternity_claims`;
--> statement-breakpoint
UPDATE `leave_types` SET `kind` = CASE
	WHEN `statute` = 'RA 11210'
		OR `name` REGEXP 'matern|miscarr|pregnan|childbirth|panganak|buntis|11210|^e?ml([^a-z]|$)'
		OR `id` IN (SELECT `leave_type_id` FROM `requests` JOIN `sss_claims` ON `sss_claims`.`request_id` = `requests`.`id`)
		THEN 'maternity'
	WHEN `name` LIKE '%sss%' AND `name` LIKE '%sick%' THEN 'sss_sickness'
	ELSE 'ordinary'
END
WHERE `calendar_days` AND NOT `paid`;
--> statement-breakpoint
UPDATE `leave_types` SET `kind` = 'sick' WHERE `paid` AND `name` REGEXP 'sick|^sl$';
