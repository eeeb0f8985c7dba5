export const API_PORT = Number(process.env.API_PORT ?? 8000);
export const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);
export const CONSOLE_PORT = Number(process.env.CONSOLE_PORT ?? 5173);
