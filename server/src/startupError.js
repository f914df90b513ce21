/** A setting or resource that the operator must correct. Its message names the environment variable. */
export class StartupError extends Error {}
