// Metro turns an imported image into an asset reference that `source` props accept.
declare module '*.jpg' {
  const assetReference: number;
  export default assetReference;
}

declare module '*.png' {
  const assetReference: number;
  export default assetReference;
}
