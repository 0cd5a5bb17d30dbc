CREATE TABLE `import_matches` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`topic` varchar(40) NOT NULL,
	`key` varchar(40) NOT NULL,
	`value` varchar(40) NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin,
	`headers` varchar(500) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `import_matches_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `import_files` ADD `mends` longblob;--> statement-breakpoint
ALTER TABLE `import_matches` ADD CONSTRAINT `import_matches_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `import_matches_by_key` ON `import_matches` (`kind`,`topic`,`key`);