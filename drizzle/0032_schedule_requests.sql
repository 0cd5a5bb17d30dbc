CREATE TABLE `requested_days` (
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`from_shift_id` char(36) character set ascii collate ascii_bin,
	`from_rest_day` boolean NOT NULL DEFAULT false,
	`from_office_id` char(36) character set ascii collate ascii_bin,
	`to_shift_id` char(36) character set ascii collate ascii_bin,
	`to_rest_day` boolean NOT NULL DEFAULT false,
	`to_office_id` char(36) character set ascii collate ascii_bin,
	`was_rostered` boolean NOT NULL DEFAULT false,
	CONSTRAINT `requested_days_request_id_employee_id_date_pk` PRIMARY KEY(`request_id`,`employee_id`,`date`)
);
--> statement-breakpoint
ALTER TABLE `requests` ADD `colleague_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `requested_days` ADD CONSTRAINT `requested_days_request_id_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requested_days` ADD CONSTRAINT `requested_days_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requested_days` ADD CONSTRAINT `requested_days_from_shift_id_shifts_id_fk` FOREIGN KEY (`from_shift_id`) REFERENCES `shifts`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requested_days` ADD CONSTRAINT `requested_days_from_office_id_offices_id_fk` FOREIGN KEY (`from_office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requested_days` ADD CONSTRAINT `requested_days_to_shift_id_shifts_id_fk` FOREIGN KEY (`to_shift_id`) REFERENCES `shifts`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requested_days` ADD CONSTRAINT `requested_days_to_office_id_offices_id_fk` FOREIGN KEY (`to_office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `requested_days_by_employee` ON `requested_days` (`employee_id`,`date`);--> statement-breakpoint
ALTER TABLE `requests` ADD CONSTRAINT `requests_colleague_id_employees_id_fk` FOREIGN KEY (`colleague_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;