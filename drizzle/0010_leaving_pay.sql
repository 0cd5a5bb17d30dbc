ALTER TABLE `employments` ADD `leaving_cause` varchar(40);--> statement-breakpoint
ALTER TABLE `employments` ADD `leaving_pay` bigint;--> statement-breakpoint
ALTER TABLE `employments` ADD `ex_gratia` bigint;--> statement-breakpoint
ALTER TABLE `payslips` ADD `set_off` bigint DEFAULT 0 NOT NULL;