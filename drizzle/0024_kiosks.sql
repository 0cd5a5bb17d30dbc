CREATE TABLE `kiosk_photos` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kiosk_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`stored_at` datetime(3) NOT NULL,
	`jpeg` longblob NOT NULL,
	CONSTRAINT `kiosk_photos_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `kiosk_pins` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`salted_hash` longblob NOT NULL,
	`set_at` datetime(3) NOT NULL,
	`wrong_tries` int NOT NULL DEFAULT 0,
	`paused_until` datetime(3),
	CONSTRAINT `kiosk_pins_employee_id` PRIMARY KEY(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `kiosks` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`office_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(60) NOT NULL,
	`carried` boolean NOT NULL DEFAULT false,
	`code_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin,
	`code_expires_at` datetime(3),
	`token_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin,
	`pin_key` longblob,
	`model` varchar(100),
	`browser` boolean NOT NULL DEFAULT false,
	`last_heard_at` datetime(3),
	`clock_skew_ms` bigint NOT NULL DEFAULT 0,
	`waiting` int NOT NULL DEFAULT 0,
	`revoked_at` datetime(3),
	`removed` boolean NOT NULL DEFAULT false,
	CONSTRAINT `kiosks_id` PRIMARY KEY(`id`),
	CONSTRAINT `kiosks_code` UNIQUE(`code_hash`),
	CONSTRAINT `kiosks_token` UNIQUE(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `unmatched_kiosk_punches` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kiosk_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`typed_no` varchar(30) NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin,
	`type` varchar(40) NOT NULL,
	`at` datetime(3) NOT NULL,
	`received_at` datetime(3) NOT NULL,
	`reject_reason` varchar(40),
	`lat` double,
	`lng` double,
	`accuracy_m` double,
	`distance_m` double,
	`selfie` longblob,
	`decided` boolean NOT NULL DEFAULT false,
	CONSTRAINT `unmatched_kiosk_punches_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `punches` ADD `kiosk_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `kiosk_photos` ADD CONSTRAINT `kiosk_photos_kiosk_id_kiosks_id_fk` FOREIGN KEY (`kiosk_id`) REFERENCES `kiosks`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `kiosk_pins` ADD CONSTRAINT `kiosk_pins_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `kiosks` ADD CONSTRAINT `kiosks_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `unmatched_kiosk_punches` ADD CONSTRAINT `unmatched_kiosk_punches_kiosk_id_kiosks_id_fk` FOREIGN KEY (`kiosk_id`) REFERENCES `kiosks`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `unmatched_kiosk_punches` ADD CONSTRAINT `unmatched_kiosk_punches_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `unmatched_kiosk_punches_open` ON `unmatched_kiosk_punches` (`decided`,`at`);