ALTER TABLE `messages` MODIFY COLUMN `title` varchar(200);--> statement-breakpoint
ALTER TABLE `messages` MODIFY COLUMN `body` varchar(1000);--> statement-breakpoint
ALTER TABLE `payslips` MODIFY COLUMN `problem_kinds` varchar(500) character set ascii collate ascii_bin NOT NULL;--> statement-breakpoint
ALTER TABLE `messages` ADD `phrase` mediumtext;--> statement-breakpoint
ALTER TABLE `law_tables` DROP COLUMN `format`;--> statement-breakpoint
ALTER TABLE `opening_balances` DROP COLUMN `format`;--> statement-breakpoint
ALTER TABLE `paid_spans` DROP COLUMN `format`;--> statement-breakpoint
ALTER TABLE `payslip_details` DROP COLUMN `format`;--> statement-breakpoint
-- The number held one bit for each kind, in this order.
UPDATE `payslips` SET `problem_kinds` = make_set(cast(`problem_kinds` AS unsigned),
	'missing_punch', 'clocked_in', 'stray_punch', 'pending_request', 'unapproved_overtime', 'below_minimum',
	'missing_number', 'shared_number', 'deduction_short', 'not_covered', 'net_moved', 'maternity',
	'after_leaving', 'stopped_loan', 'no_last_day', 'always_absent', 'no_opening'
);--> statement-breakpoint
-- They are made again under the new rules when they are next read.
DELETE FROM `attendance_summaries`;
