// Metro resolves an imported asset to its ID in the asset registry.

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.zip' {
  const assetId: number;
  export default assetId;
}
