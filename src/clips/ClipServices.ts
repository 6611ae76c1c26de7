export type ClipServices = object;
