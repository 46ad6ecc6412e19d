// What scripts/bundles.ts makes of an imported style sheet or font.

declare module '*.css' {
  const text: string;
  export default text;
}

declare module '*.woff2' {
  const relativeUrl: string;
  export default relativeUrl;
}
