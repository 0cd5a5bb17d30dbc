ALTER TABLE `audit_entries` ADD `pay_group_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `audit_entries` ADD `seen_with` varchar(500) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `import_files` ADD `uploader_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
CREATE INDEX `audit_by_reader` ON `audit_entries` (`seen_with`,`employee_id`,`pay_group_id`,`action`);