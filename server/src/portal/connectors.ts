import type { Connector } from './connector.js';
import { moodleConnector } from './moodle/moodle.connector.js';

/** A new kind of portal is a folder beside `moodle/`, and an entry here. */
export const CONNECTORS = { moodle: moodleConnector } satisfies Record<string, Connector>;

export const PORTAL_KINDS = Object.keys(CONNECTORS) as (keyof typeof CONNECTORS)[];
