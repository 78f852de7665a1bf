import type { PreviewApp } from '../previewApp';

type Capture = (name: string, delayMilliseconds?: number) => Promise<void>;

/** A tour visits a group of screens and states, and captures each under its own name. */
export type Tours = Record<string, (app: PreviewApp, capture: Capture) => Promise<void>>;
