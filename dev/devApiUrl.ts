// The dev server's address. It runs on the same computer as the bundler; `npm run dev` passes its port.

export function getDevApiUrl(bundlerHostname: string): string {
  return `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
