/** A fault of the machine's setup, not of the code. Its message says what to do. */
export class SetupError extends Error {}
