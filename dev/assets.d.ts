// On the web, Metro resolves an imported binary file to its URL.
declare module '*.wasm' {
  const url: string;
  export default url;
}

// The default entry of sql.js imports `node:fs`, which Metro cannot bundle for a phone.
declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
