// Metro turns an imported file into a reference that <Image> and expo-audio resolve.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
