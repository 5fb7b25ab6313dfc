/** Values that react-native-dotenv inlines at bundling time. */
declare module '@env' {
  export const API_URL: string | undefined;
}
