import type { Command } from './command';

export const fileCommands: Record<string, Command> = {};
