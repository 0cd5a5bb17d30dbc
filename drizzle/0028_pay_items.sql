CREATE TABLE `item_entries` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`pay_item_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`quantity` double,
	`amount` bigint,
	CONSTRAINT `item_entries_employee_id_date_pay_item_id_pk` PRIMARY KEY(`employee_id`,`date`,`pay_item_id`)
);
--> statement-breakpoint
CREATE TABLE `own_amounts` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_item_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`amount` bigint,
	CONSTRAINT `own_amounts_employee_id_pay_item_id_from_pk` PRIMARY KEY(`employee_id`,`pay_item_id`,`from`)
);
--> statement-breakpoint
CREATE TABLE `pay_items` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`name` varchar(60) NOT NULL,
	`start_date` date NOT NULL,
	`account_code` varchar(40),
	`terms` mediumtext NOT NULL,
	CONSTRAINT `pay_items_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `item_entries` ADD CONSTRAINT `item_entries_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `item_entries` ADD CONSTRAINT `item_entries_pay_item_id_pay_items_id_fk` FOREIGN KEY (`pay_item_id`) REFERENCES `pay_items`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `own_amounts` ADD CONSTRAINT `own_amounts_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `own_amounts` ADD CONSTRAINT `own_amounts_pay_item_id_pay_items_id_fk` FOREIGN KEY (`pay_item_id`) REFERENCES `pay_items`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT IGNORE INTO `employee_terms` (`employee_id`, `term`, `from`, `value`)
SELECT `employees`.`id`, 'position', MIN(`employments`.`hired_on`), JSON_QUOTE(`employees`.`position`)
FROM `employees` JOIN `employments` ON `employments`.`employee_id` = `employees`.`id`
WHERE `employees`.`position` IS NOT NULL
GROUP BY `employees`.`id`, `employees`.`position`;
