CREATE TABLE `time_totals` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`start` date NOT NULL,
	`end` date NOT NULL,
	`figures` mediumtext NOT NULL,
	`source` varchar(100),
	CONSTRAINT `time_totals_employee_id_start_pk` PRIMARY KEY(`employee_id`,`start`)
);
--> statement-breakpoint
ALTER TABLE `punches` ADD `sheet_date` date;--> statement-breakpoint
ALTER TABLE `requests` ADD `from_timesheet` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `time_totals` ADD CONSTRAINT `time_totals_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;