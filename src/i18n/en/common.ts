export const common = { appName: 'Yesterway' } as const;
