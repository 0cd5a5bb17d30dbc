CREATE TABLE `announcement_groups` (
	`announcement_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`value` varchar(60) NOT NULL,
	CONSTRAINT `announcement_groups_announcement_id_value_pk` PRIMARY KEY(`announcement_id`,`value`)
);
--> statement-breakpoint
ALTER TABLE `announcements` ADD `reach` varchar(40) DEFAULT 'everyone' NOT NULL;--> statement-breakpoint
ALTER TABLE `announcement_groups` ADD CONSTRAINT `announcement_groups_announcement_id_announcements_id_fk` FOREIGN KEY (`announcement_id`) REFERENCES `announcements`(`id`) ON DELETE cascade ON UPDATE no action;