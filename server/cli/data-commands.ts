import type { Command } from './command';

export const dataCommands: Record<string, Command> = {};
