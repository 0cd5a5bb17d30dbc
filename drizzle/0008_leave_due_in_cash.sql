CREATE TABLE `expired_leave` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employment_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`leave_type_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`days` decimal(8,3) NOT NULL,
	`entry_id` char(36) character set ascii collate ascii_bin,
	`let_go` boolean NOT NULL DEFAULT false,
	CONSTRAINT `expired_leave_employee_id_leave_type_id_date_pk` PRIMARY KEY(`employee_id`,`leave_type_id`,`date`)
);
--> statement-breakpoint
ALTER TABLE `leave_entries` ADD `payslip_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `leave_types` ADD `due_in_cash_after` date;--> statement-breakpoint
ALTER TABLE `expired_leave` ADD CONSTRAINT `expired_leave_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `expired_leave` ADD CONSTRAINT `expired_leave_employment_id_employments_id_fk` FOREIGN KEY (`employment_id`) REFERENCES `employments`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `expired_leave` ADD CONSTRAINT `expired_leave_leave_type_id_leave_types_id_fk` FOREIGN KEY (`leave_type_id`) REFERENCES `leave_types`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `expired_leave` ADD CONSTRAINT `expired_leave_entry_id_leave_entries_id_fk` FOREIGN KEY (`entry_id`) REFERENCES `leave_entries`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `leave_entries` ADD CONSTRAINT `leave_entries_payslip_id_payslips_id_fk` FOREIGN KEY (`payslip_id`) REFERENCES `payslips`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `leave_entries_by_kind` ON `leave_entries` (`kind`,`employee_id`);