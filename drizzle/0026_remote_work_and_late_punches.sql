CREATE TABLE `home_zones` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`lat` double NOT NULL,
	`lng` double NOT NULL,
	`radius_m` int NOT NULL,
	`set_at` datetime(3) NOT NULL,
	CONSTRAINT `home_zones_employee_id` PRIMARY KEY(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `offered_homes` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`lat` double NOT NULL,
	`lng` double NOT NULL,
	`accuracy_m` double NOT NULL,
	`from_browser` boolean NOT NULL DEFAULT false,
	`sent_at` datetime(3) NOT NULL,
	CONSTRAINT `offered_homes_id` PRIMARY KEY(`id`),
	CONSTRAINT `offered_homes_employee` UNIQUE(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `remote_arrangements` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`place` varchar(40) NOT NULL,
	`weekdays` varchar(500) character set ascii collate ascii_bin NOT NULL,
	`date_from` date NOT NULL,
	`date_to` date,
	`allows_browser` boolean NOT NULL,
	CONSTRAINT `remote_arrangements_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `punches` ADD `other_checks` varchar(40);--> statement-breakpoint
ALTER TABLE `punches` ADD `remote_place` varchar(40);--> statement-breakpoint
ALTER TABLE `home_zones` ADD CONSTRAINT `home_zones_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `offered_homes` ADD CONSTRAINT `offered_homes_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `remote_arrangements` ADD CONSTRAINT `remote_arrangements_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;