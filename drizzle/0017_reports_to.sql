CREATE TABLE `stand_ins` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`stand_in_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`date_from` date NOT NULL,
	`date_to` date NOT NULL,
	`briefed` boolean NOT NULL DEFAULT false,
	CONSTRAINT `stand_ins_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `approval_chains` MODIFY COLUMN `tier1_approver_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `employees` ADD `supervisor_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `approval_chains` ADD `department` varchar(60);--> statement-breakpoint
ALTER TABLE `approval_chains` ADD `office_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `approval_chains` ADD `tier1_superior` varchar(40);--> statement-breakpoint
ALTER TABLE `approval_chains` ADD `tier2_superior` varchar(40);--> statement-breakpoint
ALTER TABLE `request_events` ADD `on_behalf_of_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `requests` ADD `chased` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `stand_ins` ADD CONSTRAINT `stand_ins_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `stand_ins` ADD CONSTRAINT `stand_ins_stand_in_id_employees_id_fk` FOREIGN KEY (`stand_in_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `stand_ins_by_last_day` ON `stand_ins` (`date_to`);--> statement-breakpoint
ALTER TABLE `employees` ADD CONSTRAINT `employees_supervisor_id_employees_id_fk` FOREIGN KEY (`supervisor_id`) REFERENCES `employees`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `approval_chains` ADD CONSTRAINT `approval_chains_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_events` ADD CONSTRAINT `request_events_on_behalf_of_id_employees_id_fk` FOREIGN KEY (`on_behalf_of_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;