ALTER TABLE `deductions` ADD `arrears_per_period` bigint;--> statement-breakpoint
ALTER TABLE `deductions` ADD `caught_up_through` date;--> statement-breakpoint
ALTER TABLE `earnings` ADD `skipped_through` date;