const origin = `http://${window.location.hostname}`;

export const API_URL = `${origin}:${import.meta.env.API_PORT}`;
export const INBOX_URL = `${origin}:${import.meta.env.INBOX_PORT}`;
