CREATE TABLE `api_keys` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(60) NOT NULL,
	`token_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`maker_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`made_at` datetime(3) NOT NULL,
	`last_used_at` datetime(3),
	`revoked_at` datetime(3),
	CONSTRAINT `api_keys_id` PRIMARY KEY(`id`),
	CONSTRAINT `api_keys_token` UNIQUE(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `role_grants` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin,
	`api_key_id` char(36) character set ascii collate ascii_bin,
	`role` varchar(40) NOT NULL,
	`reach` varchar(40) NOT NULL,
	`within` mediumtext NOT NULL,
	CONSTRAINT `role_grants_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `roles` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`name` varchar(60) NOT NULL,
	`permissions` varchar(500) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `roles_id` PRIMARY KEY(`id`),
	CONSTRAINT `roles_name` UNIQUE(`name`)
);
--> statement-breakpoint
ALTER TABLE `employees` ADD `employer_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `jobs` ADD `caller` longblob;--> statement-breakpoint
ALTER TABLE `api_keys` ADD CONSTRAINT `api_keys_maker_id_employees_id_fk` FOREIGN KEY (`maker_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `role_grants` ADD CONSTRAINT `role_grants_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `role_grants` ADD CONSTRAINT `role_grants_api_key_id_api_keys_id_fk` FOREIGN KEY (`api_key_id`) REFERENCES `api_keys`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE `employees` SET `employer_id` = (SELECT `own`.`employer_id` FROM `employments` `own`
	WHERE `own`.`employee_id` = `employees`.`id` ORDER BY `own`.`hired_on` DESC LIMIT 1);
