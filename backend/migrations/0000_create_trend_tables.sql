CREATE TABLE `feeds` (
	`id` varchar(200) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`fetched_at` bigint,
	`next_attempt_at` bigint NOT NULL,
	`failure_count` int NOT NULL,
	CONSTRAINT `feeds_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `observations` (
	`feed_id` varchar(200) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`item_key` varchar(200) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`observed_at` bigint NOT NULL,
	`label` varchar(200) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`value` int unsigned NOT NULL,
	CONSTRAINT `observations_feed_id_observed_at_item_key_pk` PRIMARY KEY(`feed_id`,`observed_at`,`item_key`)
);
--> statement-breakpoint
CREATE TABLE `requested_countries` (
	`country` varchar(200) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`requested_at` bigint NOT NULL,
	CONSTRAINT `requested_countries_country` PRIMARY KEY(`country`)
);
--> statement-breakpoint
CREATE TABLE `upstream_hosts` (
	`host` varchar(200) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`next_request_at` bigint NOT NULL,
	CONSTRAINT `upstream_hosts_host` PRIMARY KEY(`host`)
);
--> statement-breakpoint
CREATE INDEX `observations_observed_at` ON `observations` (`observed_at`);