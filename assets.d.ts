// Metro turns an imported asset file into a numeric asset id.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
declare module '*.otf' {
  const assetId: number;
  export default assetId;
}
