/** An installed app already opens with no connection. Only the web build has work to do. */
export function keepShellOffline(): void {}
