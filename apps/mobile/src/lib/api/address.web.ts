/** The server that serves the web build is also its API. */
export const SERVER_ORIGIN: string = window.location.origin;
