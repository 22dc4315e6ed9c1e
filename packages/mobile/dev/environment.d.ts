interface ImportMeta {
  env: { API_PORT: number; INBOX_PORT: number };
}

interface Window {
  /** End-to-end tests drive the simulated phone through it. */
  simulator: import('./simulator/createSimulator').Simulator;
}

declare module '*.css';

declare module '*?worker&url' {
  const url: string;
  export default url;
}
