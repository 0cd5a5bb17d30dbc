CREATE TABLE `roster_drafts` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`shift_id` char(36) character set ascii collate ascii_bin,
	`rest_day` boolean NOT NULL DEFAULT false,
	`office_id` char(36) character set ascii collate ascii_bin,
	`drafted_over` varchar(80) NOT NULL,
	`drafted_by` char(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `roster_drafts_employee_id_date_pk` PRIMARY KEY(`employee_id`,`date`)
);
--> statement-breakpoint
CREATE TABLE `roster_sheet_matches` (
	`importer_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`topic` varchar(40) NOT NULL,
	`written` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`shift_id` char(36) character set ascii collate ascii_bin,
	`rest_day` boolean NOT NULL DEFAULT false,
	`employee_id` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `roster_sheet_matches_importer_id_topic_written_pk` PRIMARY KEY(`importer_id`,`topic`,`written`)
);
--> statement-breakpoint
CREATE TABLE `staffing_needs` (
	`office_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`shift_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`weekday` varchar(40) NOT NULL,
	`people` int NOT NULL,
	CONSTRAINT `staffing_needs_office_id_shift_id_weekday_pk` PRIMARY KEY(`office_id`,`shift_id`,`weekday`)
);
--> statement-breakpoint
ALTER TABLE `roster_drafts` ADD CONSTRAINT `roster_drafts_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `roster_drafts` ADD CONSTRAINT `roster_drafts_shift_id_shifts_id_fk` FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `roster_drafts` ADD CONSTRAINT `roster_drafts_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `roster_sheet_matches` ADD CONSTRAINT `roster_sheet_matches_shift_id_shifts_id_fk` FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `roster_sheet_matches` ADD CONSTRAINT `roster_sheet_matches_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `staffing_needs` ADD CONSTRAINT `staffing_needs_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `staffing_needs` ADD CONSTRAINT `staffing_needs_shift_id_shifts_id_fk` FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `roster_drafts_by_date` ON `roster_drafts` (`date`);