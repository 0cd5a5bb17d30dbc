CREATE TABLE `employers` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`archived` boolean NOT NULL DEFAULT false,
	CONSTRAINT `employers_id` PRIMARY KEY(`id`)
);--> statement-breakpoint
INSERT INTO `employers` (`id`) VALUES ('00000000-0000-7000-8000-000000000001');--> statement-breakpoint
ALTER TABLE `company_settings` ADD `employer_id` char(36) character set ascii collate ascii_bin NOT NULL;--> statement-breakpoint
ALTER TABLE `pay_groups` ADD `employer_id` char(36) character set ascii collate ascii_bin NOT NULL;--> statement-breakpoint
ALTER TABLE `file_settings` ADD `employer_id` char(36) character set ascii collate ascii_bin NOT NULL;--> statement-breakpoint
UPDATE `company_settings` SET `employer_id` = '00000000-0000-7000-8000-000000000001';--> statement-breakpoint
UPDATE `pay_groups` SET `employer_id` = '00000000-0000-7000-8000-000000000001';--> statement-breakpoint
UPDATE `file_settings` SET `employer_id` = '00000000-0000-7000-8000-000000000001';--> statement-breakpoint
ALTER TABLE `company_settings` DROP PRIMARY KEY, ADD PRIMARY KEY(`employer_id`,`version`);--> statement-breakpoint
ALTER TABLE `file_settings` DROP PRIMARY KEY, ADD PRIMARY KEY(`employer_id`,`version`);--> statement-breakpoint
ALTER TABLE `company_settings` ADD CONSTRAINT `company_settings_employer_id_employers_id_fk` FOREIGN KEY (`employer_id`) REFERENCES `employers`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pay_groups` ADD CONSTRAINT `pay_groups_employer_id_employers_id_fk` FOREIGN KEY (`employer_id`) REFERENCES `employers`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `file_settings` ADD CONSTRAINT `file_settings_employer_id_employers_id_fk` FOREIGN KEY (`employer_id`) REFERENCES `employers`(`id`) ON DELETE cascade ON UPDATE no action;
