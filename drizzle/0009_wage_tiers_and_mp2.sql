ALTER TABLE `employees` ADD `mp2_account` longblob;--> statement-breakpoint
ALTER TABLE `offices` ADD `wage_tier` varchar(40);