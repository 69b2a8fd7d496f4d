declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.woff2' {
  const assetId: number;
  export default assetId;
}

/** Written by metro.config.js. */
declare module 'route-files' {
  const files: string[];
  export default files;
}
