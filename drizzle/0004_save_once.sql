CREATE TABLE `idempotency_keys` (
	`id` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`fingerprint` longblob NOT NULL,
	`answer` longblob,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `idempotency_keys_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `punches` ADD `version` int DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX `idempotency_keys_by_expiry` ON `idempotency_keys` (`expires_at`);