CREATE TABLE `devices` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`device_id` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`model` varchar(100) NOT NULL,
	`browser` boolean NOT NULL DEFAULT false,
	`status` varchar(40) NOT NULL,
	`registered_at` datetime(3) NOT NULL,
	`release_asked_at` datetime(3),
	`removed_by_owner_at` datetime(3),
	CONSTRAINT `devices_id` PRIMARY KEY(`id`),
	CONSTRAINT `devices_of_employee` UNIQUE(`employee_id`,`device_id`)
);
--> statement-breakpoint
CREATE TABLE `one_time_codes` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`purpose` varchar(40) NOT NULL,
	`code_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`new_email` varchar(190) character set utf8mb4 collate utf8mb4_bin,
	`digits` int NOT NULL,
	`spent` boolean NOT NULL DEFAULT false,
	`wrong_tries` int NOT NULL DEFAULT 0,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `one_time_codes_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`scope` varchar(40) NOT NULL,
	`registration_id` char(36) character set ascii collate ascii_bin,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `announcement_reads` (
	`announcement_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`read_at` datetime(3) NOT NULL,
	CONSTRAINT `announcement_reads_announcement_id_employee_id_pk` PRIMARY KEY(`announcement_id`,`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `announcements` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`title` varchar(150) NOT NULL,
	`body` text NOT NULL,
	`published_at` datetime(3) NOT NULL,
	CONSTRAINT `announcements_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `attendance_summaries` (
	`start` date NOT NULL,
	`end` date NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`revision` int NOT NULL,
	`holds_from` int NOT NULL,
	`holds_until` int NOT NULL,
	`exception_days` int NOT NULL,
	`presences` varchar(40) NOT NULL,
	`presence_now` varchar(40),
	`clocked_in` boolean NOT NULL DEFAULT false,
	CONSTRAINT `attendance_summaries_start_end_employee_id_pk` PRIMARY KEY(`start`,`end`,`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `fact_revisions` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`revision` int NOT NULL,
	CONSTRAINT `fact_revisions_employee_id` PRIMARY KEY(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `audit_entries` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`at` datetime(3) NOT NULL,
	`actor_id` char(36) character set ascii collate ascii_bin,
	`action` varchar(200) NOT NULL,
	`subject` varchar(200),
	`employee_id` char(36) character set ascii collate ascii_bin,
	`change` longblob,
	CONSTRAINT `audit_entries_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `company_settings` (
	`version` int NOT NULL,
	`settings` longblob NOT NULL,
	CONSTRAINT `company_settings_version` PRIMARY KEY(`version`)
);
--> statement-breakpoint
CREATE TABLE `employee_offices` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`office_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`position` int NOT NULL,
	CONSTRAINT `employee_offices_employee_id_office_id_pk` PRIMARY KEY(`employee_id`,`office_id`)
);
--> statement-breakpoint
CREATE TABLE `employee_rates` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`kind` varchar(40) NOT NULL,
	`amount` bigint NOT NULL,
	CONSTRAINT `employee_rates_employee_id_from_pk` PRIMARY KEY(`employee_id`,`from`)
);
--> statement-breakpoint
CREATE TABLE `employee_schedules` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`shift_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`rest_days` mediumtext NOT NULL,
	CONSTRAINT `employee_schedules_employee_id_from_pk` PRIMARY KEY(`employee_id`,`from`)
);
--> statement-breakpoint
CREATE TABLE `employees` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`employee_no` varchar(30) NOT NULL,
	`first_name` varchar(60) NOT NULL,
	`middle_name` varchar(60),
	`last_name` varchar(60) NOT NULL,
	`suffix` varchar(10),
	`email` varchar(190) character set utf8mb4 collate utf8mb4_bin,
	`phone` varchar(30),
	`birth_date` date,
	`address` varchar(250),
	`nationality` varchar(40) NOT NULL DEFAULT 'Filipino',
	`department` varchar(60),
	`position` varchar(60),
	`employment_status` varchar(40) NOT NULL DEFAULT 'regular',
	`charting_type` varchar(40),
	`hired_on` date NOT NULL,
	`separated_on` date,
	`leaving_reason` varchar(40),
	`pay_group_id` char(36) character set ascii collate ascii_bin,
	`days_per_year` int,
	`minimum_wage_earner` boolean NOT NULL DEFAULT false,
	`overtime_exempt` boolean NOT NULL DEFAULT false,
	`punch_exempt` boolean NOT NULL DEFAULT false,
	`tax_status` varchar(20),
	`sss` longblob,
	`tin` longblob,
	`philhealth` longblob,
	`hdmf` longblob,
	`pay_method` varchar(40) NOT NULL DEFAULT 'cash',
	`bank_account` longblob,
	`role` varchar(40) NOT NULL DEFAULT 'employee',
	`is_approver` boolean NOT NULL DEFAULT false,
	`device_limit` int NOT NULL DEFAULT 1,
	`face_enrolled` boolean NOT NULL DEFAULT false,
	`invited_on` date,
	CONSTRAINT `employees_id` PRIMARY KEY(`id`),
	CONSTRAINT `employees_number` UNIQUE(`employee_no`),
	CONSTRAINT `employees_email` UNIQUE(`email`)
);
--> statement-breakpoint
CREATE TABLE `face_policies` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`check` varchar(40) NOT NULL DEFAULT 'selfie',
	`reason` varchar(500),
	`turn_owed` boolean NOT NULL DEFAULT false,
	CONSTRAINT `face_policies_employee_id` PRIMARY KEY(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `head_turn_offices` (
	`office_id` char(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `head_turn_offices_office_id` PRIMARY KEY(`office_id`)
);
--> statement-breakpoint
CREATE TABLE `head_turns` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`side` varchar(40) NOT NULL,
	`issued_at` datetime(3) NOT NULL,
	CONSTRAINT `head_turns_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `selfie_hashes` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`punch_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`hash` char(64) NOT NULL,
	`rejected_at` datetime(3),
	CONSTRAINT `selfie_hashes_employee_id_punch_id_pk` PRIMARY KEY(`employee_id`,`punch_id`)
);
--> statement-breakpoint
CREATE TABLE `fact_changes` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`since` datetime(3) NOT NULL,
	`revision` int NOT NULL,
	CONSTRAINT `fact_changes_employee_id` PRIMARY KEY(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `holidays` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`date` date NOT NULL,
	`name` varchar(100) NOT NULL,
	`type` varchar(40) NOT NULL,
	`office_ids` mediumtext NOT NULL,
	CONSTRAINT `holidays_id` PRIMARY KEY(`id`),
	CONSTRAINT `holidays_name` UNIQUE(`date`,`name`)
);
--> statement-breakpoint
CREATE TABLE `import_files` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`name` varchar(255) NOT NULL,
	`uploaded_at` datetime(3) NOT NULL,
	`saved` mediumtext,
	CONSTRAINT `import_files_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `import_parts` (
	`file_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`position` int NOT NULL,
	`bytes` longblob NOT NULL,
	CONSTRAINT `import_parts_file_id_position_pk` PRIMARY KEY(`file_id`,`position`)
);
--> statement-breakpoint
CREATE TABLE `terminal_numbers` (
	`office_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`terminal_no` varchar(20) NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `terminal_numbers_office_id_terminal_no_pk` PRIMARY KEY(`office_id`,`terminal_no`)
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`status` varchar(40) NOT NULL,
	`due_at` datetime(3) NOT NULL,
	`attempts` int NOT NULL DEFAULT 0,
	`done` int NOT NULL DEFAULT 0,
	`total` int NOT NULL DEFAULT 0,
	`input` longblob,
	`result` longblob,
	`error` longblob,
	`failing_since` datetime(3),
	CONSTRAINT `jobs_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `law_tables` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`format` int NOT NULL DEFAULT 1,
	`figures` mediumtext NOT NULL,
	CONSTRAINT `law_tables_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `leave_entries` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`leave_type_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`date` date NOT NULL,
	`days` decimal(8,3) NOT NULL,
	`note` varchar(500),
	CONSTRAINT `leave_entries_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `leave_types` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`name` varchar(60) NOT NULL,
	`paid` boolean NOT NULL,
	`calendar_days` boolean NOT NULL DEFAULT false,
	`convertible` boolean NOT NULL DEFAULT false,
	`terms` mediumtext NOT NULL,
	`statute` varchar(40),
	CONSTRAINT `leave_types_id` PRIMARY KEY(`id`),
	CONSTRAINT `leave_types_name` UNIQUE(`name`)
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`owner_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`purpose` varchar(40) NOT NULL,
	`stored_at` datetime(3) NOT NULL,
	`jpeg` longblob NOT NULL,
	CONSTRAINT `media_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`position` int,
	`kind` varchar(40) NOT NULL,
	`subject_id` char(36) character set ascii collate ascii_bin,
	`title` varchar(200) NOT NULL,
	`body` varchar(1000) NOT NULL,
	`sent_at` datetime(3) NOT NULL,
	`read_at` datetime(3),
	CONSTRAINT `messages_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `offices` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`name` varchar(100) NOT NULL,
	`lat` double NOT NULL,
	`lng` double NOT NULL,
	`radius_m` int NOT NULL,
	`wage_region` varchar(40) NOT NULL,
	`allows_browser` boolean NOT NULL,
	CONSTRAINT `offices_id` PRIMARY KEY(`id`),
	CONSTRAINT `offices_name` UNIQUE(`name`)
);
--> statement-breakpoint
CREATE TABLE `data_keys` (
	`id` char(8) NOT NULL,
	CONSTRAINT `data_keys_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `rate_counts` (
	`counter` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`hits` int NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `rate_counts_counter` PRIMARY KEY(`counter`)
);
--> statement-breakpoint
CREATE TABLE `pay_groups` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`name` varchar(100) NOT NULL,
	`frequency` varchar(40) NOT NULL,
	`first_period_start` date NOT NULL,
	`cutoff_rules` mediumtext NOT NULL,
	`contributions_on` varchar(40) NOT NULL DEFAULT 'every',
	CONSTRAINT `pay_groups_id` PRIMARY KEY(`id`),
	CONSTRAINT `pay_groups_name` UNIQUE(`name`)
);
--> statement-breakpoint
CREATE TABLE `pay_periods` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_group_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL DEFAULT 'regular',
	`run_number` int NOT NULL DEFAULT 0,
	`employee_ids` mediumtext,
	`start` date NOT NULL,
	`end` date NOT NULL,
	`pay_date` date NOT NULL,
	`status` varchar(40) NOT NULL DEFAULT 'open',
	`computed_at` datetime(3),
	`posted_at` datetime(3),
	`failures` mediumtext,
	`citations` mediumtext,
	`costs` mediumtext,
	CONSTRAINT `pay_periods_id` PRIMARY KEY(`id`),
	CONSTRAINT `pay_periods_start` UNIQUE(`pay_group_id`,`start`,`run_number`)
);
--> statement-breakpoint
CREATE TABLE `adjustments` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`part` varchar(40) NOT NULL,
	`amount` bigint NOT NULL,
	`reason` varchar(200) NOT NULL,
	`added_on` date NOT NULL,
	`payslip_id` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `adjustments_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `deductions` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL DEFAULT 'loan',
	`name` varchar(60) NOT NULL,
	`principal` bigint,
	`monthly_amount` bigint,
	`taken_on` varchar(40) NOT NULL DEFAULT 'every',
	`per_period` bigint NOT NULL,
	`start_date` date NOT NULL,
	`end_date` date,
	`opening_balance` bigint,
	`balance` bigint NOT NULL,
	`arrears` bigint NOT NULL DEFAULT 0,
	`status` varchar(40) NOT NULL,
	CONSTRAINT `deductions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `earnings` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`de_minimis` varchar(40),
	`name` varchar(60) NOT NULL,
	`amount` bigint NOT NULL,
	`recurring` boolean NOT NULL,
	`start_date` date NOT NULL,
	`end_date` date,
	`paid_through` date,
	CONSTRAINT `earnings_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `loan_payments` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`deduction_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`source` varchar(40) NOT NULL DEFAULT 'payslip',
	`payslip_id` char(36) character set ascii collate ascii_bin,
	`paid_on` date NOT NULL,
	`amount` bigint NOT NULL,
	`note` varchar(200),
	CONSTRAINT `loan_payments_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `maternity_claims` (
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`days` int NOT NULL,
	`sss_benefit` bigint NOT NULL,
	`payslip_id` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `maternity_claims_request_id` PRIMARY KEY(`request_id`)
);
--> statement-breakpoint
CREATE TABLE `opening_balances` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`year` int NOT NULL,
	`format` int NOT NULL DEFAULT 1,
	`balance` mediumtext NOT NULL,
	CONSTRAINT `opening_balances_employee_id_year_pk` PRIMARY KEY(`employee_id`,`year`)
);
--> statement-breakpoint
CREATE TABLE `paid_spans` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`start` date NOT NULL,
	`closes_at` datetime(3) NOT NULL,
	`format` int NOT NULL DEFAULT 1,
	`span` mediumtext NOT NULL,
	CONSTRAINT `paid_spans_employee_id_start_pk` PRIMARY KEY(`employee_id`,`start`)
);
--> statement-breakpoint
CREATE TABLE `pay_positions` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`payslip_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`paid_from` date,
	`paid_through` date,
	`closes_at` datetime(3),
	`settled_leaving` date,
	CONSTRAINT `pay_positions_employee_id` PRIMARY KEY(`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `payslip_details` (
	`payslip_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`format` int NOT NULL DEFAULT 1,
	`lines` mediumtext NOT NULL,
	`items` mediumtext NOT NULL,
	`employer` mediumtext NOT NULL,
	`carry` mediumtext NOT NULL,
	`year_to_date` mediumtext NOT NULL,
	`loans` mediumtext NOT NULL,
	`terms` mediumtext NOT NULL,
	`days` mediumblob NOT NULL,
	`adjusted_days` mediumtext NOT NULL,
	`approvals` mediumtext NOT NULL,
	`problems` mediumtext NOT NULL,
	CONSTRAINT `payslip_details_payslip_id` PRIMARY KEY(`payslip_id`)
);
--> statement-breakpoint
CREATE TABLE `payslips` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_period_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`period_end` date NOT NULL,
	`pay_date` date NOT NULL,
	`month` char(7) NOT NULL,
	`department` varchar(60),
	`gross` bigint NOT NULL,
	`contributions` bigint NOT NULL,
	`taxable` bigint NOT NULL,
	`tax` bigint NOT NULL,
	`deductions_total` bigint NOT NULL,
	`net` bigint NOT NULL,
	`employer_cost` bigint NOT NULL,
	`held` boolean NOT NULL DEFAULT false,
	`released_at` datetime(3),
	`problem_kinds` int NOT NULL,
	`digest` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `payslips_id` PRIMARY KEY(`id`),
	CONSTRAINT `payslips_once` UNIQUE(`pay_period_id`,`employee_id`)
);
--> statement-breakpoint
CREATE TABLE `deletion_requests` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`status` varchar(40) NOT NULL,
	`reason` varchar(500),
	`asked_at` datetime(3) NOT NULL,
	`decided_at` datetime(3),
	`remark` varchar(500),
	CONSTRAINT `deletion_requests_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `punches` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`type` varchar(40) NOT NULL,
	`at` datetime(3) NOT NULL,
	`status` varchar(40) NOT NULL,
	`reject_reason` varchar(40),
	`source` varchar(40) NOT NULL,
	`type_inferred` boolean NOT NULL DEFAULT false,
	`received_at` datetime(3) NOT NULL,
	`captured_at` datetime(3),
	`device_id` varchar(190) character set utf8mb4 collate utf8mb4_bin,
	`lat` double,
	`lng` double,
	`accuracy_m` double,
	`office_id` char(36) character set ascii collate ascii_bin,
	`distance_m` double,
	`selfie_id` char(36) character set ascii collate ascii_bin,
	`face_score` double,
	`liveness` double,
	`turn_photo_id` char(36) character set ascii collate ascii_bin,
	`turn_side` varchar(40),
	`marks` mediumtext,
	`in_review` boolean NOT NULL DEFAULT false,
	`note` varchar(500),
	CONSTRAINT `punches_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `offered_photos` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`media_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`consented_at` datetime(3) NOT NULL,
	CONSTRAINT `offered_photos_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `reference_photos` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`media_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`consented_at` datetime(3) NOT NULL,
	`model` varchar(60) NOT NULL,
	`embedding` longblob NOT NULL,
	`hash` char(64) NOT NULL,
	`compared` boolean NOT NULL DEFAULT false,
	`lookalike_id` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `reference_photos_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `download_progress` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`done` int NOT NULL,
	`total` int NOT NULL,
	CONSTRAINT `download_progress_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `file_settings` (
	`version` int NOT NULL,
	`settings` longblob NOT NULL,
	CONSTRAINT `file_settings_version` PRIMARY KEY(`version`)
);
--> statement-breakpoint
CREATE TABLE `payouts` (
	`payslip_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_period_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`pay_method` varchar(40) NOT NULL,
	`batch` int NOT NULL,
	`made_at` datetime(3) NOT NULL,
	CONSTRAINT `payouts_payslip_id` PRIMARY KEY(`payslip_id`)
);
--> statement-breakpoint
CREATE TABLE `tax_form_releases` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`year` int NOT NULL,
	CONSTRAINT `tax_form_releases_employee_id_year_pk` PRIMARY KEY(`employee_id`,`year`)
);
--> statement-breakpoint
CREATE TABLE `approval_chains` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`employee_id` char(36) character set ascii collate ascii_bin,
	`request_type` varchar(40) NOT NULL,
	`slot` varchar(190) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`tier1_approver_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`tier2_approver_id` char(36) character set ascii collate ascii_bin,
	CONSTRAINT `approval_chains_id` PRIMARY KEY(`id`),
	CONSTRAINT `approval_chains_slot` UNIQUE(`slot`)
);
--> statement-breakpoint
CREATE TABLE `request_events` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(40) NOT NULL,
	`tier` int,
	`actor_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`assignee_id` char(36) character set ascii collate ascii_bin,
	`remark` varchar(500),
	`at` datetime(3) NOT NULL,
	CONSTRAINT `request_events_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `requests` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`type` varchar(40) NOT NULL,
	`date_from` date NOT NULL,
	`date_to` date NOT NULL,
	`time_from` char(5),
	`time_to` char(5),
	`leave_type_id` char(36) character set ascii collate ascii_bin,
	`half` varchar(40),
	`reason` varchar(500) NOT NULL,
	`attachment_id` char(36) character set ascii collate ascii_bin,
	`status` varchar(40) NOT NULL,
	`t1_approver_id` char(36) character set ascii collate ascii_bin,
	`t2_approver_id` char(36) character set ascii collate ascii_bin,
	`t1_remark` varchar(500),
	`t2_remark` varchar(500),
	`filed_at` datetime(3) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `requests_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `roster_entries` (
	`employee_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`shift_id` char(36) character set ascii collate ascii_bin,
	`rest_day` boolean NOT NULL DEFAULT false,
	CONSTRAINT `roster_entries_employee_id_date_pk` PRIMARY KEY(`employee_id`,`date`)
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`archived` boolean NOT NULL DEFAULT false,
	`name` varchar(100) NOT NULL,
	`terms` mediumtext NOT NULL,
	CONSTRAINT `shifts_id` PRIMARY KEY(`id`),
	CONSTRAINT `shifts_name` UNIQUE(`name`)
);
--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `one_time_codes` ADD CONSTRAINT `one_time_codes_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_registration_id_devices_id_fk` FOREIGN KEY (`registration_id`) REFERENCES `devices`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `announcement_reads` ADD CONSTRAINT `announcement_reads_announcement_id_announcements_id_fk` FOREIGN KEY (`announcement_id`) REFERENCES `announcements`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `announcement_reads` ADD CONSTRAINT `announcement_reads_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employee_offices` ADD CONSTRAINT `employee_offices_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employee_offices` ADD CONSTRAINT `employee_offices_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employee_rates` ADD CONSTRAINT `employee_rates_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employee_schedules` ADD CONSTRAINT `employee_schedules_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employee_schedules` ADD CONSTRAINT `employee_schedules_shift_id_shifts_id_fk` FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `employees` ADD CONSTRAINT `employees_pay_group_id_pay_groups_id_fk` FOREIGN KEY (`pay_group_id`) REFERENCES `pay_groups`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `face_policies` ADD CONSTRAINT `face_policies_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `head_turn_offices` ADD CONSTRAINT `head_turn_offices_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `head_turns` ADD CONSTRAINT `head_turns_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `selfie_hashes` ADD CONSTRAINT `selfie_hashes_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `import_parts` ADD CONSTRAINT `import_parts_file_id_import_files_id_fk` FOREIGN KEY (`file_id`) REFERENCES `import_files`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `terminal_numbers` ADD CONSTRAINT `terminal_numbers_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `terminal_numbers` ADD CONSTRAINT `terminal_numbers_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `leave_entries` ADD CONSTRAINT `leave_entries_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `leave_entries` ADD CONSTRAINT `leave_entries_leave_type_id_leave_types_id_fk` FOREIGN KEY (`leave_type_id`) REFERENCES `leave_types`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `media` ADD CONSTRAINT `media_owner_id_employees_id_fk` FOREIGN KEY (`owner_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pay_periods` ADD CONSTRAINT `pay_periods_pay_group_id_pay_groups_id_fk` FOREIGN KEY (`pay_group_id`) REFERENCES `pay_groups`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `adjustments` ADD CONSTRAINT `adjustments_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `deductions` ADD CONSTRAINT `deductions_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `earnings` ADD CONSTRAINT `earnings_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `loan_payments` ADD CONSTRAINT `loan_payments_deduction_id_deductions_id_fk` FOREIGN KEY (`deduction_id`) REFERENCES `deductions`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `maternity_claims` ADD CONSTRAINT `maternity_claims_request_id_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `opening_balances` ADD CONSTRAINT `opening_balances_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `payslip_details` ADD CONSTRAINT `payslip_details_payslip_id_payslips_id_fk` FOREIGN KEY (`payslip_id`) REFERENCES `payslips`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `payslips` ADD CONSTRAINT `payslips_pay_period_id_pay_periods_id_fk` FOREIGN KEY (`pay_period_id`) REFERENCES `pay_periods`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `deletion_requests` ADD CONSTRAINT `deletion_requests_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `punches` ADD CONSTRAINT `punches_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `punches` ADD CONSTRAINT `punches_office_id_offices_id_fk` FOREIGN KEY (`office_id`) REFERENCES `offices`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `offered_photos` ADD CONSTRAINT `offered_photos_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `offered_photos` ADD CONSTRAINT `offered_photos_media_id_media_id_fk` FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reference_photos` ADD CONSTRAINT `reference_photos_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reference_photos` ADD CONSTRAINT `reference_photos_media_id_media_id_fk` FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reference_photos` ADD CONSTRAINT `reference_photos_lookalike_id_reference_photos_id_fk` FOREIGN KEY (`lookalike_id`) REFERENCES `reference_photos`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `payouts` ADD CONSTRAINT `payouts_payslip_id_payslips_id_fk` FOREIGN KEY (`payslip_id`) REFERENCES `payslips`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tax_form_releases` ADD CONSTRAINT `tax_form_releases_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `approval_chains` ADD CONSTRAINT `approval_chains_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `approval_chains` ADD CONSTRAINT `approval_chains_tier1_approver_id_employees_id_fk` FOREIGN KEY (`tier1_approver_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `approval_chains` ADD CONSTRAINT `approval_chains_tier2_approver_id_employees_id_fk` FOREIGN KEY (`tier2_approver_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_events` ADD CONSTRAINT `request_events_request_id_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_events` ADD CONSTRAINT `request_events_actor_id_employees_id_fk` FOREIGN KEY (`actor_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_events` ADD CONSTRAINT `request_events_assignee_id_employees_id_fk` FOREIGN KEY (`assignee_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requests` ADD CONSTRAINT `requests_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requests` ADD CONSTRAINT `requests_leave_type_id_leave_types_id_fk` FOREIGN KEY (`leave_type_id`) REFERENCES `leave_types`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requests` ADD CONSTRAINT `requests_t1_approver_id_employees_id_fk` FOREIGN KEY (`t1_approver_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `requests` ADD CONSTRAINT `requests_t2_approver_id_employees_id_fk` FOREIGN KEY (`t2_approver_id`) REFERENCES `employees`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `roster_entries` ADD CONSTRAINT `roster_entries_employee_id_employees_id_fk` FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `roster_entries` ADD CONSTRAINT `roster_entries_shift_id_shifts_id_fk` FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `devices_by_device` ON `devices` (`device_id`);--> statement-breakpoint
CREATE INDEX `codes_guessed_at` ON `one_time_codes` (`wrong_tries`,`expires_at`);--> statement-breakpoint
CREATE INDEX `audit_by_employee` ON `audit_entries` (`employee_id`);--> statement-breakpoint
CREATE INDEX `audit_by_actor` ON `audit_entries` (`actor_id`);--> statement-breakpoint
CREATE INDEX `audit_by_time` ON `audit_entries` (`at`);--> statement-breakpoint
CREATE INDEX `employees_by_name` ON `employees` (`archived`,`last_name`,`first_name`);--> statement-breakpoint
CREATE INDEX `employees_by_department` ON `employees` (`archived`,`department`);--> statement-breakpoint
CREATE INDEX `employees_by_role` ON `employees` (`role`);--> statement-breakpoint
CREATE INDEX `import_files_by_kind` ON `import_files` (`kind`);--> statement-breakpoint
CREATE INDEX `jobs_due` ON `jobs` (`status`,`due_at`);--> statement-breakpoint
CREATE INDEX `jobs_failing` ON `jobs` (`failing_since`);--> statement-breakpoint
CREATE INDEX `media_by_age` ON `media` (`purpose`,`stored_at`);--> statement-breakpoint
CREATE INDEX `messages_by_employee` ON `messages` (`employee_id`,`position`);--> statement-breakpoint
CREATE INDEX `adjustments_by_payslip` ON `adjustments` (`payslip_id`);--> statement-breakpoint
CREATE INDEX `deductions_by_start` ON `deductions` (`archived`,`start_date`);--> statement-breakpoint
CREATE INDEX `earnings_by_start` ON `earnings` (`archived`,`start_date`);--> statement-breakpoint
CREATE INDEX `payslips_by_employee` ON `payslips` (`employee_id`,`period_end`);--> statement-breakpoint
CREATE INDEX `punches_by_employee` ON `punches` (`employee_id`,`at`,`status`,`type`);--> statement-breakpoint
CREATE INDEX `punches_by_status` ON `punches` (`status`,`at`,`source`);--> statement-breakpoint
CREATE INDEX `punches_in_review` ON `punches` (`in_review`);--> statement-breakpoint
CREATE INDEX `punches_by_refusal` ON `punches` (`reject_reason`,`at`);--> statement-breakpoint
CREATE INDEX `reference_photos_to_compare` ON `reference_photos` (`compared`);--> statement-breakpoint
CREATE INDEX `payouts_by_run` ON `payouts` (`pay_period_id`,`pay_method`,`batch`);--> statement-breakpoint
CREATE INDEX `requests_by_employee` ON `requests` (`employee_id`,`date_to`);--> statement-breakpoint
CREATE INDEX `requests_by_status` ON `requests` (`status`);--> statement-breakpoint
CREATE INDEX `requests_by_tier1` ON `requests` (`t1_approver_id`,`status`);--> statement-breakpoint
CREATE INDEX `requests_by_tier2` ON `requests` (`t2_approver_id`,`status`);--> statement-breakpoint
CREATE INDEX `requests_by_attachment` ON `requests` (`attachment_id`);