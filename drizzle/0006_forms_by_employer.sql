ALTER TABLE `employments` ADD `last_position` varchar(60);--> statement-breakpoint
ALTER TABLE `employments` ADD `last_status` varchar(40);--> statement-breakpoint
ALTER TABLE `tax_form_releases` ADD `employer_id` char(36) character set ascii collate ascii_bin NOT NULL;--> statement-breakpoint
UPDATE `tax_form_releases` SET `employer_id` = '00000000-0000-7000-8000-000000000001';--> statement-breakpoint
ALTER TABLE `tax_form_releases` DROP PRIMARY KEY, ADD PRIMARY KEY(`employee_id`,`year`,`employer_id`);--> statement-breakpoint
ALTER TABLE `tax_form_releases` ADD CONSTRAINT `tax_form_releases_employer_id_employers_id_fk` FOREIGN KEY (`employer_id`) REFERENCES `employers`(`id`) ON DELETE cascade ON UPDATE no action;
