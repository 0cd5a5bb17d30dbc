CREATE TABLE `day_reviews` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`exception` varchar(40) NOT NULL,
	`decision` varchar(40) NOT NULL,
	`note` varchar(500),
	CONSTRAINT `day_reviews_employee_id_date_exception_pk` PRIMARY KEY(`employee_id`,`date`,`exception`)
);
--> statement-breakpoint
CREATE TABLE `suspensions` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`reason` varchar(100) NOT NULL,
	`office_ids` mediumtext NOT NULL,
	`date_from` date NOT NULL,
	`date_to` date NOT NULL,
	`time_from` char(5),
	`time_to` char(5),
	`paid` boolean NOT NULL DEFAULT false,
	CONSTRAINT `suspensions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `requests` ADD `days` mediumtext;--> statement-breakpoint
ALTER TABLE `roster_entries` ADD `office_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `day_reviews` ADD CONSTRAINT `day_reviews_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `suspensions_by_end` ON `suspensions` (`date_to`);--> statement-breakpoint
ALTER TABLE `roster_entries` ADD CONSTRAINT `roster_entries_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `punches` DROP INDEX `punches_by_employee`, ADD INDEX `punches_by_employee` (`employee_id`,`at`,`status`,`type`,`type_inferred`,`office_id`);