CREATE TABLE `bank_templates` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`employer_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_method` varchar(40) NOT NULL,
	`file_name` varchar(255) NOT NULL,
	`bytes` longblob NOT NULL,
	`matches` longblob,
	CONSTRAINT `bank_templates_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `payouts` ADD `format` varchar(40);--> statement-breakpoint
ALTER TABLE `bank_templates` ADD CONSTRAINT `bank_templates_employer_id_employers_id_fk` FOREIGN KEY (`employer_id`) REFERENCES `employers`(`id`) ON DELETE cascade ON UPDATE no action;