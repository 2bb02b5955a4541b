export const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';
export const TOOLS_PORT = process.env.EXPO_PUBLIC_DEV_TOOLS_PORT ?? '3001';
