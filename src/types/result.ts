/** `reason` is a sentence that can be shown to the user. */
export type Result<T> = { ok: true; value: T } | { ok: false; reason: string };
