CREATE TABLE `outbox` (
	`recordId` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`updatedAt` text NOT NULL,
	`failure` text
);
--> statement-breakpoint
CREATE TABLE `grade_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletedWith` text,
	`unknownFields` text,
	`semesterId` text NOT NULL,
	`order` integer NOT NULL,
	`title` text NOT NULL,
	`credits` real NOT NULL,
	`grade` text NOT NULL,
	`points` real NOT NULL,
	`countsInGpa` integer NOT NULL,
	`earnsCredit` integer NOT NULL,
	`retakeOf` text
);
--> statement-breakpoint
CREATE INDEX `grade_entries_by_semester` ON `grade_entries` (`semesterId`);--> statement-breakpoint
CREATE TABLE `semesters` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletedWith` text,
	`unknownFields` text,
	`name` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL,
	`order` integer NOT NULL,
	`isCurrent` integer NOT NULL,
	`excusedPolicy` text,
	`summary` text
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletedWith` text,
	`unknownFields` text,
	`source` text NOT NULL,
	`sourceId` text,
	`portalRef` text,
	`subjectId` text NOT NULL,
	`slotId` text,
	`date` text NOT NULL,
	`start` text,
	`end` text,
	`kind` text NOT NULL,
	`units` integer NOT NULL,
	`status` text NOT NULL,
	`note` text,
	`portalWord` text,
	`share` text,
	`overridesPortal` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_subject` ON `sessions` (`subjectId`);--> statement-breakpoint
CREATE INDEX `sessions_deleted_with` ON `sessions` (`deletedWith`) WHERE "deletedWith" is not null;--> statement-breakpoint
CREATE TABLE `slots` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletedWith` text,
	`unknownFields` text,
	`source` text NOT NULL,
	`sourceId` text,
	`portalRef` text,
	`subjectId` text NOT NULL,
	`weekday` integer NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`room` text NOT NULL,
	`kind` text NOT NULL,
	`from` text,
	`until` text,
	`everyWeeks` integer NOT NULL,
	`skipDates` text NOT NULL,
	`importedSkipDates` text NOT NULL,
	`units` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `slots_by_subject` ON `slots` (`subjectId`);--> statement-breakpoint
CREATE TABLE `special_days` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletedWith` text,
	`unknownFields` text,
	`source` text NOT NULL,
	`sourceId` text,
	`portalRef` text,
	`semesterId` text NOT NULL,
	`from` text NOT NULL,
	`until` text NOT NULL,
	`label` text NOT NULL,
	`followsWeekday` integer
);
--> statement-breakpoint
CREATE INDEX `special_days_by_semester` ON `special_days` (`semesterId`);--> statement-breakpoint
CREATE TABLE `staged_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletedWith` text,
	`unknownFields` text,
	`defaultTargetPct` integer NOT NULL,
	`scale` text NOT NULL,
	`customLetters` text NOT NULL,
	`decimals` integer NOT NULL,
	`rounding` text NOT NULL,
	`retakeRule` text,
	`percentage` text
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletedWith` text,
	`unknownFields` text,
	`source` text NOT NULL,
	`sourceId` text,
	`portalRef` text,
	`semesterId` text NOT NULL,
	`name` text NOT NULL,
	`code` text,
	`color` text NOT NULL,
	`credits` real,
	`targetPct` integer,
	`opening` text
);
--> statement-breakpoint
CREATE INDEX `subjects_by_semester` ON `subjects` (`semesterId`);--> statement-breakpoint
CREATE TABLE `set_aside_rows` (
	`recordId` text PRIMARY KEY NOT NULL,
	`reason` text NOT NULL,
	`blob` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_position` (
	`userId` text PRIMARY KEY NOT NULL,
	`epoch` text NOT NULL,
	`cursor` text
);
