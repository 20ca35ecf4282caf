declare module '@env' {
  export const SERVER_URL: string | undefined;
}
