CREATE TABLE `undo_parts` (
	`undo_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`replaced` longblob,
	CONSTRAINT `undo_parts_undo_id_employee_id_pk` PRIMARY KEY(`undo_id`,`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `undo_records` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`subject` varchar(255),
	`made_at` datetime(3) NOT NULL,
	`made_by` char(36) character set ascii collate ascii_bin NOT NULL,
	`undone_at` datetime(3),
	`undone_by` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `undo_records_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `audit_entries` ADD `undo_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `punches` ADD `import_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `undo_parts` ADD CONSTRAINT `undo_parts_undo_id_undo_records_id_fk` FOREIGN KEY (`undo_id`) REFERENCES `undo_records`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `undo_parts` ADD CONSTRAINT `undo_parts_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE `audit_entries` SET `undo_id` = `id` WHERE `action` LIKE 'Import %' OR `action` LIKE 'Copy last week%'
	OR `action` IN ('Change employees in bulk', 'Change employee in bulk', 'Roster a repeating rotation', 'Record early loan payment');
