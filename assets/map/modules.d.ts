// metro.config.js registers both extensions as assets.
declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.pbf' {
  const assetModule: number;
  export default assetModule;
}
