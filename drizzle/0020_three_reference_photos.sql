CREATE TABLE `recent_faces` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`punch_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`selfie_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`model` varchar(60) NOT NULL,
	`embedding` longblob NOT NULL,
	CONSTRAINT `recent_faces_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `punches` ADD `backlit` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `offered_photos` ADD `second_media_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `offered_photos` ADD `third_media_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `reference_photos` ADD `revision` int DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `recent_faces` ADD CONSTRAINT `recent_faces_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `recent_faces` ADD CONSTRAINT `recent_faces_punch_id_punches_id_fk` FOREIGN KEY (`punch_id`) REFERENCES `punches`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `recent_faces` ADD CONSTRAINT `recent_faces_selfie_id_media_id_fk` FOREIGN KEY (`selfie_id`) REFERENCES `media`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `offered_photos` ADD CONSTRAINT `offered_photos_second_media_id_media_id_fk` FOREIGN KEY (`second_media_id`) REFERENCES `media`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `offered_photos` ADD CONSTRAINT `offered_photos_third_media_id_media_id_fk` FOREIGN KEY (`third_media_id`) REFERENCES `media`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `reference_photos_to_renew` ON `reference_photos` (`revision`);