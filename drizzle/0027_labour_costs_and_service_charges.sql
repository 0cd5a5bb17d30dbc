CREATE TABLE `labour_costs` (
	`pay_period_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employment_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`position` smallint NOT NULL,
	`office_id` char(36) character set ascii collate ascii_bin,
	`cost` bigint NOT NULL,
	`employer_shares` bigint NOT NULL,
	`passed_on` bigint NOT NULL,
	`overtime_pay` bigint NOT NULL,
	`absence_pay` bigint NOT NULL,
	`worked_min` int NOT NULL,
	`overtime_min` int NOT NULL,
	`absence_min` int NOT NULL,
	`part` mediumtext,
	CONSTRAINT `labour_costs_key` PRIMARY KEY(`pay_period_id`,`employee_id`,`employment_id`,`position`)
);
--> statement-breakpoint
CREATE TABLE `run_costs` (
	`pay_period_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`position` smallint NOT NULL,
	`office_id` char(36) character set ascii collate ascii_bin,
	`client` varchar(100),
	`cost` bigint NOT NULL,
	`employer_shares` bigint NOT NULL,
	`passed_on` bigint NOT NULL,
	`overtime_pay` bigint NOT NULL,
	`absence_pay` bigint NOT NULL,
	`worked_min` bigint NOT NULL,
	`overtime_min` bigint NOT NULL,
	`absence_min` bigint NOT NULL,
	CONSTRAINT `run_costs_pay_period_id_position_pk` PRIMARY KEY(`pay_period_id`,`position`)
);
--> statement-breakpoint
CREATE TABLE `service_charge_shares` (
	`pool_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employment_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_group_id` char(36) character set ascii collate ascii_bin,
	`worked` int NOT NULL,
	`amount` bigint NOT NULL,
	`unpaid` bigint NOT NULL,
	CONSTRAINT `service_charge_shares_key` PRIMARY KEY(`pool_id`,`employee_id`,`employment_id`)
);
--> statement-breakpoint
CREATE TABLE `service_charges` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`office_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`start` date NOT NULL,
	`end` date NOT NULL,
	`amount` bigint NOT NULL,
	`shared_by` varchar(40) NOT NULL,
	CONSTRAINT `service_charges_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `offices` ADD `client` varchar(100);--> statement-breakpoint
ALTER TABLE `labour_costs` ADD CONSTRAINT `labour_costs_of_payslip` FOREIGN KEY (`pay_period_id`,`employee_id`,`employment_id`) REFERENCES `payslips`(`pay_period_id`,`employee_id`,`employment_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `run_costs` ADD CONSTRAINT `run_costs_pay_period_id_pay_periods_id_fk` FOREIGN KEY (`pay_period_id`) REFERENCES `pay_periods`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `service_charge_shares` ADD CONSTRAINT `service_charge_shares_pool_id_service_charges_id_fk` FOREIGN KEY (`pool_id`) REFERENCES `service_charges`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `service_charges` ADD CONSTRAINT `service_charges_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `service_charge_shares_unpaid` ON `service_charge_shares` (`unpaid`);--> statement-breakpoint
CREATE INDEX `service_charges_by_end` ON `service_charges` (`end`);--> statement-breakpoint
CREATE INDEX `punches_by_office` ON `punches` (`office_id`,`at`);