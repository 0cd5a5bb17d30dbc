CREATE INDEX `employees_by_employer` ON `employees` (`employer_id`);--> statement-breakpoint
CREATE INDEX `employees_by_reach` ON `employees` (`archived`,`pay_group_id`,`employer_id`,`department`);