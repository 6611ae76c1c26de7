export type CommandServices = object;
